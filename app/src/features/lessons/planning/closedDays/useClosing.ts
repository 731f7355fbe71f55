import type { ClosedPeriod } from '@kursiva/core/rules/closedDays';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { toast } from '@/components';
import { useEndpointForm, validInput } from '@/components/form';

/** The preview of closing some days, and the form that confirms just what the preview shows. */
export function useClosing(branchId: string | null, days: (ClosedPeriod & { name: string })[]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preview = useRead(
    'previewClosedDays',
    validInput('previewClosedDays', { branchId, days }),
    {
      debounceMs: 200,
      keepPrevious: true,
    },
  );
  const lessonIds = preview.data?.lessons.map(({ id }) => id) ?? [];

  const form = useEndpointForm('createClosedDays', {
    values: { days: days.map(({ name }) => ({ name })) },
    toInput: (named) => ({
      branchId,
      lessonIds,
      days: days.map((period, position) => ({ ...period, ...named.days[position] })),
    }),
    onRefused() {
      preview.refresh();
      return false;
    },
    onSaved() {
      toast(t('planning.closed.done'));
      navigation.goBack();
    },
  });

  const count = lessonIds.length;
  const submit = {
    label: count > 0 ? t('planning.closed.confirm', { count }) : t('planning.closed.add'),
    disabled: !preview.data || preview.loading || preview.refreshing,
  };
  return { preview, form, submit };
}
