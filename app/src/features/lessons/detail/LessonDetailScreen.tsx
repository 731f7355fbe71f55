import { isStaff } from '@kursiva/core/contract/endpoint';
import { useTranslation } from 'react-i18next';
import type { Read } from '@/api/useRead';
import { Notice, Screen, SummaryCard, Tag } from '@/components';
import { LoadedScreen } from '@/components/data';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/store/clock';
import { useMembership } from '@/store/session';
import { useWaitingMarks } from '../attendance/useWaitingMarks';
import { LESSON_TONES } from '../LessonRow';
import { CancelledActions } from './CancelledActions';
import { LessonFacts } from './LessonFacts';
import { LessonMakeups } from './LessonMakeups';
import { OwnMarks } from './OwnMarks';
import { Roster } from './Roster';
import { ScheduledActions } from './ScheduledActions';
import { StaffActions } from './StaffActions';
import { useLesson, type ShownLesson } from './useLesson';
import { useMarking } from './useMarking';

export function LessonDetailScreen({ route }: ScreenProps<'LessonDetail'>) {
  const { t } = useTranslation();
  const read = useLesson(route.params.lessonId);
  return (
    <LoadedScreen read={read} title={t('lessons.title')}>
      {(stored) => <LessonDetail key={stored.id} stored={stored} read={read} />}
    </LoadedScreen>
  );
}

function LessonDetail({ stored, read }: { stored: ShownLesson; read: Read<ShownLesson> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const { role } = useMembership();
  const { lesson, waitingStudentIds } = useWaitingMarks(stored);
  const marking = useMarking(lesson);
  const runsIt = isStaff(role) || role === 'teacher';
  const isCancelled = lesson.status === 'cancelled';
  const isThisYear = lesson.start.slice(0, 4) === today.slice(0, 4);

  function footer() {
    if (!runsIt || lesson.status === 'done') return null;
    if (!isCancelled) return <ScheduledActions lesson={lesson} marking={marking} />;
    const openItems = lesson.makeups?.filter(({ status }) => status === 'open') ?? [];
    const hasNextStep = openItems.length > 0 || (isStaff(role) && lesson.roster.length === 0);
    return hasNextStep && <CancelledActions lesson={lesson} openItems={openItems} />;
  }

  return (
    <Screen
      back
      title={format.studentName(lesson.title)}
      subtitle={isThisYear ? format.day(lesson.start) : format.dayWithYear(lesson.start)}
      actions={<Tag label={t(`lessonRow.${lesson.status}`)} tone={LESSON_TONES[lesson.status]} />}
      onRefresh={read.refresh}
      refreshing={read.refreshing}
      footer={footer()}
    >
      <SummaryCard
        label={lesson.makeupOfId ? t('lessons.makeupLesson') : undefined}
        value={format.timeRange(lesson.start, lesson.durationMin)}
        note={dotted(lesson.teacherName, lesson.room, lesson.seriesId && t('lessons.weekly'))}
      />
      {isCancelled && (
        <Notice
          tone="neutral"
          icon="close-circle"
          title={t('lessons.wasCancelled')}
          text={lesson.cancelReason ?? undefined}
        />
      )}
      {!isCancelled && runsIt && (
        <Roster lesson={lesson} marking={marking} waitingStudentIds={waitingStudentIds} />
      )}
      {!isCancelled && !runsIt && <OwnMarks lesson={lesson} />}
      <LessonMakeups lesson={lesson} />
      <LessonFacts lesson={lesson} />
      {isStaff(role) && <StaffActions lesson={lesson} />}
    </Screen>
  );
}
