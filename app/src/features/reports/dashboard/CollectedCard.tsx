import type { Dashboard } from '@kursiva/core/contract/homes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SummaryCard } from '@/components';
import { useFormat } from '@/i18n/useFormat';

export function CollectedCard({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { collectedKurus, expectedKurus } = dashboard;
  const share = Math.max(0, collectedKurus) / expectedKurus;
  const againstExpected =
    expectedKurus > 0
      ? {
          progress: share,
          note: format.percent(share),
          noteRight: t('homes.dashboard.expected', { amount: format.money(expectedKurus) }),
        }
      : { note: t('homes.dashboard.nothingExpected') };
  return (
    <SummaryCard
      {...againstExpected}
      label={t('homes.dashboard.collected')}
      value={format.money(collectedKurus)}
      onPress={() => navigation.navigate('Collections', { status: 'paid' })}
    />
  );
}
