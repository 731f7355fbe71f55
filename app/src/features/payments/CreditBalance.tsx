import type { Credit } from '@kursiva/core/contract/payments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisabledReason } from '@/api/useWrite';
import { Avatar, Button, Card, Columns, Divider, ListRow } from '@/components';
import { Amount } from '@/features/billing/Amount';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { PayBackSheet } from './PayBackSheet';
import { SpendCreditSheet } from './SpendCreditSheet';

interface CreditBalanceProps {
  credit: Credit;
  /** Leads with the student's name, in a list of many students. */
  named?: boolean;
  onPress?: () => void;
}

/** A student's credit, with its two ways out: toward a charge, or back to the family. */
export function CreditBalance({ credit, named, onPress }: CreditBalanceProps) {
  const { t } = useTranslation();
  const { studentName } = useFormat();
  const name = studentName(credit.studentName);
  const disabledReason = useDisabledReason('spendCredit');
  const [sheet, setSheet] = useState<'spend' | 'payBack'>();
  const close = () => setSheet(undefined);

  return (
    <Card aria-label={dotted(name, t('payments.credit.title'))}>
      <ListRow
        bare
        leading={named ? <Avatar name={name} /> : <Avatar icon="wallet-outline" />}
        title={named ? name : t('payments.credit.title')}
        subtitle={named ? t('payments.credit.title') : t('payments.credit.subtitle')}
        trailing={<Amount kurus={credit.creditKurus} />}
        onPress={onPress}
      />
      <Divider />
      <Columns least={110}>
        <Button
          small
          variant="secondary"
          icon="return-up-back"
          label={t('payments.payBack.action')}
          disabledReason={disabledReason}
          onPress={() => setSheet('payBack')}
        />
        <Button
          small
          icon="checkmark-circle"
          label={t('payments.credit.use')}
          disabledReason={disabledReason}
          onPress={() => setSheet('spend')}
        />
      </Columns>
      {sheet === 'spend' && <SpendCreditSheet credit={credit} onClose={close} />}
      {sheet === 'payBack' && <PayBackSheet credit={credit} onClose={close} />}
    </Card>
  );
}
