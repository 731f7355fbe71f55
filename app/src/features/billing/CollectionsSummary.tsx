import type { Answer } from '@kursiva/core/contract';
import { MOST_UNPRICED_COUNTED } from '@kursiva/core/contract/charges';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Columns,
  Icon,
  Row,
  Stack,
  SummaryCard,
  Text,
  Touchable,
  type IconName,
} from '@/components';
import { colors, radius, sizes, space, tones, type Tone } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';

/** The month's black card, and whatever waits for a decision by staff. */
export function CollectionsSummary({ summary }: { summary: Answer<'getCollectionsSummary'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { collectedKurus, expectedKurus, creditKurus, unpricedCount } = summary;
  // Pay-backs can leave a month below zero.
  const share = collectedKurus > 0 ? collectedKurus / expectedKurus : 0;

  return (
    <>
      <SummaryCard
        label={t('charges.collections.collectedIn', { month: format.monthName(summary.month) })}
        value={format.money(collectedKurus)}
        progress={share}
        note={format.percent(share)}
        noteRight={t('charges.left', { amount: format.money(summary.remainingKurus) })}
      >
        <Row justify="space-between" style={styles.links}>
          <CardLink
            icon="calendar-outline"
            label={t('charges.receivables.title')}
            onPress={() => navigation.navigate('Receivables')}
          />
          <CardLink
            icon="receipt-outline"
            label={t('payments.day.title')}
            onPress={() => navigation.navigate('DayPayments')}
          />
        </Row>
      </SummaryCard>
      {(unpricedCount > 0 || creditKurus > 0) && (
        <Columns least={130}>
          {unpricedCount > 0 && (
            <WaitingTile
              tone="warning"
              title={t('charges.collections.notPriced')}
              text={
                unpricedCount < MOST_UNPRICED_COUNTED
                  ? t('common.lessons', { count: unpricedCount })
                  : t('charges.collections.manyLessons', { most: MOST_UNPRICED_COUNTED - 1 })
              }
              onPress={() => navigation.navigate('NotPriced')}
            />
          )}
          {creditKurus > 0 && (
            <WaitingTile
              tone="accent"
              title={t('charges.collections.credit')}
              text={format.money(creditKurus)}
              onPress={() => navigation.navigate('Credits')}
            />
          )}
        </Columns>
      )}
    </>
  );
}

function CardLink({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <Icon name={icon} size={16} tone="accentOnInk" />
      <Text variant="label" tone="inverse">
        {label}
      </Text>
    </Touchable>
  );
}

interface WaitingTileProps {
  tone: Tone;
  title: string;
  text: string;
  onPress: () => void;
}

function WaitingTile({ tone, title, text, onPress }: WaitingTileProps) {
  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Stack grow gap={0}>
        <Text variant="smallStrong" tone={tone}>
          {title}
        </Text>
        <Text variant="small">{text}</Text>
      </Stack>
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: {
    borderTopWidth: 1,
    borderTopColor: colors.trackOnInk,
    marginBottom: -space.card,
    paddingTop: space.tight,
  },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.small,
    paddingLeft: space.gap,
    borderRadius: radius.card,
  },
  link: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    flexShrink: 1,
  },
});
