import type { FreeSlot } from '@kursiva/core/contract/freeSlot';
import { clashesOf, type Lesson, type MakeupItem } from '@kursiva/core/contract/lessonRecords';
import type { Refusal } from '@kursiva/core/contract/refusal';
import { wallClockOf } from '@kursiva/core/rules/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { useWrite } from '@/api/useWrite';
import {
  Button,
  Chip,
  ChipGrid,
  Columns,
  DateTimeField,
  Field,
  Notice,
  SelectField,
  Sheet,
  Skeleton,
  Text,
  toast,
} from '@/components';
import { Loaded } from '@/components/data';
import { useBranches } from '@/features/institution/useBranches';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { ClashList } from '../ClashList';
import { itemIdsOf } from './entries';
import { ItemChoice } from './ItemChoice';

interface ProposalSheetProps {
  lesson: Lesson;
  items: MakeupItem[];
  onClose: () => void;
}

export function ProposalSheet({ lesson, items, onClose }: ProposalSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const rooms = useBranches()?.find(({ id }) => id === lesson.branchId)?.rooms ?? [];
  const standing = items[0]?.proposal;
  const [itemIds, setItemIds] = useState(itemIdsOf({ items }));
  const [picked, setPicked] = useState(
    standing && { ...standing, start: wallClockOf(standing.start) },
  );
  const [refusal, setRefusal] = useState<Refusal>();
  const { send, ...state } = useWrite('proposeMakeup', { onRefused: setRefusal });
  const offers = useRead('findMakeupSlots', { makeupItemIds: itemIds }, { keepPrevious: true });
  const slot = picked ?? offers.data?.slots[0];
  const clashes = refusal ? clashesOf(refusal) : [];

  function pick(next: FreeSlot) {
    setPicked(next);
    setRefusal(undefined);
  }

  async function propose() {
    if (!slot || !(await send({ itemIds, ...slot }))) return;
    onClose();
    toast(t('makeups.proposal.sent'));
  }

  return (
    <Sheet
      title={t('makeups.proposal.title')}
      subtitle={dotted(lesson.title, format.duration(lesson.durationMin))}
      onClose={onClose}
    >
      <ItemChoice items={items} value={itemIds} onChange={setItemIds} />
      <Field label={t('lessonEditor.freeTimes')}>
        <Loaded read={offers} skeleton={<Skeleton rows={1} />}>
          {({ slots }) => (
            <ChipGrid columnCount={2} role="radiogroup" aria-label={t('lessonEditor.freeTimes')}>
              {slots.map((offer) => (
                <Chip
                  key={offer.start}
                  dense
                  tone="accent"
                  label={`${format.shortDay(offer.start, today)} ${format.time(offer.start)}`}
                  selected={offer.start === slot?.start}
                  onPress={() => pick(offer)}
                />
              ))}
              {slots.length === 0 && <Text tone="secondary">{t('makeups.noneFree')}</Text>}
            </ChipGrid>
          )}
        </Loaded>
      </Field>
      <Columns>
        <DateTimeField
          label={t('lessonEditor.start')}
          min={today}
          display={format.dateTime}
          value={slot?.start}
          onChange={(start) => pick({ start, room: slot ? slot.room : lesson.room })}
        />
        <SelectField
          label={t('common.room')}
          options={[
            { value: null, label: t('lessonEditor.noRoom') },
            ...rooms.map((room) => ({ value: room, label: room })),
          ]}
          disabled={!slot}
          value={slot?.room ?? null}
          onChange={(room) => slot && pick({ ...slot, room })}
        />
      </Columns>
      <ClashList clashes={clashes} />
      {refusal && clashes.length === 0 && <Notice tone="danger" text={format.refusal(refusal)} />}
      <Text variant="small" tone="secondary">
        {t('makeups.proposal.hint')}
      </Text>
      <Button
        label={t('makeups.proposal.submit')}
        onPress={propose}
        busy={state.busy}
        disabledReason={
          state.disabledReason ?? (slot ? undefined : t('makeups.proposal.chooseTime'))
        }
      />
    </Sheet>
  );
}
