import type { LessonDetail } from '@kursiva/core/contract/lessonRecords';
import type { LocalDate } from '@kursiva/core/rules/dates';
import { plusWeeks } from '@kursiva/core/rules/recurrence';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { Notice } from '@/components';
import { validInput } from '@/components/form';
import { useFormat } from '@/i18n/useFormat';
import { EditorFrame } from './EditorFrame';
import { skipDatesOf, valuesOf, type LessonValues } from './lessonValues';
import { RepeatShortcuts, RepeatUntilField, USUAL_WEEKS } from './repeatFields';
import { WHILE_CHOOSING } from './useBookingCheck';
import { useLessonForm } from './useLessonForm';

const FIRST_OFFER_WEEKS = 4;

export function ExtensionEditor({
  lesson,
  lastDate,
}: {
  lesson: LessonDetail;
  lastDate: LocalDate;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const toInput = (values: LessonValues) => ({
    id: lesson.id,
    repeatUntil: values.repeatUntil,
    skipDates: skipDatesOf(values),
  });
  const initial = { ...valuesOf(lesson), repeatUntil: plusWeeks(lastDate, FIRST_OFFER_WEEKS) };
  const editor = useLessonForm('extendSeries', initial, toInput);
  const check = useRead(
    'checkExtension',
    validInput('checkExtension', toInput(editor.values)),
    WHILE_CHOOSING,
  );

  return (
    <EditorFrame
      editor={editor}
      check={check}
      title={t('lessonEditor.extendTitle')}
      subtitle={lesson.title}
    >
      <Notice
        tone="neutral"
        icon="repeat"
        text={t('lessonEditor.seriesEnds', { date: format.dateLong(lastDate) })}
      />
      <RepeatUntilField {...editor} first={lastDate} />
      <RepeatShortcuts
        {...editor}
        ends={USUAL_WEEKS.map((weeks) => ({
          label: t('lessonEditor.moreWeeks', { weeks }),
          date: plusWeeks(lastDate, weeks),
        }))}
      />
    </EditorFrame>
  );
}
