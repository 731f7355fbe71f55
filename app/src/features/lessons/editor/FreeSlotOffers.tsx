import type { FreeSlot } from '@kursiva/core/contract/freeSlot';
import { timeOf } from '@kursiva/core/rules/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Row, Stack, Text } from '@/components';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import { isSeries } from './lessonValues';
import type { LessonForm } from './useLessonForm';

interface FreeSlotOffersProps extends LessonForm {
  slots: FreeSlot[];
  /** Given where everyone is free, so that another room would do. */
  rooms?: string[];
}

export function FreeSlotOffers({ values, change, slots, rooms = [] }: FreeSlotOffersProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const weekly = isSeries(values);
  const inOrder = [...slots].sort((a, b) => a.start.localeCompare(b.start));

  function labelOf({ start, room }: FreeSlot) {
    const when = [!weekly && format.dayMonth(start), format.weekdayShort(start), timeOf(start)]
      .filter(Boolean)
      .join(' ');
    return room && room !== values.room ? `${when} · ${room}` : when;
  }

  if (slots.length + rooms.length === 0) {
    return (
      <Text variant="small" tone="secondary">
        {t('lessonEditor.noFreeTimes')}
      </Text>
    );
  }
  return (
    <>
      <Offers label={t('lessonEditor.freeRooms')}>
        {rooms.map((room) => (
          <Chip
            key={room}
            tone="accent"
            icon="checkmark"
            label={room}
            onPress={() => change({ room })}
          />
        ))}
      </Offers>
      <Offers label={t(weekly ? 'lessonEditor.freeEveryWeek' : 'lessonEditor.freeTimes')}>
        {inOrder.map((slot) => (
          <Chip
            key={slot.start}
            tone="accent"
            icon="checkmark"
            label={labelOf(slot)}
            onPress={() => change(slot)}
          />
        ))}
      </Offers>
    </>
  );
}

function Offers({ label, children }: { label: string; children: ReactNode[] }) {
  if (children.length === 0) return null;
  return (
    <Stack gap={space.hair}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Row wrap role="group" aria-label={label} style={styles.chips}>
        {children}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0, columnGap: space.small },
});
