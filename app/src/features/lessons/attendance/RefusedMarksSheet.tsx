import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Sheet, Text, TimeBox } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { membershipOf, useSession } from '@/store/session';
import { countMarks, forgetOwnMarks, type RefusedMarking } from './markQueue';

interface RefusedMarksSheetProps {
  refused: RefusedMarking[];
  onClose: () => void;
}

export function RefusedMarksSheet({ refused, onClose }: RefusedMarksSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const currentMembershipId = useSession((session) => membershipOf(session)?.id);

  function open(lessonId: string) {
    onClose();
    navigation.navigate('LessonDetail', { lessonId });
  }

  function dismiss() {
    forgetOwnMarks('refused');
    onClose();
  }

  return (
    <Sheet title={t('lessons.queue.refused', { count: countMarks(refused) })} onClose={onClose}>
      {refused.map(({ id, membershipId, lesson, places, mark, refusal }) => (
        <Card key={id}>
          <ListRow
            bare
            leading={
              <TimeBox time={format.time(lesson.start)} caption={format.dayMonth(lesson.start)} />
            }
            title={places.map(({ name }) => format.studentName(name)).join(', ')}
            subtitle={
              mark
                ? t('lessons.queue.yourMark', { mark: t(`lessonRow.${mark}`) })
                : t('lessons.queue.yourClearing')
            }
            onPress={membershipId === currentMembershipId ? () => open(lesson.id) : undefined}
          />
          <Text variant="label" tone="danger">
            {refusal ? format.refusal(refusal) : t('lessons.queue.outdated')}
          </Text>
        </Card>
      ))}
      <Button label={t('lessons.queue.dismiss')} onPress={dismiss} />
    </Sheet>
  );
}
