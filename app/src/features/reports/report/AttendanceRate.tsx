import type { Mark } from '@kursiva/core/contract/lessonRecords';
import type { Report } from '@kursiva/core/contract/reports';
import { useTranslation } from 'react-i18next';
import { Card, SummaryCard, Text } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { CardTitle } from '../CardTitle';

export function AttendanceRate({ attendance }: Pick<Report, 'attendance'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = (mark: Mark) =>
    t(`lessonRow.counts.${mark}`, { value: format.count(attendance[mark]) });

  if (attendance.rate === null) {
    return (
      <Card>
        <CardTitle title={t('reports.attendanceRate')} note={t('reports.noRate')} />
      </Card>
    );
  }
  return (
    <SummaryCard
      label={t('reports.attendanceRate')}
      value={format.percent(attendance.rate)}
      progress={attendance.rate}
      note={counted('present')}
      noteRight={counted('absent')}
      badge={
        attendance.excused > 0 && (
          <Text variant="small" tone="muted">
            {counted('excused')}
          </Text>
        )
      }
    />
  );
}
