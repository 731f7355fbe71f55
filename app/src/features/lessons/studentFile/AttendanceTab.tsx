import type { Student } from '@kursiva/core/contract/students';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { ScreenBody } from '@/components';
import { PagedList } from '@/components/data';
import { AttendanceCard } from '../AttendanceCard';
import { LessonRow } from '../LessonRow';

export function AttendanceTab({ student }: { student: Student }) {
  const { t } = useTranslation();
  const marks = usePagedRead('listStudentAttendance', { id: student.id });
  return (
    <ScreenBody flush scroll={false}>
      <PagedList
        read={marks}
        keyOf={({ id }) => id}
        header={
          marks.data &&
          marks.data.items.length > 0 && <AttendanceCard summary={marks.data.summary} />
        }
        renderItem={({ lesson }) => <LessonRow lesson={lesson} studentId={student.id} />}
        empty={{
          icon: 'checkmark-done',
          text: t('lessonRow.noMarks'),
          detail: t('lessons.file.noMarksDetail'),
        }}
      />
    </ScreenBody>
  );
}
