import type { LessonDetail } from '@kursiva/core/contract/lessonRecords';
import { useTranslation } from 'react-i18next';
import { skip, useRead } from '@/api/useRead';
import { FormSegmented, validInput } from '@/components/form';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { EditorFrame } from './EditorFrame';
import { changesTo, skipDatesOf, valuesOf, type LessonValues } from './lessonValues';
import { SlotFields } from './slotFields';
import { hasClashes, WHILE_CHOOSING } from './useBookingCheck';
import { useLessonForm } from './useLessonForm';

export function RescheduleEditor({ lesson }: { lesson: LessonDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toInput = (values: LessonValues) => ({
    id: lesson.id,
    ...changesTo(lesson, values),
    scope: values.scope,
    skipDates: skipDatesOf(values),
  });
  const editor = useLessonForm('rescheduleLesson', valuesOf(lesson), toInput);
  const isChanged = Object.keys(changesTo(lesson, editor.values)).length > 0;
  const input = isChanged ? validInput('checkReschedule', toInput(editor.values)) : skip;
  const check = useRead('checkReschedule', input, WHILE_CHOOSING);
  const offers = useRead('findRescheduleSlots', hasClashes(check) ? input : skip).data;

  return (
    <EditorFrame
      moves
      editor={editor}
      check={check}
      offers={offers}
      title={t('lessonEditor.rescheduleTitle')}
      subtitle={dotted(lesson.title, format.dateTime(lesson.start))}
      waitsFor={isChanged ? undefined : t('lessonEditor.unchanged')}
    >
      {lesson.seriesId && (
        <FormSegmented
          form={editor.form}
          name="scope"
          label={t('lessonEditor.scope')}
          options={[
            { value: 'one', label: t('lessonEditor.thisLesson') },
            { value: 'following', label: t('lessonEditor.thisAndFollowing') },
          ]}
        />
      )}
      <SlotFields {...editor} />
    </EditorFrame>
  );
}
