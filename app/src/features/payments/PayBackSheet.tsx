import { PAYMENT_METHODS, type PaymentMethod } from '@kursiva/core/contract/charges';
import type { Credit } from '@kursiva/core/contract/payments';
import { formatLira } from '@kursiva/core/rules/money';
import { useTranslation } from 'react-i18next';
import { Avatar, toast } from '@/components';
import { FormAmount, FormSelect, FormSheet, FormText, useEndpointForm } from '@/components/form';
import { useFormat } from '@/i18n/useFormat';
import { useMethodOptions } from './methods';

const USUAL: { method: PaymentMethod; note: string } = { method: 'cash', note: '' };

export function PayBackSheet({ credit, onClose }: { credit: Credit; onClose: () => void }) {
  const { t } = useTranslation();
  const { money, studentName } = useFormat();
  const name = studentName(credit.studentName);
  const methodOptions = useMethodOptions(PAYMENT_METHODS);

  const form = useEndpointForm('createPayBack', {
    values: { ...USUAL, studentId: credit.studentId, amountKurus: formatLira(credit.creditKurus) },
    onSaved(payBack) {
      toast(t('payments.payBack.done', { amount: money(payBack.amountKurus) }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t('payments.credit.amount', { amount: money(credit.creditKurus) })}
      submit={{ label: t('payments.payBack.submit'), icon: 'return-up-back' }}
      onClose={onClose}
    >
      <FormAmount
        large
        form={form}
        name="amountKurus"
        label={t('common.amount')}
        hint={t('payments.payBack.explanation')}
      />
      <FormSelect form={form} name="method" label={t('payments.method')} options={methodOptions} />
      <FormText form={form} name="note" label={t('payments.payBack.note')} />
    </FormSheet>
  );
}
