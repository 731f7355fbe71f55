import { isStaff } from '@kursiva/core/contract/endpoint';
import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Tag, TimeBox, useIsCompact } from '@/components';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { useMembership } from '@/store/session';
import { useWaitingMarks } from './attendance/useWaitingMarks';

export const LESSON_TONES = {
  scheduled: 'accent',
  waiting: 'warning',
  done: 'success',
  cancelled: 'neutral',
  makeup: 'warning',
  present: 'success',
  absent: 'danger',
  excused: 'info',
} as const;

interface LessonRowProps {
  lesson: Lesson;
  /** In one student's list, the day stands in place of the name, and the tag is their mark. */
  studentId?: string;
  /** Adds the date, for a list that spans days. */
  dated?: boolean;
}

function stateOf({ status, roster, makeupOfId }: Lesson, studentId?: string) {
  if (status === 'cancelled') return status;
  const mark = roster.find((place) => place.studentId === studentId)?.mark;
  if (mark) return mark;
  if (status === 'done') return status;
  return makeupOfId ? 'makeup' : undefined;
}

export function LessonRow({ lesson: stored, studentId, dated }: LessonRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isCompact = useIsCompact();
  const navigation = useNavigation();
  const { today } = useNow();
  const { role } = useMembership();
  const { lesson, waitingStudentIds } = useWaitingMarks(stored);
  const state = waitingStudentIds.length > 0 ? 'waiting' : stateOf(lesson, studentId);
  const seesWholeRoster = isStaff(role) || role === 'teacher';
  const isThisYear = lesson.start.slice(0, 4) === today.slice(0, 4);
  const formatDay = isThisYear && !isCompact ? format.relativeDay : format.relativeShortDay;
  const facts = [
    studentId && lesson.groupId && lesson.title,
    role !== 'teacher' && lesson.teacherName,
    !studentId &&
      lesson.groupId &&
      seesWholeRoster &&
      t('common.students', { count: lesson.roster.length }),
    lesson.room,
  ];
  return (
    <ListRow
      leading={
        <TimeBox
          time={format.time(lesson.start)}
          caption={dated ? format.shortDate(lesson.start, today) : undefined}
        />
      }
      title={studentId ? formatDay(lesson.start, today) : format.studentName(lesson.title)}
      subtitle={dotted(...facts) || format.duration(lesson.durationMin)}
      trailing={state && <Tag label={t(`lessonRow.${state}`)} tone={LESSON_TONES[state]} />}
      onPress={() => navigation.navigate('LessonDetail', { lessonId: lesson.id })}
    />
  );
}
