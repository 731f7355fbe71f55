import type { ClosedDay } from '@kursiva/core/contract/closedDays';
import { plusDays, plusMonths } from '@kursiva/core/rules/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { skip, useRead } from '@/api/useRead';
import { useDisabledReason } from '@/api/useWrite';
import { Button, Chip, ChipRow, ListRow, Notice, Screen, TimeBox } from '@/components';
import { PagedList } from '@/components/data';
import { useBranches } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/store/clock';
import { useMembership } from '@/store/session';
import { ReopenSheet } from './ReopenSheet';
import { usePeriodText } from './usePeriodText';

export function ClosedDaysScreen({ navigation }: ScreenProps<'ClosedDays'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const periodText = usePeriodText();
  const { today } = useNow();
  const { role } = useMembership();
  const branches = useBranches() ?? [];
  const disabledReason = useDisabledReason('createClosedDays');
  const [showsPast, setShowsPast] = useState(false);
  const [chosen, setChosen] = useState<ClosedDay>();

  const closedDays = usePagedRead(
    'listClosedDays',
    showsPast ? { from: plusMonths(today, -12), to: plusDays(today, -1) } : { from: today },
  );
  const holidays = useRead('listHolidays', role === 'owner' ? {} : skip);
  const openHolidays = holidays.data?.items.filter(({ isClosed }) => !isClosed).length ?? 0;

  function describe(day: ClosedDay) {
    if (branches.length < 2) return periodText(day);
    const branch = branches.find(({ id }) => id === day.branchId);
    return `${periodText(day)}\n${branch?.name ?? t('common.allBranches')}`;
  }

  return (
    <Screen
      back
      title={t('planning.closed.title')}
      subtitle={t('planning.closed.subtitle')}
      scroll={false}
      flush
      footer={
        <Button
          icon="add"
          label={t('planning.closed.add')}
          disabledReason={disabledReason}
          onPress={() => navigation.navigate('ClosedDayEditor')}
        />
      }
    >
      <PagedList
        read={closedDays}
        keyOf={(day) => day.id}
        header={
          <>
            {openHolidays > 0 && (
              <Notice
                tone="accent"
                icon="flag-outline"
                title={t('planning.holidays.offer')}
                text={t('planning.holidays.open', { count: openHolidays })}
                onPress={() => navigation.navigate('Holidays')}
              />
            )}
            <ChipRow>
              <Chip
                label={t('planning.closed.coming')}
                selected={!showsPast}
                onPress={() => setShowsPast(false)}
              />
              <Chip
                label={t('planning.closed.past')}
                selected={showsPast}
                onPress={() => setShowsPast(true)}
              />
            </ChipRow>
          </>
        }
        renderItem={(day) => (
          <ListRow
            leading={
              <TimeBox
                time={format.dayNumber(day.firstDay)}
                caption={format.monthShort(day.firstDay)}
              />
            }
            title={day.name}
            subtitle={describe(day)}
            onPress={() => setChosen(day)}
          />
        )}
        empty={{
          icon: 'calendar-clear-outline',
          text: t('planning.closed.empty'),
          detail: t('planning.closed.emptyDetail'),
        }}
      />
      {chosen && (
        <ReopenSheet
          day={chosen}
          subtitle={describe(chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Screen>
  );
}
