import type { Lesson, MakeupItem } from '@kursiva/core/contract/lessonRecords';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisabledReason } from '@/api/useWrite';
import { Button, Sheet, toast } from '@/components';
import { useMembership } from '@/store/session';
import { ClashList } from '../ClashList';
import { ProposalSheet } from '../makeups/ProposalSheet';
import { useBookingWrite } from '../useBookingWrite';

interface CancelledActionsProps {
  lesson: Lesson;
  openItems: MakeupItem[];
}

export function CancelledActions(props: CancelledActionsProps) {
  return useMembership().role === 'teacher' ? (
    <Propose {...props} />
  ) : (
    <ScheduleOrUndo {...props} />
  );
}

function Propose({ lesson, openItems }: CancelledActionsProps) {
  const { t } = useTranslation();
  const disabledReason = useDisabledReason('proposeMakeup');
  const [proposing, setProposing] = useState(false);
  const hasProposed = openItems.some(({ proposal }) => proposal);
  return (
    <>
      <Button
        icon="repeat"
        label={t(hasProposed ? 'makeups.proposal.change' : 'makeups.proposal.title')}
        disabledReason={disabledReason}
        onPress={() => setProposing(true)}
      />
      {proposing && (
        <ProposalSheet lesson={lesson} items={openItems} onClose={() => setProposing(false)} />
      )}
    </>
  );
}

function ScheduleOrUndo({ lesson, openItems }: CancelledActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restore = useBookingWrite('restoreLesson');

  async function undo() {
    if (await restore.send({ id: lesson.id })) toast(t('lessons.restore.done'));
  }

  function schedule() {
    const makeupItemIds = openItems.map(({ id }) => id);
    navigation.navigate('LessonEditor', {
      makeupOf: lesson.makeupOfId ?? lesson.id,
      makeupItemIds,
    });
  }

  return (
    <>
      {openItems.length > 0 && (
        <Button
          icon="repeat"
          label={t('lessons.scheduleMakeup')}
          disabled={Boolean(restore.disabledReason)}
          onPress={schedule}
        />
      )}
      <Button
        small
        variant="secondary"
        icon="arrow-undo-outline"
        label={t('lessons.restore.action')}
        busy={restore.busy}
        disabledReason={restore.disabledReason}
        onPress={undo}
      />
      {restore.clashes.length > 0 && (
        <Sheet
          title={t('lessons.restore.taken')}
          subtitle={t('lessons.restore.takenHint')}
          onClose={restore.forgetClashes}
        >
          <ClashList clashes={restore.clashes} />
        </Sheet>
      )}
    </>
  );
}
