import { localDateTime } from '@kursiva/core/contract/fields';
import { DEFAULT_HOURS } from '@kursiva/core/contract/institution';
import type { LessonDetail } from '@kursiva/core/contract/lessonRecords';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { skip, useRead } from '@/api/useRead';
import {
  Avatar,
  Card,
  CheckRow,
  Divider,
  EmptyState,
  ListRow,
  Screen,
  Skeleton,
  Stack,
} from '@/components';
import { useFormat } from '@/i18n/useFormat';
import type { Routes } from '@/navigation/routes';
import { useNow } from '@/store/clock';
import { EditorFrame } from './EditorFrame';
import { bookingOf, usualStart, valuesOf, type LessonValues } from './lessonValues';
import { BranchChoice, SlotFields } from './slotFields';
import { useBookingCheck } from './useBookingCheck';
import { useLessonForm } from './useLessonForm';

interface MakeupEditorProps {
  lostLesson: LessonDetail;
  prefill: NonNullable<Routes['LessonEditor']>;
}

/** Opens on the slot that the pool showed, or else finds the first free one. */
export function MakeupEditor({ lostLesson, prefill }: MakeupEditorProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { now } = useNow();
  const makeupItemIds =
    prefill.makeupItemIds ??
    lostLesson.makeups.filter(({ status }) => status === 'open').map(({ id }) => id);
  const start = localDateTime.safeParse(prefill.start).data;
  const search = useRead(
    'findMakeupSlots',
    start || makeupItemIds.length === 0 ? skip : { makeupItemIds },
  );
  const slot = search.data?.slots[0] ?? {
    start: start ?? usualStart(now, DEFAULT_HOURS),
    room: prefill.room ?? null,
  };

  if (makeupItemIds.length > 0 && !search.loading) {
    return (
      <MakeupForm
        lostLesson={lostLesson}
        opensWith={{ ...valuesOf(lostLesson), ...slot, makeupItemIds }}
      />
    );
  }
  return (
    <Screen back title={t('lessonEditor.makeupTitle')}>
      {search.loading ? (
        <Skeleton />
      ) : (
        <EmptyState icon="repeat" text={format.refusal({ code: 'makeup_not_open' })} />
      )}
    </Screen>
  );
}

function MakeupForm({
  lostLesson,
  opensWith,
}: {
  lostLesson: LessonDetail;
  opensWith: LessonValues;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  // A later search must not move the time under the user's finger.
  const [initial] = useState(opensWith);
  const editor = useLessonForm('createLessons', initial, bookingOf);
  const { values, change } = editor;
  const chosen = values.makeupItemIds;
  const items = lostLesson.makeups.filter(
    ({ id, status }) => status === 'open' || chosen.includes(id),
  );

  return (
    <EditorFrame
      editor={editor}
      {...useBookingCheck(values)}
      title={t('lessonEditor.makeupTitle')}
      subtitle={format.day(values.start)}
      actions={<BranchChoice {...editor} />}
      waitsFor={chosen.length === 0 ? t('lessonEditor.chooseStudents') : undefined}
    >
      <Card>
        <ListRow
          bare
          leading={
            <Avatar name={lostLesson.title} icon={lostLesson.groupId ? 'people' : undefined} />
          }
          title={lostLesson.title}
          subtitle={t('lessonEditor.makeupFor', { when: format.dateTime(lostLesson.start) })}
        />
        {lostLesson.groupId && (
          <Stack gap={0} role="group" aria-label={t('lessonEditor.whoComes')}>
            <Divider />
            {items.map(({ id, studentName }) => (
              <CheckRow
                key={id}
                label={studentName}
                value={chosen.includes(id)}
                onChange={(comes) =>
                  change({
                    makeupItemIds: comes ? [...chosen, id] : chosen.filter((other) => other !== id),
                  })
                }
              />
            ))}
          </Stack>
        )}
      </Card>
      <SlotFields {...editor} />
    </EditorFrame>
  );
}
