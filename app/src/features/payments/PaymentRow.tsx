import type { Payment } from '@kursiva/core/contract/payments';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Tag } from '@/components';
import { Amount } from '@/features/billing/Amount';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { METHOD_ICONS } from './methods';

/** The students that a payment was for. Siblings can share one. */
export function usePaidFor(): (payment: Payment) => string {
  const { studentName } = useFormat();
  return ({ parts }) => [...new Set(parts.map((part) => studentName(part.studentName)))].join(', ');
}

interface PaymentRowProps {
  payment: Payment;
  /** Leads with the student's name, in a list of one day. Otherwise it leads with the date. */
  named?: boolean;
}

export function PaymentRow({ payment, named }: PaymentRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const paidFor = usePaidFor();
  const at = payment.receivedAt ?? payment.createdAt;
  return (
    <ListRow
      icon={METHOD_ICONS[payment.method]}
      title={named ? paidFor(payment) : format.dateLong(at)}
      subtitle={dotted(format.time(at), t(`payments.methods.${payment.method}`), payment.takenBy)}
      trailing={
        <>
          <Amount kurus={payment.amountKurus} struck={payment.reversal !== null} />
          {payment.reversal && <Tag label={t('payments.status.reversed')} />}
        </>
      }
      onPress={() => navigation.navigate('PaymentDetail', { paymentId: payment.id })}
    />
  );
}
