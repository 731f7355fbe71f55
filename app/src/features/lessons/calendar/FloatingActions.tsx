import { isStaff } from '@kursiva/core/contract/endpoint';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Icon, Row, Touchable, useIsWide } from '@/components';
import { colors, shadows, sizes, space } from '@/constants/theme';
import { useNow } from '@/store/clock';
import { useMembership } from '@/store/session';
import type { CalendarControls } from './CalendarActions';
import { CancelledLessons } from './CancelledLessons';
import type { Column } from './timetable';

/** What floats over the foot of the grid, within reach of a thumb. */
export function FloatingActions({
  date,
  columns,
  onChange,
  onPlan,
}: CalendarControls & { columns: Column[] }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { today } = useNow();
  const { role } = useMembership();
  return (
    <Row align="flex-end" style={[styles.bar, styles.letThrough]}>
      <Row grow wrap style={[styles.chips, styles.letThrough]}>
        {!isWide && date !== today && (
          <Chip
            raised
            icon="today-outline"
            label={t('common.today')}
            onPress={() => onChange({ date: undefined })}
          />
        )}
        <CancelledLessons columns={columns} />
      </Row>
      {isStaff(role) && !isWide && (
        <Touchable aria-label={t('calendar.plan')} onPress={onPlan} style={styles.plan}>
          <Icon name="add" size={26} tone="inverse" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: space.gutter, right: space.gutter, bottom: space.card },
  letThrough: { pointerEvents: 'box-none' },
  chips: {
    justifyContent: 'flex-end',
    rowGap: 0,
    columnGap: space.small,
    marginBottom: space.tight,
  },
  plan: {
    width: sizes.mainButton,
    height: sizes.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.mainButton / 2,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
});
