import { useTranslation } from 'react-i18next';
import { Card, KeyValue, SectionHeader } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import type { ShownLesson } from './useLesson';

export function LessonFacts({ lesson }: { lesson: ShownLesson }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <SectionHeader title={t('lessons.details')} />
      <Card>
        <KeyValue label={t('lessons.duration')} value={format.duration(lesson.durationMin)} />
        {lesson.branchName ? (
          <KeyValue label={t('common.branch')} value={lesson.branchName} />
        ) : null}
        {lesson.series && (
          <KeyValue
            label={t('lessons.lastOfSeries')}
            value={format.dateLong(lesson.series.lastDate)}
          />
        )}
      </Card>
    </>
  );
}
