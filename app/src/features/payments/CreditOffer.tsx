import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { Button, Notice } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useSpendCredit } from './useSpendCredit';

interface CreditOfferProps {
  studentId: string;
  chargeIds: string[];
  onUsed: () => void;
}

/** Keeps the desk from asking for money that it already holds. */
export function CreditOffer({ studentId, chargeIds, onUsed }: CreditOfferProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const creditKurus = useRead('getBalance', { studentId }).data?.creditKurus;
  const { spend, ...state } = useSpendCredit();
  if (!creditKurus) return null;

  return (
    <Notice
      tone="accent"
      icon="wallet-outline"
      title={t('payments.collect.hasCredit', { amount: money(creditKurus) })}
    >
      <Button
        {...state}
        small
        variant="secondary"
        label={t('payments.credit.use')}
        onPress={async () => {
          if (await spend({ studentId, chargeIds })) onUsed();
        }}
      />
    </Notice>
  );
}
