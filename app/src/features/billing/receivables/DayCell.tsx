import type { LocalDate } from '@kursiva/core/rules/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable, useIsWide } from '@/components';
import { colors, radius, sizes, space, tones } from '@/constants/theme';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { CHARGE_TONES } from '../ChargeStatusTag';
import { outstandingOf, roughLira, standingOf, type ReceivableDay } from './receivable';

export const STANDING_ICONS = {
  overdue: 'alert-circle',
  pending: 'time-outline',
  paid: 'checkmark',
} as const;

interface DayCellProps {
  date: LocalDate;
  due: ReceivableDay | undefined;
  chosen: boolean;
  onPress: () => void;
}

/** A day with what is still to come in for it or, once all is in, what that came to. */
export function DayCell({ date, due, chosen, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const { today } = useNow();
  const standing = due && standingOf(due, today);
  const kurus = due ? outstandingOf(due) || due.dueKurus : 0;
  const restingTone = standing ? CHARGE_TONES[standing] : 'secondary';
  const tone = chosen ? 'inverse' : restingTone;
  const { unit, value } = roughLira(kurus);

  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={
        standing
          ? dotted(format.day(date), t(`charges.status.${standing}`), format.money(kurus))
          : dotted(format.day(date), t('charges.receivables.nothingDue'))
      }
      hitSlop={space.hair}
      onPress={onPress}
      style={[
        styles.cell,
        standing && { backgroundColor: tones[CHARGE_TONES[standing]].tint },
        date === today && styles.today,
        chosen && styles.chosen,
      ]}
    >
      <Row gap={space.hair}>
        <Text
          variant={due ? 'smallStrong' : 'small'}
          tone={due && !chosen ? 'ink' : tone}
          maxFontSizeMultiplier={1.2}
        >
          {format.dayNumber(date)}
        </Text>
        {standing && <Icon name={STANDING_ICONS[standing]} size={11} tone={tone} />}
      </Row>
      {due && (
        <Text variant="tag" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
          {isWide ? format.money(kurus) : t(`charges.receivables.${unit}`, { value })}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.box,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  today: { borderColor: colors.ink },
  chosen: { backgroundColor: colors.ink, borderColor: colors.ink },
});
