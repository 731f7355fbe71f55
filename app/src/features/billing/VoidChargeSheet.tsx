import type { Charge } from '@kursiva/core/contract/charges';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components';
import { ReasonSheet } from '@/components/form';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useChargeWords } from './useChargeWords';

export function VoidChargeSheet({ charge, onClose }: { charge: Charge; onClose: () => void }) {
  const { t } = useTranslation();
  const { money, studentName } = useFormat();
  const words = useChargeWords();
  return (
    <ReasonSheet
      endpoint="voidCharge"
      input={{ id: charge.id }}
      title={t('charges.void.title')}
      subtitle={dotted(studentName(charge.studentName), words.title(charge))}
      message={t(charge.paidKurus > 0 ? 'charges.void.paid' : 'charges.void.unpaid', {
        amount: money(charge.amountKurus),
        paid: money(charge.paidKurus),
      })}
      suggestions={[t('charges.void.mistake'), t('charges.void.discount')]}
      submitLabel={t('charges.void.submit')}
      onDone={() => toast(t('charges.void.done'))}
      onClose={onClose}
    />
  );
}
