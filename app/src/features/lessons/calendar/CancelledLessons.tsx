import { timeOf } from '@kursiva/core/rules/dates';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ListRow, Sheet, TimeBox } from '@/components';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import type { Column } from './timetable';

/** Cancelled lessons leave their slots free to tap, so they are opened from this list. */
export function CancelledLessons({ columns }: { columns: Column[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const lessons = [
    ...new Set(columns.flatMap(({ cancelled }) => cancelled.map(({ lesson }) => lesson))),
  ].sort((a, b) => a.start.localeCompare(b.start));
  if (lessons.length === 0) return null;

  return (
    <>
      <Chip
        raised
        tone="danger"
        icon="close-circle-outline"
        label={t('calendar.cancelled', { lessons: lessons.length })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('calendar.cancelledTitle')} onClose={() => setIsOpen(false)}>
        {lessons.map((lesson) => (
          <ListRow
            key={lesson.id}
            leading={
              <TimeBox time={timeOf(lesson.start)} caption={format.dayMonth(lesson.start)} />
            }
            title={format.studentName(lesson.title)}
            subtitle={dotted(lesson.teacherName, lesson.cancelReason)}
            onPress={() => {
              setIsOpen(false);
              navigation.navigate('LessonDetail', { lessonId: lesson.id });
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
