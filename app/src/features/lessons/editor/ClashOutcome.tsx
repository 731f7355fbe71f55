import type { BookingCheck } from '@kursiva/core/contract/lessonRecords';
import type { SlotOffers } from '@kursiva/core/contract/planning';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { Button, Stack } from '@/components';
import { ClashList } from '@/features/lessons/ClashList';
import { FreeSlotOffers } from './FreeSlotOffers';
import { skipping } from './lessonValues';
import type { LessonForm } from './useLessonForm';

interface ClashOutcomeProps {
  editor: LessonForm;
  check: BookingCheck;
  isChecking: boolean;
  offers?: SlotOffers;
  moves?: boolean;
  /** Gets its place on the page when it first appears. */
  onAppear: (top: number) => void;
}

/** The clashes, and the ways out: leaving their dates out, another room, another time. */
export function ClashOutcome({
  editor,
  check: { clashes, dates },
  isChecking,
  offers,
  moves,
  onAppear,
}: ClashOutcomeProps) {
  const { t } = useTranslation();
  const hasAppeared = useRef(false);
  const clashDates = [...new Set(clashes.map(({ date }) => date))];
  const [count, total] = [clashDates.length, dates.length];
  const seriesTitle = t(count < total ? 'lessonEditor.someClash' : 'lessonEditor.allClash', {
    count,
    total,
  });

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    if (!hasAppeared.current) onAppear(nativeEvent.layout.y);
    hasAppeared.current = true;
  }

  return (
    <Stack onLayout={onLayout}>
      <ClashList clashes={clashes} title={total > 1 ? seriesTitle : undefined}>
        {count < total && (
          <Button
            small
            variant="secondary"
            label={t(moves ? 'lessonEditor.leave' : 'lessonEditor.skip', { count })}
            busy={isChecking}
            onPress={() => editor.change({ skipped: skipping(editor.values, clashDates) })}
          />
        )}
      </ClashList>
      <Stack style={styles.offers}>
        {offers && (
          <FreeSlotOffers
            {...editor}
            slots={offers.slots}
            rooms={clashes.every(({ kind }) => kind === 'room') ? offers.freeRooms : []}
          />
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The offers come a moment after the clashes, into room that is kept for them.
  offers: { minHeight: 108 },
});
