import type { FreeSlot } from '@kursiva/core/contract/freeSlot';
import { timeOf } from '@kursiva/core/rules/dates';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGrid, Stack, Text, useIsNarrow, useIsWide } from '@/components';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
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
  const { today } = useNow();
  const weekly = isSeries(values);
  const inOrder = [...slots].sort((a, b) => a.start.localeCompare(b.start));

  function labelOf({ start, room }: FreeSlot) {
    const day = weekly ? format.weekdayShort(start) : format.shortDay(start, today);
    const when = `${day} ${timeOf(start)}`;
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
      <Offers
        label={t('lessonEditor.freeRooms')}
        offers={rooms.map((room) => ({ key: room, label: room, onPress: () => change({ room }) }))}
      />
      <Offers
        label={t(weekly ? 'lessonEditor.freeEveryWeek' : 'lessonEditor.freeTimes')}
        offers={inOrder.map((slot) => ({
          key: slot.start,
          label: labelOf(slot),
          onPress: () => change(slot),
        }))}
      />
    </>
  );
}

interface OffersProps {
  label: string;
  offers: { key: string; label: string; onPress: () => void }[];
}

/** The number of columns in which labels of up to `labelLength` characters fit on a phone. */
function getColumnCount(labelLength: number): number {
  if (labelLength <= 'Cmt 17:00'.length) return 3;
  return labelLength <= '30 Oca Cmt 17:00'.length ? 2 : 1;
}

function Offers({ label, offers }: OffersProps) {
  const isNarrow = useIsNarrow();
  const isWide = useIsWide();
  if (offers.length === 0) return null;
  const maxLabelLength = Math.max(...offers.map((offer) => offer.label.length));
  return (
    <Stack gap={space.hair}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <ChipGrid
        role="group"
        aria-label={label}
        columnCount={isWide ? 3 : getColumnCount(maxLabelLength)}
      >
        {offers.map(({ key, ...offer }) => (
          <Chip
            key={key}
            dense
            tone="accent"
            icon={isNarrow ? undefined : 'checkmark'}
            {...offer}
          />
        ))}
      </ChipGrid>
    </Stack>
  );
}
