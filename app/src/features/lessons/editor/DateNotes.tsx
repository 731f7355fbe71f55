import type { BookingCheck } from '@kursiva/core/contract/lessonRecords';
import { at, minutesOf, timeOf, type LocalDate } from '@kursiva/core/rules/dates';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { useBranches } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { BLANK, skipDatesOf } from './lessonValues';
import type { LessonForm } from './useLessonForm';

interface DateNotesProps extends LessonForm {
  check: BookingCheck;
  /** Stored lessons stay where they are when their date is skipped. */
  moves?: boolean;
}

/** What is worth knowing before saving, though none of it forbids the save. */
export function DateNotes({ values, change, check, moves }: DateNotesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { now, today } = useNow();
  const branch = useBranches()?.find(({ id }) => id === values.branchId);
  const skipDates = skipDatesOf(values);
  const written = (date: LocalDate) => format.shortDate(date, today);

  const [firstDate] = check.dates;
  const time = timeOf(values.start);
  const isOutsideHours =
    branch &&
    (time < branch.opensAt || minutesOf(time) + values.durationMin > minutesOf(branch.closesAt));
  const skipsClosedDays = check.closedDays.some(({ skipped }) => skipped);

  return (
    <>
      {skipDates.length > 0 && (
        <Notice
          icon="play-skip-forward"
          title={t(moves ? 'lessonEditor.left' : 'lessonEditor.skipped', {
            count: skipDates.length,
          })}
          text={skipDates.map(written).join(', ')}
        >
          <Button
            small
            variant="secondary"
            label={t('lessonEditor.undoSkip')}
            onPress={() => change({ skipped: BLANK.skipped })}
          />
        </Notice>
      )}
      {check.closedDays.length > 0 && (
        <Notice
          tone={skipsClosedDays ? 'info' : 'warning'}
          icon="lock-closed"
          title={
            skipsClosedDays
              ? t('lessonEditor.closedSkipped', { count: check.closedDays.length })
              : t('lessonEditor.onClosedDay')
          }
          text={check.closedDays.map(({ date, name }) => `${written(date)} · ${name}`).join('\n')}
        />
      )}
      {firstDate && at(firstDate, time) < now && (
        <Notice tone="warning" text={t('lessonEditor.inThePast')} />
      )}
      {isOutsideHours && (
        <Notice
          tone="warning"
          text={t('lessonEditor.outsideHours', {
            opensAt: branch.opensAt,
            closesAt: branch.closesAt,
          })}
        />
      )}
    </>
  );
}
