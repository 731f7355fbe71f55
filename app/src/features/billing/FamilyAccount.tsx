import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { useRead } from '@/api/useRead';
import { Notice, Segmented } from '@/components';
import { PagedList } from '@/components/data';
import { AwaitingCardPayment } from '@/features/payments/card/AwaitingCardPayment';
import { PaymentRow } from '@/features/payments/PaymentRow';
import { ChildSwitcher } from '@/features/reports/family/ChildSwitcher';
import { useFormat } from '@/i18n/useFormat';
import { BalanceCard } from './BalanceCard';
import { ChargeRow } from './ChargeRow';
import { Figures } from './Figures';
import { lineKey } from './lines';

const VIEWS = ['toPay', 'settled', 'history'] as const;

/** One student's balance, charges and payments, as their family sees them. */
export function FamilyAccount({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [view, setView] = useState<(typeof VIEWS)[number]>('toPay');
  const balance = useRead('getBalance', { studentId });
  const unpaid = usePagedRead('listCollections', { studentId, status: 'unpaid' });
  const paid = usePagedRead('listCollections', { studentId, status: 'paid', order: 'newest' });
  const payments = usePagedRead('listPayments', { studentId });

  function refresh() {
    for (const read of [balance, unpaid, paid, payments]) read.refresh();
  }

  const header = (
    <>
      <ChildSwitcher />
      <AwaitingCardPayment />
      <Figures read={balance}>
        {(figures) => <BalanceCard studentId={studentId} balance={figures} />}
      </Figures>
      {balance.data && balance.data.creditKurus > 0 && (
        <Notice
          tone="accent"
          icon="wallet-outline"
          title={t('charges.balance.credit', { amount: money(balance.data.creditKurus) })}
          text={t('charges.balance.creditDetail')}
        />
      )}
      <Segmented
        label={t('charges.familyPayments.title')}
        options={VIEWS.map((value) => ({ value, label: t(`charges.familyPayments.${value}`) }))}
        value={view}
        onChange={(chosen) => setView(chosen)}
      />
    </>
  );

  if (view === 'history') {
    return (
      <PagedList
        read={{ ...payments, refresh }}
        header={header}
        keyOf={(payment) => payment.id}
        renderItem={(payment) => <PaymentRow payment={payment} />}
        empty={{ icon: 'receipt-outline', text: t('charges.familyPayments.noHistory') }}
      />
    );
  }
  return (
    <PagedList
      read={{ ...(view === 'toPay' ? unpaid : paid), refresh }}
      header={header}
      keyOf={lineKey}
      renderItem={(line) => <ChargeRow line={line} />}
      empty={{
        icon: 'checkmark-done-outline',
        text: t(`charges.familyPayments.${view === 'toPay' ? 'nothingToPay' : 'nothingSettled'}`),
      }}
    />
  );
}
