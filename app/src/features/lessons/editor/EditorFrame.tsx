import type { BookingCheck } from '@kursiva/core/contract/lessonRecords';
import type { SlotOffers } from '@kursiva/core/contract/planning';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Read } from '@/api/useRead';
import { Notice, useIsNarrow, type ScreenProps } from '@/components';
import { FormScreen } from '@/components/form';
import { useFormat } from '@/i18n/useFormat';
import { BookingSummary } from './BookingSummary';
import { ClashOutcome } from './ClashOutcome';
import { DateNotes } from './DateNotes';
import { FreeSlotOffers } from './FreeSlotOffers';
import type { LessonForm } from './useLessonForm';

const KEPT_ABOVE_CLASHES = 120;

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
  actions,
  children,
  ...screen
}: EditorFrameProps) {
  const { t } = useTranslation();
  const format = useFormat();
  // On a small phone the branch select would wrap the title, so it goes below as a filter.
  const headerControls = useIsNarrow() ? { filter: actions } : { actions };
  const scroller = useRef<ScrollView>(null);
  const { form, values } = editor;
  const { clashes = [], dates = [] } = check.data ?? {};
  const isBlocked = clashes.length > 0;
  const otherSlots = offers?.slots.filter(({ start }) => start !== values.start) ?? [];
  const { errors } = useFormState({ control: form.control });
  // A refused save shows its own message, and the check that follows returns the same refusal.
  const isRefusalShown = Object.values(errors).some(({ type }) => type === check.refusal?.code);

  const nothingLeft =
    check.data && dates.length === 0 ? format.refusal({ code: 'no_lesson_dates' }) : undefined;
  const submit = {
    label: t('lessonEditor.save', { count: Math.max(dates.length, 1) }),
    disabledReason: isBlocked ? t('lessonEditor.blocked') : (nothingLeft ?? waitsFor),
  };

  return (
    <FormScreen form={form} submit={submit} scrollRef={scroller} {...headerControls} {...screen}>
      {children}
      {check.refusal && !isRefusalShown && !form.disabledReason && (
        <Notice tone="danger" text={format.refusal(check.refusal)} />
      )}
      {check.data && isBlocked ? (
        <ClashOutcome
          editor={editor}
          check={check.data}
          isChecking={check.loading}
          offers={offers}
          moves={moves}
          // On a small phone the clashes would stay out of sight, under the fields.
          onAppear={(top) => scroller.current?.scrollTo({ y: top - KEPT_ABOVE_CLASHES })}
        />
      ) : (
        <>
          <BookingSummary values={values} dates={dates} isChecking={check.loading} />
          {otherSlots.length > 0 && <FreeSlotOffers {...editor} slots={otherSlots} />}
        </>
      )}
      {check.data && <DateNotes {...editor} check={check.data} moves={moves} />}
    </FormScreen>
  );
}
