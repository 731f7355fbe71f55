import type { LocalDate } from '@kursiva/core/rules/dates';
import { useTranslation } from 'react-i18next';
import { Card, Row, Stack, Tag, Text } from '@/components';
import { space } from '@/constants/theme';
import { useTeachers } from '@/features/institution/useBranches';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import type { LessonValues } from './lessonValues';

interface BookingSummaryProps {
  values: LessonValues;
  dates: LocalDate[];
  isChecking: boolean;
}

/** What saving will book, in words. */
export function BookingSummary({ values, dates, isChecking }: BookingSummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const teacher = useTeachers({ active: true })?.find(({ id }) => id === values.teacherId);
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return null;
  const weekly = dates.length > 1;

  return (
    <Card aria-label={t('lessonEditor.summary')}>
      <Stack gap={space.hair}>
        <Row justify="space-between">
          <Text variant="label" tone="secondary">
            {weekly
              ? t('lessonEditor.everyWeek', { weekday: format.weekday(first) })
              : format.dayWithYear(first)}
          </Text>
          {isChecking ? (
            <Tag label={t('lessonEditor.checking')} />
          ) : (
            <Tag tone="success" icon="checkmark" label={t('lessonEditor.noClashes')} />
          )}
        </Row>
        <Text variant="heading">{format.timeRange(values.start, values.durationMin)}</Text>
        {weekly && (
          <Text variant="label">{`${t('common.lessons', { count: dates.length })} · ${format.dateRange(first, last)}`}</Text>
        )}
        <Text variant="small" tone="secondary">
          {dotted(teacher?.name, values.room)}
        </Text>
      </Stack>
    </Card>
  );
}
