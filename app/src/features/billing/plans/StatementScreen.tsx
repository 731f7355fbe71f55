import type { Balance, StatementEntry } from '@kursiva/core/contract/charges';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { useRead } from '@/api/useRead';
import { ListRow, Screen, SummaryCard, Tag, Text } from '@/components';
import { PagedList } from '@/components/data';
import { Amount } from '@/features/billing/Amount';
import { useChargeWords } from '@/features/billing/useChargeWords';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/store/clock';

function NetBalance({ unpaidKurus, creditKurus }: Balance) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const sums = { unpaid: money(unpaidKurus), credit: money(creditKurus) };
  const side = creditKurus > unpaidKurus ? 'credit' : 'debt';
  const isNetted = unpaidKurus > 0 && creditKurus > 0;
  return (
    <SummaryCard
      label={t(`plans.statement.${isNetted ? 'netTotal' : 'total'}.${side}`)}
      value={money(Math.abs(unpaidKurus - creditKurus))}
      note={isNetted ? t('plans.statement.sums', sums) : undefined}
    />
  );
}

function EntryRow({ entry }: { entry: StatementEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { today } = useNow();
  const words = useChargeWords();
  const { id, kind, charge, method, struck, amountKurus, balanceKurus } = entry;
  const open = {
    charge: () => navigation.navigate('ChargeDetail', { chargeId: id }),
    payment: () => navigation.navigate('PaymentDetail', { paymentId: id }),
    pay_back: undefined,
  };
  const movement = t(kind === 'payment' ? 'plans.statement.payment' : 'plans.statement.payBack');

  return (
    <ListRow
      title={charge ? words.title(charge) : movement}
      tone={kind === 'payment' && !struck ? 'accent' : undefined}
      subtitle={dotted(
        format.shortDate(entry.at, today),
        charge && words.due(charge.dueDate),
        method && t(`payments.methods.${method}`),
      )}
      trailing={
        <>
          <Amount kurus={kind === 'payment' ? -amountKurus : amountKurus} struck={struck} />
          {struck ? (
            <Tag label={t(`plans.statement.struck.${kind}`)} />
          ) : (
            <Text tabular variant="small" tone="secondary" align="right">
              {t(balanceKurus < 0 ? 'plans.statement.inCredit' : 'plans.statement.balance', {
                amount: format.money(Math.abs(balanceKurus)),
              })}
            </Text>
          )}
        </>
      }
      onPress={open[kind]}
    />
  );
}

export function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const student = useRead('getStudent', { id: studentId });
  const balance = useRead('getBalance', { studentId });
  const entries = usePagedRead('getStatement', { studentId });

  return (
    <Screen
      back
      flush
      scroll={false}
      title={t('plans.statement.title')}
      subtitle={student.data?.name ?? t('plans.statement.subtitle')}
    >
      <PagedList
        read={entries}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => <EntryRow entry={entry} />}
        header={balance.data && <NetBalance {...balance.data} />}
        empty={{ icon: 'receipt-outline', text: t('plans.statement.empty') }}
      />
    </Screen>
  );
}
