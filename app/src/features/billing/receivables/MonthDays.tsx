import {
  firstDayOf,
  lastDayOf,
  monthOf,
  plusMonths,
  type LocalDate,
  type LocalMonth,
} from '@kursiva/core/rules/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { useRead } from '@/api/useRead';
import { IconButton, Notice, Row, SectionHeader, SummaryCard } from '@/components';
import { useBranchId } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import { CollectionList } from '../CollectionList';
import { Figures } from '../Figures';
import { MonthGrid } from './MonthGrid';
import { expectedOf, outstandingOf, paidShareOf } from './receivable';

interface MonthDaysProps {
  month: LocalMonth;
  onMonth: (month: LocalMonth) => void;
  /** Scrolls with the list, above the month. */
  top: ReactNode;
}

/** One month's calendar, over the lines that fall due in it or on the chosen day. */
export function MonthDays({ month, onMonth, top }: MonthDaysProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const branchId = useBranchId();
  const [tapped, setTapped] = useState<LocalDate>();
  const day = tapped && monthOf(tapped) === month ? tapped : undefined;

  const receivables = useRead('getReceivables', { month, branchId });
  const lines = usePagedRead('listCollections', {
    branchId,
    dueFrom: day ?? firstDayOf(month),
    dueTo: day ?? lastDayOf(month),
  });
  const days = receivables.data?.days ?? [];
  const total = receivables.data?.months[0];
  const comingKurus = (day ? days.find(({ date }) => date === day) : total)?.comingKurus ?? 0;
  const step = (months: number) => onMonth(monthOf(plusMonths(firstDayOf(month), months)));

  function refresh() {
    receivables.refresh();
    lines.refresh();
  }

  const header = (
    <>
      {top}
      <SectionHeader
        title={format.month(month)}
        trailing={
          <Row gap={8}>
            <IconButton
              icon="chevron-back"
              label={t('charges.receivables.previous')}
              onPress={() => step(-1)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('charges.receivables.next')}
              onPress={() => step(1)}
            />
          </Row>
        }
      />
      <Figures read={receivables} rows={4}>
        {() => (
          <>
            {total && (
              <SummaryCard
                label={t('charges.receivables.dueIn', { month: format.monthName(month) })}
                value={format.money(expectedOf(total))}
                progress={paidShareOf(total)}
                note={t('charges.partPaid', { amount: format.percent(paidShareOf(total)) })}
                noteRight={t('charges.left', { amount: format.money(outstandingOf(total)) })}
              />
            )}
            <MonthGrid
              month={month}
              days={days}
              chosen={day}
              onChoose={(date) => setTapped(date === day ? undefined : date)}
            />
          </>
        )}
      </Figures>
      <SectionHeader
        title={day ? format.day(day) : t('charges.receivables.wholeMonth')}
        action={
          day
            ? { label: t('charges.receivables.wholeMonth'), onPress: () => setTapped(undefined) }
            : undefined
        }
      />
      {comingKurus > 0 && (
        <Notice text={t('charges.receivables.coming', { amount: format.money(comingKurus) })} />
      )}
    </>
  );

  return (
    <CollectionList
      read={{ ...lines, refresh }}
      header={header}
      empty={{
        icon: 'calendar-outline',
        text: t(`charges.receivables.${day ? 'emptyDay' : 'emptyMonth'}`),
      }}
    />
  );
}
