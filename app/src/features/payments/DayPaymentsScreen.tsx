import type { Answer } from '@kursiva/core/contract';
import { localDate } from '@kursiva/core/contract/fields';
import { plusDays, type LocalDate } from '@kursiva/core/rules/dates';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { useRead } from '@/api/useRead';
import {
  Columns,
  DateField,
  IconButton,
  Row,
  Screen,
  SectionHeader,
  Stack,
  StatCard,
  SummaryCard,
} from '@/components';
import { PagedList } from '@/components/data';
import { Figures } from '@/features/billing/Figures';
import { BranchFilter } from '@/features/institution/BranchFilter';
import { useBranchId } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/store/clock';
import { METHOD_ICONS } from './methods';
import { PayBackSection } from './PayBackSection';
import { PaymentRow } from './PaymentRow';

export function DayPaymentsScreen({ route, navigation }: ScreenProps<'DayPayments'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const branchId = useBranchId();
  const date = localDate.safeParse(route.params?.date).data ?? today;
  const totals = useRead('getDayTotals', { date, branchId });
  const payments = usePagedRead('listPayments', { date, branchId });
  const show = (day: LocalDate) => navigation.setParams({ date: day });

  function refresh() {
    totals.refresh();
    payments.refresh();
  }

  const header = (
    <>
      <Row gap={8} align="flex-end">
        <Stack grow>
          <DateField
            label={t('common.date')}
            value={date}
            max={today}
            display={format.date}
            onChange={show}
          />
        </Stack>
        <IconButton
          icon="chevron-back"
          label={t('payments.day.previous')}
          onPress={() => show(plusDays(date, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('payments.day.next')}
          disabled={date >= today}
          onPress={() => show(plusDays(date, 1))}
        />
      </Row>
      <Figures read={totals} rows={2}>
        {(figures) => <DayTotals day={format.relativeDay(date, today)} totals={figures} />}
      </Figures>
      <PayBackSection date={date} branchId={branchId} />
      <SectionHeader title={t('payments.day.payments')} />
    </>
  );

  return (
    <Screen
      back
      flush
      scroll={false}
      title={t('payments.day.title')}
      subtitle={t('payments.day.subtitle')}
      filter={<BranchFilter />}
    >
      <PagedList
        read={{ ...payments, refresh }}
        header={header}
        keyOf={(payment) => payment.id}
        renderItem={(payment) => <PaymentRow named payment={payment} />}
        empty={{ icon: 'receipt-outline', text: t('payments.day.empty') }}
      />
    </Screen>
  );
}

function DayTotals({ day, totals }: { day: string; totals: Answer<'getDayTotals'> }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <>
      <SummaryCard
        label={t('payments.day.collected', { day })}
        value={money(totals.collectedKurus)}
      />
      <Columns least={130}>
        {totals.methods.map(({ method, collectedKurus, receivedKurus, paidBackKurus }) => (
          <StatCard
            key={method}
            icon={METHOD_ICONS[method]}
            label={t(`payments.methods.${method}`)}
            value={money(collectedKurus)}
            note={
              paidBackKurus > 0
                ? t('payments.day.lessPaidBack', {
                    received: money(receivedKurus),
                    paidBack: money(paidBackKurus),
                  })
                : undefined
            }
          />
        ))}
      </Columns>
    </>
  );
}
