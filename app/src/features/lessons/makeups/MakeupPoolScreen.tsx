import { isStaff } from '@kursiva/core/contract/endpoint';
import type { MakeupStatus } from '@kursiva/core/contract/lessonRecords';
import type { PoolEntry } from '@kursiva/core/contract/makeups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { skip, useRead } from '@/api/useRead';
import { Chip, Row, Screen, SearchField, Text, type EmptyStateProps } from '@/components';
import { PagedList } from '@/components/data';
import { BranchFilter } from '@/features/institution/BranchFilter';
import { useBranchId, useTeachers } from '@/features/institution/useBranches';
import type { Routes, ScreenProps } from '@/navigation/routes';
import { useShowsBack } from '@/navigation/useShowsBack';
import { useOffline } from '@/store/connection';
import { useMembership } from '@/store/session';
import { EntrySheet } from './EntrySheet';
import { FamilyMakeups } from './FamilyMakeups';
import { PoolCard } from './PoolCard';
import { ProposalSheet } from './ProposalSheet';
import { StatusChips } from './StatusChips';

export function MakeupPoolScreen(props: ScreenProps<'MakeupPool'>) {
  const { role } = useMembership();
  return isStaff(role) || role === 'teacher' ? <Pool {...props} /> : <FamilyMakeups {...props} />;
}

/** Names the filter in the route's params. Undefined if there is none. */
function useFilterLabel(params: NonNullable<Routes['MakeupPool']>): string | undefined {
  const { studentId, lessonId, proposedOnly } = params;
  const { t } = useTranslation();
  const student = useRead('getStudent', studentId ? { id: studentId } : skip).data;
  const lesson = useRead('getLesson', lessonId ? { id: lessonId } : skip).data;
  if (studentId) return student?.name ?? t('common.student');
  if (lessonId) return lesson?.title || t('makeups.lostLesson');
  return proposedOnly ? t('makeups.proposal.waiting') : undefined;
}

function Pool({ route, navigation }: ScreenProps<'MakeupPool'>) {
  const { t } = useTranslation();
  const manages = isStaff(useMembership().role);
  const showsBack = useShowsBack();
  const offline = useOffline();
  const branchId = useBranchId();
  const activeTeachers = useTeachers({ active: true });
  const { studentId, lessonId, proposedOnly } = route.params ?? {};
  const filterLabel = useFilterLabel({ studentId, lessonId, proposedOnly });
  const [status, setStatus] = useState<MakeupStatus>('open');
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<PoolEntry>();
  const [proposing, setProposing] = useState<PoolEntry>();
  const q = (!filterLabel && search.trim()) || undefined;
  // A linked student or lesson may belong to a branch other than the filtered one.
  const ignoresBranch = Boolean(studentId ?? lessonId);
  const pool = usePagedRead(
    'listMakeupPool',
    ignoresBranch ? { status, studentId, lessonId } : { status, q, branchId, proposedOnly },
    { debounceMs: q ? 200 : 0, keepPrevious: true },
  );
  const counts = pool.data?.counts;

  const empty: EmptyStateProps = q
    ? { icon: 'search', text: t('makeups.noMatch') }
    : {
        icon: 'repeat',
        text: t(`makeups.empty.${proposedOnly ? 'proposed' : status}`),
        detail: status === 'open' ? t('makeups.emptyDetail') : undefined,
      };

  return (
    <Screen
      flush
      scroll={false}
      back={showsBack}
      title={t(manages ? 'makeups.title' : 'makeups.ownTitle')}
      subtitle={counts ? t('makeups.waiting', { count: counts.open }) : ' '}
      filter={manages && !ignoresBranch && <BranchFilter />}
    >
      <PagedList
        read={pool}
        keyOf={({ id }) => id}
        empty={empty}
        renderItem={(entry) => (
          <PoolCard
            entry={entry}
            activeTeachers={activeTeachers}
            onOpen={() => setOpened(entry)}
            onPropose={() => setProposing(entry)}
          />
        )}
        header={
          <>
            {filterLabel ? (
              <Row>
                <Chip
                  tone="accent"
                  iconAfter="close"
                  label={filterLabel}
                  accessibilityHint={t('makeups.showAll')}
                  onPress={() => navigation.replaceParams({})}
                />
              </Row>
            ) : (
              <SearchField value={search} onChange={setSearch} placeholder={t('makeups.search')} />
            )}
            {!proposedOnly && <StatusChips value={status} onChange={setStatus} counts={counts} />}
            {status === 'open' && offline && (
              <Text variant="small" tone="secondary">
                {t('makeups.needsConnection')}
              </Text>
            )}
          </>
        }
      />
      {opened && <EntrySheet entry={opened} onClose={() => setOpened(undefined)} />}
      {proposing && (
        <ProposalSheet
          lesson={proposing.lostLesson}
          items={proposing.items}
          onClose={() => setProposing(undefined)}
        />
      )}
    </Screen>
  );
}
