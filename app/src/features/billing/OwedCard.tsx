import type { Charge } from '@kursiva/core/contract/charges';
import { useTranslation } from 'react-i18next';
import { SummaryCard } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { ChargeStatusTag } from './ChargeStatusTag';
import { isUnpaid, remainingOf } from './lines';

/** The black card of one charge or line: what is left of it, and how much has been paid. */
export function OwedCard({ owed }: { owed: Pick<Charge, 'amountKurus' | 'paidKurus' | 'status'> }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const badge = <ChargeStatusTag status={owed.status} />;
  if (!isUnpaid(owed) || owed.paidKurus === 0) {
    return <SummaryCard label={t('common.amount')} value={money(owed.amountKurus)} badge={badge} />;
  }
  return (
    <SummaryCard
      label={t('charges.detail.remaining')}
      value={money(remainingOf(owed))}
      badge={badge}
      progress={owed.paidKurus / owed.amountKurus}
      note={t('charges.partPaid', { amount: money(owed.paidKurus) })}
      noteRight={t('charges.detail.total', { amount: money(owed.amountKurus) })}
    />
  );
}
