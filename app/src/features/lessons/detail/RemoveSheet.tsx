import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/useWrite';
import { Button, Segmented, Sheet, Text, toast } from '@/components';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import type { ShownLesson } from './useLesson';

export function RemoveSheet({ lesson, onClose }: { lesson: ShownLesson; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { send, ...state } = useWrite('removeLesson');
  const [scope, setScope] = useState<'one' | 'following'>('one');
  const withFollowing = lesson.series?.removable ?? 1;
  const count = scope === 'one' ? 1 : withFollowing;

  async function remove() {
    const answer = await send({ id: lesson.id, scope });
    if (!answer) return;
    onClose();
    toast(t('lessons.remove.done', { count: answer.removed }));
    navigation.goBack();
  }

  return (
    <Sheet
      title={t('lessons.remove.action')}
      subtitle={dotted(lesson.title, format.dateTime(lesson.start))}
      onClose={onClose}
    >
      {withFollowing > 1 && (
        <Segmented<typeof scope>
          label={t('lessonEditor.scope')}
          options={[
            { value: 'one', label: t('lessonEditor.thisLesson') },
            { value: 'following', label: t('lessonEditor.thisAndFollowing') },
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
      <Text tone="secondary">
        {lesson.makeupOfId
          ? t('lessons.remove.makeupMessage')
          : t('lessons.remove.message', { count })}
      </Text>
      <Button
        variant="destructive"
        label={t('lessons.remove.submit', { count })}
        onPress={remove}
        {...state}
      />
    </Sheet>
  );
}
