import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import { dateOf } from '@kursiva/core/rules/dates';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components';
import { useEndpointForm, type Draft, type EndpointForm } from '@/components/form';
import { useFormat } from '@/i18n/useFormat';
import type { LessonValues } from './lessonValues';

type Saving = 'createLessons' | 'rescheduleLesson' | 'extendSeries';

export interface LessonForm {
  form: EndpointForm<LessonValues>;
  values: LessonValues;
  change: (changes: Partial<LessonValues>) => void;
}

/** Closes the editor. A calendar that it was opened from turns to the lesson just saved. */
function useReturn() {
  const navigation = useNavigation();
  return (saved: Lesson | undefined) => {
    const tabs = navigation.getState()?.routes.at(-2)?.state;
    const beneath = tabs?.routes[tabs.index ?? 0];
    if (!saved || beneath?.name !== 'Calendar') return navigation.goBack();
    const params = { ...beneath.params, date: dateOf(saved.start), lessonId: saved.id };
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Calendar', params }));
  };
}

export function useLessonForm<Name extends Saving>(
  name: Name,
  initial: LessonValues,
  toInput: (values: LessonValues) => Draft<Name>,
): LessonForm {
  const { t } = useTranslation();
  const format = useFormat();
  const returnWith = useReturn();
  const form = useEndpointForm<Saving, LessonValues>(name, {
    values: initial,
    toInput,
    onSaved({ lessons }) {
      toast(t('lessonEditor.saved', { count: lessons.length }));
      returnWith(lessons[0]);
    },
    // Someone took the slot since the last check, which now runs again and lists the clash.
    onRefused(refusal) {
      const clashes = refusal.code === 'lesson_clash';
      if (clashes) toast(format.refusal(refusal), 'danger');
      return clashes;
    },
  });
  const values = useWatch({ control: form.control, compute: (all) => ({ ...all }) });

  function change(changes: Partial<LessonValues>) {
    for (const [field, value] of Object.entries(changes)) {
      form.setValue(field as keyof LessonValues, value, { shouldDirty: true });
    }
    form.clearErrors();
  }
  return { form, values, change };
}
