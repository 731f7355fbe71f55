import type { CollectionLine } from '@kursiva/core/contract/charges';
import { isStaff } from '@kursiva/core/contract/endpoint';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDisabledReason } from '@/api/useWrite';
import { Button } from '@/components';
import { useMembership } from '@/store/session';

interface SettleButtonProps {
  line: CollectionLine;
  onCollect: (line: CollectionLine) => void;
}

/** The main button under something unpaid: staff collect it, a parent pays it by card. */
export function SettleButton({ line, onCollect }: SettleButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership();
  const disabledReason = useDisabledReason('createPayment');
  const { chargeIds, charge } = line;
  return isStaff(role) ? (
    <Button
      icon="checkmark-circle"
      label={t('charges.collect')}
      disabledReason={disabledReason}
      onPress={() => onCollect(line)}
    />
  ) : (
    <Button
      icon="card"
      label={t('charges.balance.pay')}
      disabledReason={disabledReason}
      onPress={() => navigation.navigate('CardPayment', { studentId: charge.studentId, chargeIds })}
    />
  );
}
