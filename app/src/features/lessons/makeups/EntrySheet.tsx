import { isStaff } from '@kursiva/core/contract/endpoint';
import type { PoolEntry } from '@kursiva/core/contract/makeups';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { useWrite } from '@/api/useWrite';
import { Button, ListRow, Sheet, Text, TimeBox, toast } from '@/components';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useMembership } from '@/store/session';
import { CloseSheet } from './CloseSheet';
import { editorParamsFor, itemIdsOf } from './entries';
import { useMakeupWords } from './useMakeupWords';

/** An entry's lessons, and whatever can be done with it besides its card's one step. */
export function EntrySheet({ entry, onClose }: { entry: PoolEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useMakeupWords();
  const navigation = useNavigation();
  const manages = isStaff(useMembership().role);
  const decline = useWrite('declineProposal');
  const reopen = useWrite('reopenMakeups');
  const [closing, setClosing] = useState(false);
  const { lostLesson, items } = entry;
  const [{ status, proposal, newLessonId, newLessonStart }] = items;
  const openableIds = useRead('getLesson', { id: lostLesson.id }).data?.linkedLessonIds;
  const action = {
    small: true,
    variant: 'secondary',
    disabledReason: decline.disabledReason,
  } as const;
  if (closing) return <CloseSheet entry={entry} onClose={onClose} />;

  function openLesson(lessonId: string) {
    onClose();
    navigation.navigate('LessonDetail', { lessonId });
  }

  function chooseAnotherTime() {
    onClose();
    navigation.navigate('LessonEditor', editorParamsFor(entry));
  }

  async function carryOut(write: typeof decline | typeof reopen, done: string) {
    const answer = await write.send({ itemIds: itemIdsOf(entry) });
    onClose();
    if (answer) toast(done);
  }

  const timeBox = (start: string) => (
    <TimeBox time={format.time(start)} caption={format.dayMonth(start)} />
  );

  return (
    <Sheet title={words.title(entry)} subtitle={words.loss(items[0])} onClose={onClose}>
      {items.length > 1 && (
        <Text>{items.map(({ studentName }) => format.studentName(studentName)).join(', ')}</Text>
      )}
      <ListRow
        leading={timeBox(lostLesson.start)}
        title={t('makeups.lostLesson')}
        subtitle={dotted(
          lostLesson.teacherName,
          lostLesson.room,
          format.duration(lostLesson.durationMin),
        )}
        onPress={() => openLesson(lostLesson.id)}
      />
      {newLessonId && newLessonStart && (
        <ListRow
          leading={timeBox(newLessonStart)}
          title={t('lessons.makeupLesson')}
          onPress={openableIds?.includes(newLessonId) ? () => openLesson(newLessonId) : undefined}
        />
      )}
      {proposal && manages && (
        <Button
          {...action}
          icon="time-outline"
          label={t('makeups.anotherTime')}
          onPress={chooseAnotherTime}
        />
      )}
      {proposal && (
        <Button
          {...action}
          icon="close"
          label={t(manages ? 'makeups.proposal.decline' : 'makeups.proposal.withdraw')}
          busy={decline.busy}
          onPress={() =>
            carryOut(
              decline,
              t(manages ? 'makeups.proposal.declined' : 'makeups.proposal.withdrawn'),
            )
          }
        />
      )}
      {manages && status === 'open' && (
        <Button
          {...action}
          variant="danger"
          icon="archive-outline"
          label={t('makeups.close.action')}
          onPress={() => setClosing(true)}
        />
      )}
      {manages && status === 'closed' && !newLessonId && (
        <Button
          {...action}
          icon="arrow-undo-outline"
          label={t('makeups.reopen')}
          busy={reopen.busy}
          onPress={() => carryOut(reopen, t('makeups.reopened'))}
        />
      )}
    </Sheet>
  );
}
