import type { PoolEntry } from '@kursiva/core/contract/makeups';
import { wallClockOf, type Moment } from '@kursiva/core/rules/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, toast } from '@/components';
import { ClashList } from '../ClashList';
import { useBookingWrite } from '../useBookingWrite';
import { editorParamsFor, itemIdsOf } from './entries';

/** A proposal holds no slot, so by now it may clash; staff then choose another time. */
export function ApproveButton({ entry, start }: { entry: PoolEntry; start: Moment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { send, busy, disabledReason, clashes, forgetClashes } = useBookingWrite('approveProposal');

  async function approve() {
    if (await send({ itemIds: itemIdsOf(entry), start: wallClockOf(start) }))
      toast(t('makeups.approved'));
  }

  function chooseAnother() {
    forgetClashes();
    navigation.navigate('LessonEditor', editorParamsFor(entry));
  }

  return (
    <>
      <Button
        small
        label={t('makeups.approve')}
        busy={busy}
        disabled={Boolean(disabledReason)}
        onPress={approve}
      />
      {clashes.length > 0 && (
        <Sheet title={t('makeups.proposal.taken')} onClose={forgetClashes}>
          <ClashList clashes={clashes} />
          <Button label={t('makeups.anotherTime')} onPress={chooseAnother} />
        </Sheet>
      )}
    </>
  );
}
