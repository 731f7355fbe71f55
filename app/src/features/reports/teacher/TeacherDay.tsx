import type { TeacherHome } from '@kursiva/core/contract/homes';
import { dateOf } from '@kursiva/core/rules/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionHeader, StatCard } from '@/components';
import { LessonRow } from '@/features/lessons/LessonRow';
import { useNow } from '@/store/clock';
import { EmptySection } from '../EmptySection';
import { CardPair } from '../layout';
import { unmarkedLessons } from '../unmarkedLessons';

/** Today's lessons, and what still waits from earlier days. */
export function TeacherDay({ home }: { home: TeacherHome }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useNow();
  const { toPropose, proposed } = home.makeups;
  const unmarked = home.unmarked.total;
  const todays = home.lessons.filter(({ start }) => dateOf(start) === today);
  const leftUnmarked = home.unmarked.items.filter(({ start }) => dateOf(start) < today);

  function makeupNote() {
    if (toPropose > 0) return t('homes.teacher.toProposeNote');
    return t(proposed > 0 ? 'homes.teacher.proposed' : 'homes.dashboard.poolEmpty');
  }

  return (
    <>
      <CardPair>
        <StatCard
          icon={unmarked > 0 ? 'time' : 'checkmark-done'}
          tone={unmarked > 0 ? 'warning' : 'accent'}
          label={t('homes.unmarked')}
          value={unmarkedLessons(t, unmarked)}
          note={t(unmarked > 0 ? 'homes.unmarkedNote' : 'homes.allMarked')}
          onPress={() => navigation.navigate('UnmarkedLessons')}
        />
        <StatCard
          icon="repeat"
          tone={toPropose > 0 ? 'warning' : 'accent'}
          label={t('homes.teacher.toPropose')}
          value={t('common.lessons', { count: toPropose || proposed })}
          note={makeupNote()}
          onPress={() => navigation.navigate('MakeupPool')}
        />
      </CardPair>
      <SectionHeader title={t('homes.todaysLessons')} />
      {todays.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} />
      ))}
      {todays.length === 0 && <EmptySection text={t('homes.noLessonsToday')} />}
      {leftUnmarked.length > 0 && <SectionHeader title={t('homes.teacher.leftUnmarked')} />}
      {leftUnmarked.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} dated />
      ))}
    </>
  );
}
