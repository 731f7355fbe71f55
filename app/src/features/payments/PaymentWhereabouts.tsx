import type { Payment } from '@kursiva/core/contract/payments';
import { sumKurus } from '@kursiva/core/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, SectionHeader } from '@/components';
import { Amount } from '@/features/billing/Amount';
import { useChargeWords } from '@/features/billing/useChargeWords';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';

/** Where each kuruş of a payment is now: on a charge, held as credit, or paid back. */
export function PaymentWhereabouts({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { studentName } = useFormat();
  const words = useChargeWords();
  const navigation = useNavigation();
  const { parts, allocations } = payment;
  const creditKurus = sumKurus(parts, (part) => part.creditKurus);
  const paidBackKurus = sumKurus(parts, (part) => part.paidBackKurus);
  const names = new Map(parts.map((part) => [part.studentId, studentName(part.studentName)]));
  const creditHolders = parts
    .filter((part) => part.creditKurus > 0)
    .map((part) => studentName(part.studentName));
  if (allocations.length === 0 && creditKurus + paidBackKurus === 0) return null;

  return (
    <>
      <SectionHeader
        title={t(payment.reversal ? 'payments.detail.whereItWas' : 'payments.detail.whereItIs')}
      />
      {allocations.map(({ chargeId, studentId, dueDate, amountKurus, ...title }) => (
        <ListRow
          key={chargeId}
          title={words.title(title)}
          subtitle={dotted(
            names.size > 1 && names.get(studentId),
            words.due(dueDate),
            amountKurus === 0 && !payment.reversal && t('payments.detail.noLongerHere'),
          )}
          trailing={amountKurus > 0 && <Amount kurus={amountKurus} />}
          onPress={() => navigation.navigate('ChargeDetail', { chargeId })}
        />
      ))}
      {creditKurus > 0 && (
        <ListRow
          icon="wallet-outline"
          title={t('payments.credit.title')}
          subtitle={names.size > 1 ? creditHolders.join(', ') : undefined}
          trailing={<Amount kurus={creditKurus} />}
          onPress={words.reader === 'staff' ? () => navigation.navigate('Credits') : undefined}
        />
      )}
      {paidBackKurus > 0 && (
        <ListRow
          icon="return-up-back"
          title={t('payments.detail.paidBack')}
          trailing={<Amount kurus={paidBackKurus} />}
        />
      )}
    </>
  );
}
