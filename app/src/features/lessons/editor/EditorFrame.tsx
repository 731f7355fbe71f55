import type { BookingCheck } from '@kursiva/core/contract/lessonRecords';
import type { SlotOffers } from '@kursiva/core/contract/planning';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Read } from '@/api/useRead';
import { Button, Notice, type ScreenProps } from '@/components';
import { FormScreen } from '@/components/form';
import { ClashList } from '@/features/lessons/ClashList';
import { useFormat } from '@/i18n/useFormat';
import { BookingSummary } from './BookingSummary';
import { DateNotes } from './DateNotes';
import { FreeSlotOffers } from './FreeSlotOffers';
import { skipping } from './lessonValues';
import type { LessonForm } from './useLessonForm';

/** The check follows the fields as they change, and its last answer stays until the next. */
export const WHILE_CHOOSING = { debounceMs: 200, keepPrevious: true };

export const hasClashes = ({ data, loading }: Read<BookingCheck>): boolean =>
  !loading && Boolean(data?.clashes.length);

interface EditorFrameProps extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'actions' | 'children'
> {
  editor: LessonForm;
  check: Read<BookingCheck>;
  offers?: SlotOffers;
  /** The lessons exist already, and are being moved. */
  moves?: boolean;
  /** What is still to be chosen before saving. */
  waitsFor?: string;
}

/** What every mode of the editor shares: under its fields, the check's outcome and the ways out. */
export function EditorFrame({
  editor,
  check,
  offers,
  moves,
  waitsFor,
  children,
  ...screen
}: EditorFrameProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const scroller = useRef<ScrollView>(null);
  const { form, values, change } = editor;
  const { clashes = [], dates = [] } = check.data ?? {};
  const clashDates = [...new Set(clashes.map(({ date }) => date))];
  const count = clashDates.length;
  const isBlocked = count > 0;
  const hasOffers = offers !== undefined;

  // On a small phone the clashes would appear out of sight, under the fields.
  useEffect(() => {
    if (isBlocked) scroller.current?.scrollToEnd();
  }, [isBlocked, hasOffers]);

  const nothingLeft =
    check.data && dates.length === 0 ? format.refusal({ code: 'no_lesson_dates' }) : undefined;
  const submit = {
    label: t('lessonEditor.save', { count: Math.max(dates.length, 1) }),
    disabledReason: isBlocked ? t('lessonEditor.blocked') : (nothingLeft ?? waitsFor),
  };

  return (
    <FormScreen form={form} submit={submit} scrollRef={scroller} {...screen}>
      {children}
      {check.refusal && !form.disabledReason && (
        <Notice tone="danger" text={format.refusal(check.refusal)} />
      )}
      <ClashList
        clashes={clashes}
        title={
          dates.length > 1 ? t('lessonEditor.someClash', { count, total: dates.length }) : undefined
        }
      >
        {count < dates.length && (
          <Button
            small
            variant="secondary"
            label={t(moves ? 'lessonEditor.leave' : 'lessonEditor.skip', { count })}
            busy={check.loading}
            onPress={() => change({ skipped: skipping(values, clashDates) })}
          />
        )}
      </ClashList>
      {isBlocked ? (
        offers && (
          <FreeSlotOffers
            {...editor}
            offers={offers}
            onlyRoomClashes={clashes.every(({ kind }) => kind === 'room')}
          />
        )
      ) : (
        <BookingSummary values={values} dates={dates} isChecking={check.loading} />
      )}
      {check.data && <DateNotes {...editor} check={check.data} moves={moves} />}
    </FormScreen>
  );
}
