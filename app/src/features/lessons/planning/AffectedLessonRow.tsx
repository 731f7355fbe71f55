import type { AffectedLesson } from '@kursiva/core/contract/affectedLesson';
import { useTranslation } from 'react-i18next';
import { ListRow, Tag, TimeBox } from '@/components';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';

interface AffectedLessonRowProps {
  lesson: AffectedLesson;
  /** Under the time. */
  caption?: string;
  /** Leads the grey line. */
  fact: string;
}

/** A lesson of a preview, inside a card. */
export function AffectedLessonRow({ lesson, caption, fact }: AffectedLessonRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    fact,
    lesson.groupId && t('common.students', { count: lesson.students }),
    lesson.room,
  ];
  return (
    <ListRow
      bare
      leading={<TimeBox time={format.time(lesson.start)} caption={caption} />}
      title={format.studentName(lesson.title)}
      subtitle={dotted(...facts)}
      trailing={lesson.isMakeup && <Tag tone="warning" label={t('planning.makeup')} />}
    />
  );
}
