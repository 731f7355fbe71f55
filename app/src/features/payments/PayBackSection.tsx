import type { Input } from '@kursiva/core/contract';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { SectionHeader } from '@/components';
import { PayBackRow } from './PayBackRow';

/** The pay-backs of a day or of a payment. Most have none, and then it shows nothing. */
export function PayBackSection(filter: Input<'listPayBacks'>) {
  const { t } = useTranslation();
  const payBacks = usePagedRead('listPayBacks', filter, { all: true }).data?.items ?? [];
  if (payBacks.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('payments.payBack.list')} />
      {payBacks.map((payBack) => (
        <PayBackRow key={payBack.id} payBack={payBack} />
      ))}
    </>
  );
}
