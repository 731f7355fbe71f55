import type { Balance } from '@kursiva/core/contract/charges';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SummaryCard, Tag } from '@/components';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { useMembership } from '@/store/session';

interface BalanceCardProps {
  studentId: string;
  balance: Balance;
  children?: ReactNode;
}

/** Everything that a student has not paid, with the overdue part set out. A parent can pay it. */
export function BalanceCard({ studentId, balance, children }: BalanceCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { today } = useNow();
  const { role } = useMembership();
  const { unpaidKurus, overdueKurus, overdueCount, nextDueDate } = balance;

  return (
    <SummaryCard
      label={t('charges.balance.title')}
      value={format.money(unpaidKurus)}
      badge={
        overdueCount > 0 && (
          <Tag tone="danger" label={t('charges.balance.overdueCount', { number: overdueCount })} />
        )
      }
      note={dotted(
        unpaidKurus === 0 && t('charges.balance.settled'),
        overdueKurus > 0 && t('charges.balance.overdue', { amount: format.money(overdueKurus) }),
        nextDueDate && t('charges.balance.nextDue', { date: format.shortDate(nextDueDate, today) }),
      )}
    >
      {role === 'parent' && unpaidKurus > 0 && (
        <Button
          variant="accent"
          icon="card"
          label={t('charges.balance.pay')}
          onPress={() => navigation.navigate('CardPayment', { studentId })}
        />
      )}
      {children}
    </SummaryCard>
  );
}
