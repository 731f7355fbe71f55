import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, SectionHeader, Tag } from '@/components';
import { LESSON_TONES } from '../LessonRow';

/** What a parent or a student sees of the roster. */
export function OwnMarks({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('lessons.attendance')} />
      {lesson.roster.map(({ studentId, name, mark }) => (
        <ListRow
          key={studentId}
          leading={<Avatar name={name} />}
          title={name}
          subtitle={mark ? undefined : t('lessons.notMarked')}
          trailing={mark && <Tag label={t(`lessonRow.${mark}`)} tone={LESSON_TONES[mark]} />}
        />
      ))}
    </>
  );
}
