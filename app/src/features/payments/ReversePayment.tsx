import type { Payment } from '@kursiva/core/contract/payments';
import { sumKurus } from '@kursiva/core/rules/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisabledReason } from '@/api/useWrite';
import { Button, Notice, toast } from '@/components';
import { ReasonSheet } from '@/components/form';
import { useFormat } from '@/i18n/useFormat';
import { usePaidFor } from './PaymentRow';

/** A payment is never edited or deleted: a mistake is reversed, with a reason. */
export function ReversePayment({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const paidFor = usePaidFor();
  const disabledReason = useDisabledReason('reversePayment');
  const [asking, setAsking] = useState(false);
  const paidBackKurus = sumKurus(payment.parts, (part) => part.paidBackKurus);

  return (
    <>
      <Button
        variant="danger"
        icon="arrow-undo-outline"
        label={t('payments.reverse.action')}
        disabledReason={
          paidBackKurus > 0
            ? format.refusal({ code: 'payment_paid_back', paidBackKurus })
            : disabledReason
        }
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonSheet
          endpoint="reversePayment"
          input={{ id: payment.id }}
          title={t('payments.reverse.title')}
          subtitle={paidFor(payment)}
          message={t('payments.reverse.message', { amount: format.money(payment.amountKurus) })}
          suggestions={[
            t('payments.reverse.wrongAmount'),
            t('payments.reverse.wrongStudent'),
            t('payments.reverse.wrongMethod'),
          ]}
          submitLabel={t('payments.reverse.submit')}
          onDone={() => toast(t('payments.reverse.done'))}
          onClose={() => setAsking(false)}
        >
          {payment.method === 'online' && (
            <Notice tone="warning" text={t('payments.reverse.noRefund')} />
          )}
        </ReasonSheet>
      )}
    </>
  );
}
