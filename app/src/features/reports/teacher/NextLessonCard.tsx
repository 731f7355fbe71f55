import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import { MINUTE_MS } from '@kursiva/core/rules/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon, SummaryCard } from '@/components';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';

export function NextLessonCard({ lessons }: { lessons: Lesson[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { today, instant } = useNow();
  const minutesInto = ({ start }: Lesson) => (instant.getTime() - Date.parse(start)) / MINUTE_MS;
  const next = lessons.find(
    (lesson) => lesson.status === 'scheduled' && minutesInto(lesson) < lesson.durationMin,
  );
  if (!next) return null;

  return (
    <SummaryCard
      label={
        minutesInto(next) >= 0
          ? t('homes.teacher.underWay')
          : t('homes.teacher.nextLesson', { day: format.relativeDay(next.start, today) })
      }
      value={format.timeRange(next.start, next.durationMin)}
      note={dotted(next.title, next.room)}
      badge={<Icon name="chevron-forward" size={18} tone="muted" />}
      onPress={() => navigation.navigate('LessonDetail', { lessonId: next.id })}
    />
  );
}
