import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import { dateOf, mondayOf, plusDays, type LocalDate } from '@kursiva/core/rules/dates';
import { groupBy } from '@kursiva/core/rules/groupBy';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader, Stack, Text } from '@/components';
import { space } from '@/constants/theme';
import { LessonRow } from '@/features/lessons/LessonRow';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { Disclosure } from '../Disclosure';
import { EmptySection } from '../EmptySection';

function LessonsByDay({ lessons }: { lessons: Lesson[] }) {
  const format = useFormat();
  const { today } = useNow();
  return [...groupBy(lessons, ({ start }) => dateOf(start))].map(([day, ofDay]) => (
    <Stack key={day} gap={space.small}>
      <Text role="heading" aria-level={3} variant="label" tone="secondary">
        {format.relativeDay(day, today)}
      </Text>
      {ofDay.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} />
      ))}
    </Stack>
  ));
}

/** The week's other days. Once none of them is left, the days after it follow. */
export function TeacherWeek({ lessons }: { lessons: Lesson[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useNow();
  const [showsEarlier, setShowsEarlier] = useState(false);
  const monday = mondayOf(today);
  const between = (first: LocalDate, end: LocalDate) =>
    lessons.filter(({ start }) => dateOf(start) >= first && dateOf(start) < end);
  const earlier = between(monday, today);
  const later = between(plusDays(today, 1), plusDays(monday, 7));
  const afterwards = later.length > 0 ? [] : between(plusDays(monday, 7), plusDays(monday, 14));

  return (
    <>
      <SectionHeader
        title={t('homes.teacher.restOfWeek')}
        action={{
          label: t('homes.teacher.calendar'),
          onPress: () => navigation.navigate('Calendar', { date: today }),
        }}
      />
      {earlier.length > 0 && (
        <Disclosure
          label={t('homes.teacher.earlierDays', { count: earlier.length })}
          open={showsEarlier}
          onChange={setShowsEarlier}
        />
      )}
      <LessonsByDay lessons={showsEarlier ? [...earlier, ...later] : later} />
      {later.length === 0 && <EmptySection text={t('homes.teacher.noMoreThisWeek')} />}
      {afterwards.length > 0 && <SectionHeader title={t('homes.teacher.comingDays')} />}
      <LessonsByDay lessons={afterwards} />
    </>
  );
}
