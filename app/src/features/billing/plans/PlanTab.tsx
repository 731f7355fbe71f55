import type { CollectionLine } from '@kursiva/core/contract/charges';
import type { Student } from '@kursiva/core/contract/students';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { useRead } from '@/api/useRead';
import { useDisabledReason } from '@/api/useWrite';
import { Button, ListRow, Notice, ScreenBody, SectionHeader, Skeleton } from '@/components';
import { Loaded } from '@/components/data';
import { CollectSheet } from '@/features/payments/CollectSheet';
import { CreditBalance } from '@/features/payments/CreditBalance';
import { PayBackSection } from '@/features/payments/PayBackSection';
import { BalanceCard } from '@/features/billing/BalanceCard';
import { CollectionCard } from '@/features/billing/CollectionCard';
import { lineKey } from '@/features/billing/lines';
import { OneOffChargeSheet } from '@/features/billing/OneOffChargeSheet';
import { PlanList } from './PlanList';
import { usePlans } from './usePlans';

export function PlanTab({ student }: { student: Student }) {
  const { id: studentId, name: studentName } = student;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabledReason = useDisabledReason('createPayment');
  const balance = useRead('getBalance', { studentId });
  const plans = usePlans(studentId);
  const unpaid = usePagedRead('listCollections', { studentId, status: 'unpaid' }, { all: true });
  const unpriced = useRead('listLessonPricing', { studentId, pricing: 'unpriced' });
  const free = useRead('listLessonPricing', { studentId, pricing: 'free', limit: 1 });
  const [collecting, setCollecting] = useState<CollectionLine[]>();
  const [isAddingCharge, setAddingCharge] = useState(false);

  const lines = unpaid.data?.items ?? [];
  const unpricedCount = unpriced.data?.items.length ?? 0;
  const creditKurus = balance.data?.creditKurus ?? 0;

  return (
    <ScreenBody
      onRefresh={() => [balance, plans, unpaid, unpriced, free].forEach((read) => read.refresh())}
      refreshing={balance.refreshing}
    >
      {balance.data && (
        <BalanceCard studentId={studentId} balance={balance.data}>
          {lines.length > 1 && (
            <Button
              variant="accent"
              icon="checkmark-circle"
              label={t('plans.tab.collectAll')}
              disabled={Boolean(disabledReason)}
              onPress={() => setCollecting(lines)}
            />
          )}
        </BalanceCard>
      )}
      {creditKurus > 0 && <CreditBalance credit={{ studentId, studentName, creditKurus }} />}
      {unpricedCount > 0 && (
        <Notice
          tone="warning"
          title={
            unpriced.data?.nextCursor
              ? t('plans.tab.manyNotPriced', { number: unpricedCount })
              : t('plans.tab.notPriced', { count: unpricedCount })
          }
          onPress={() => navigation.navigate('NotPriced', { studentId })}
        />
      )}

      <Loaded read={plans} skeleton={<Skeleton summary={!balance.data} rows={2} />}>
        {({ items }) => (
          <>
            <PlanList student={student} plans={items} />
            {lines.length > 0 && <SectionHeader title={t('plans.tab.unpaid')} />}
            <Loaded read={unpaid} skeleton={<Skeleton rows={1} />}>
              {() =>
                lines.map((line) => (
                  <CollectionCard
                    key={lineKey(line)}
                    line={line}
                    onCollect={() => setCollecting([line])}
                  />
                ))
              }
            </Loaded>
          </>
        )}
      </Loaded>

      <Button
        variant="secondary"
        icon="add"
        label={t('charges.oneOff.title')}
        disabledReason={disabledReason}
        onPress={() => setAddingCharge(true)}
      />
      <ListRow
        icon="receipt-outline"
        title={t('plans.statement.title')}
        subtitle={t('plans.statement.subtitle')}
        onPress={() => navigation.navigate('Statement', { studentId })}
      />
      {Boolean(free.data?.items.length) && (
        <ListRow
          icon="gift-outline"
          title={t('plans.tab.freeLessons')}
          onPress={() => navigation.navigate('NotPriced', { studentId, pricing: 'free' })}
        />
      )}
      <PayBackSection studentId={studentId} />

      {collecting && <CollectSheet lines={collecting} onClose={() => setCollecting(undefined)} />}
      {isAddingCharge && (
        <OneOffChargeSheet studentId={studentId} onClose={() => setAddingCharge(false)} />
      )}
    </ScreenBody>
  );
}
