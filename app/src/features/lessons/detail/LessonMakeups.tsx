import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, SectionHeader, TimeBox } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { MakeupRow } from '../makeups/MakeupRow';
import type { ShownLesson } from './useLesson';

/** Links a lost lesson to its make-ups, and a make-up back to its lost lesson. */
export function LessonMakeups({ lesson }: { lesson: ShownLesson }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { makeups = [], linkedLessonIds = [] } = lesson;
  const [first] = makeups;
  if (!first) return null;

  const opener = (lessonId: string | null) =>
    lessonId && linkedLessonIds.includes(lessonId)
      ? () => navigation.dispatch(StackActions.push('LessonDetail', { lessonId }))
      : undefined;

  return (
    <>
      <SectionHeader title={t('lessonRow.makeup')} />
      {lesson.makeupOfId && (
        <ListRow
          leading={
            <TimeBox
              time={format.time(first.lessonStart)}
              caption={format.dayMonth(first.lessonStart)}
            />
          }
          title={t('makeups.lostLesson')}
          subtitle={first.reason}
          onPress={opener(first.lessonId)}
        />
      )}
      {makeups
        .filter(({ newLessonId }) => newLessonId !== lesson.id)
        .map((item) => (
          <MakeupRow key={item.id} item={item} onPress={opener(item.newLessonId)} />
        ))}
    </>
  );
}
