import { isStaff } from '@kursiva/core/contract/endpoint';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { Row, Screen } from '@/components';
import { PagedList } from '@/components/data';
import { BranchFilter } from '@/features/institution/BranchFilter';
import { useBranches, useBranchId } from '@/features/institution/useBranches';
import { useMembership } from '@/store/session';
import { LessonRow } from './LessonRow';

export function UnmarkedLessonsScreen() {
  const { t } = useTranslation();
  const { role } = useMembership();
  const hasSeveralBranches = (useBranches()?.length ?? 0) > 1;
  const lessons = usePagedRead('listUnmarkedLessons', { branchId: useBranchId() });
  return (
    <Screen
      back
      flush
      scroll={false}
      title={t('lessons.unmarked.title')}
      subtitle={t('lessons.unmarked.subtitle')}
    >
      <PagedList
        read={lessons}
        header={
          hasSeveralBranches &&
          isStaff(role) && (
            <Row>
              <BranchFilter />
            </Row>
          )
        }
        keyOf={({ id }) => id}
        renderItem={(lesson) => <LessonRow dated lesson={lesson} />}
        empty={{ icon: 'checkmark-done', text: t('lessons.unmarked.empty') }}
      />
    </Screen>
  );
}
