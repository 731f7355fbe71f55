import type { MakeupStatus } from '@kursiva/core/contract/lessonRecords';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { Screen } from '@/components';
import { PagedList } from '@/components/data';
import type { ScreenProps } from '@/navigation/routes';
import { MakeupRow } from './MakeupRow';
import { StatusChips } from './StatusChips';

/** What the pool owes a parent's children, or a student. */
export function FamilyMakeups({ route, navigation }: ScreenProps<'MakeupPool'>) {
  const { t } = useTranslation();
  const studentId = route.params?.studentId;
  const lists = {
    open: usePagedRead('listMakeups', { studentId, status: 'open' }, { all: true }),
    scheduled: usePagedRead('listMakeups', { studentId, status: 'scheduled' }, { all: true }),
    closed: usePagedRead('listMakeups', { studentId, status: 'closed' }),
  };
  const counts = {
    open: lists.open.data?.items.length,
    scheduled: lists.scheduled.data?.items.length,
  };
  const [chosen, setChosen] = useState<MakeupStatus>();
  const status = chosen ?? (counts.open === 0 && counts.scheduled ? 'scheduled' : 'open');

  return (
    <Screen
      back
      flush
      scroll={false}
      title={t('makeups.ownTitle')}
      subtitle={t('makeups.familySubtitle')}
    >
      <PagedList
        read={lists[status]}
        keyOf={({ id }) => id}
        header={<StatusChips value={status} onChange={setChosen} counts={counts} />}
        renderItem={(item) => (
          <MakeupRow
            withLoss
            item={item}
            onPress={() =>
              navigation.navigate('LessonDetail', { lessonId: item.newLessonId ?? item.lessonId })
            }
          />
        )}
        empty={{ icon: 'repeat', text: t(`makeups.empty.${status}`) }}
      />
    </Screen>
  );
}
