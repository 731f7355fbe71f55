import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import { RemoveSheet } from './RemoveSheet';
import type { ShownLesson } from './useLesson';

export function StaffActions({ lesson }: { lesson: ShownLesson }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [removing, setRemoving] = useState(false);
  const { id, groupId } = lesson;
  const isRemovable = lesson.status === 'scheduled' && lesson.roster.every(({ mark }) => !mark);

  return (
    <>
      {groupId && (
        <ListRow
          icon="people-outline"
          title={t('lessons.openGroup')}
          onPress={() => navigation.navigate('GroupDetail', { groupId })}
        />
      )}
      {!lesson.makeupOfId && lesson.status !== 'cancelled' && (
        <ListRow
          icon="calendar-outline"
          title={t(lesson.seriesId ? 'lessons.extend' : 'lessons.repeat')}
          onPress={() => navigation.navigate('LessonEditor', { lessonId: id, extend: true })}
        />
      )}
      {isRemovable && (
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('lessons.remove.action')}
          subtitle={t('lessons.remove.hint')}
          onPress={() => setRemoving(true)}
        />
      )}
      {removing && <RemoveSheet lesson={lesson} onClose={() => setRemoving(false)} />}
    </>
  );
}
