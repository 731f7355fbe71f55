import { localMonth } from '@kursiva/core/contract/fields';
import { monthOf, type LocalMonth } from '@kursiva/core/rules/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { Screen, Segmented, Skeleton } from '@/components';
import { Loaded } from '@/components/data';
import { BranchFilter } from '@/features/institution/BranchFilter';
import { useBranchId } from '@/features/institution/useBranches';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/store/clock';
import { MonthDays } from './MonthDays';
import { MonthsAhead } from './MonthsAhead';

const VIEWS = ['days', 'months'] as const;

export function ReceivablesScreen({ route, navigation }: ScreenProps<'Receivables'>) {
  const { t } = useTranslation();
  const thisMonth = monthOf(useNow().today);
  const month = localMonth.safeParse(route.params?.month).data ?? thisMonth;
  const [view, setView] = useState<(typeof VIEWS)[number]>('days');
  const ahead = useRead('getReceivables', { month: thisMonth, branchId: useBranchId() });

  function open(chosen: LocalMonth) {
    navigation.setParams({ month: chosen });
    setView('days');
  }

  const frame = {
    back: true,
    title: t('charges.receivables.title'),
    subtitle: t('charges.receivables.subtitle'),
    filter: <BranchFilter />,
  };
  const views = (
    <Segmented
      label={t('charges.receivables.title')}
      options={VIEWS.map((value) => ({ value, label: t(`charges.receivables.${value}`) }))}
      value={view}
      onChange={(chosen) => setView(chosen)}
    />
  );

  return view === 'days' ? (
    <Screen {...frame} flush scroll={false}>
      <MonthDays top={views} month={month} onMonth={open} />
    </Screen>
  ) : (
    <Screen {...frame} onRefresh={ahead.refresh} refreshing={ahead.refreshing}>
      {views}
      <Loaded read={ahead} skeleton={<Skeleton summary />}>
        {({ months }) => <MonthsAhead months={months} onOpen={open} />}
      </Loaded>
    </Screen>
  );
}
