import { LARGEST_PACKAGE, MOST_INSTALMENTS, PLAN_TYPES } from '@kursiva/core/rules/pricing';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { useRead } from '@/api/useRead';
import { Columns, Notice, Text, toast } from '@/components';
import {
  FormAmount,
  FormDate,
  FormScreen,
  FormSegmented,
  FormSelect,
  FormStepper,
  FormText,
  useEndpointForm,
} from '@/components/form';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/store/clock';
import { usePlans, usePlanWords } from '../usePlans';
import { blankPlan, OTHER_PLAN_CHOICES, otherPlanAmong, planDraft } from './planDraft';
import { PlanPreview } from './PlanPreview';

export function PlanEditorScreen({ route, navigation }: ScreenProps<'PlanEditor'>) {
  const { studentId, groupId } = route.params;
  const { t } = useTranslation();
  const { today } = useNow();
  const words = usePlanWords();
  const student = useRead('getStudent', { id: studentId });
  const groups = usePagedRead('listGroups', { studentId }, { all: true });
  const plans = usePlans(studentId).data?.items ?? [];

  const form = useEndpointForm('createPlan', {
    values: blankPlan(studentId, groupId, today),
    toInput: (typed) => planDraft(typed, plans),
    onSaved() {
      toast(t('plans.editor.saved'));
      navigation.goBack();
    },
  });
  const values = useWatch({ control: form.control });
  const type = useWatch({ control: form.control, name: 'type' });
  const otherPlan = otherPlanAmong(plans, values);
  const isMonthly = type === 'monthly';
  const groupOptions = (groups.data?.items ?? []).map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  return (
    <FormScreen
      form={form}
      title={t('plans.editor.title')}
      subtitle={student.data?.name}
      submit={{ label: t('plans.editor.save') }}
    >
      <FormSegmented
        form={form}
        name="type"
        label={t('plans.editor.type')}
        options={PLAN_TYPES.map((value) => ({ value, label: t(`plans.types.${value}`) }))}
      />
      <Text variant="small" tone="secondary">
        {t(`plans.editor.how.${type}`)}
      </Text>

      {(isMonthly || groupOptions.length > 0 || Boolean(values.groupId)) && (
        <FormSelect
          form={form}
          name="groupId"
          label={t('plans.covers')}
          placeholder={t('plans.editor.chooseGroup')}
          options={
            isMonthly
              ? groupOptions
              : [{ value: '', label: t('plans.privateLessons') }, ...groupOptions]
          }
          loading={groups.loading}
          emptyText={t('plans.editor.noGroup')}
          hint={groups.data?.items.length === 0 ? t('plans.editor.noGroup') : undefined}
        />
      )}
      {otherPlan?.groupId && (
        <Notice tone="info" text={t('plans.editor.replaces', { price: words.price(otherPlan) })} />
      )}
      {otherPlan?.groupId === null && (
        <FormSelect
          form={form}
          name="otherPlan"
          label={t('plans.editor.otherPlan', { plan: words.name(otherPlan) })}
          options={OTHER_PLAN_CHOICES.map((value) => ({
            value,
            label: t(`plans.editor.fate.${value}`),
            detail: t(`plans.editor.fateDetail.${value}`),
          }))}
        />
      )}

      <Columns>
        <FormAmount form={form} name="amountKurus" label={t(`plans.amount.${type}`)} />
        {type === 'package' && (
          <FormStepper
            form={form}
            name="packageSize"
            label={t('plans.editor.packageSize')}
            min={1}
            max={LARGEST_PACKAGE}
          />
        )}
        {type === 'fixed' && (
          <FormStepper
            form={form}
            name="instalments"
            label={t('plans.editor.instalments')}
            min={1}
            max={MOST_INSTALMENTS}
          />
        )}
        {isMonthly && (
          <FormAmount
            form={form}
            name="firstMonthKurus"
            label={t('plans.editor.firstMonth')}
            hint={t('plans.editor.firstMonthHint')}
          />
        )}
      </Columns>
      <Columns>
        {type !== 'hourly' && <FormDate form={form} name="firstDue" label={t('plans.firstDue')} />}
        <FormText
          form={form}
          name="label"
          label={t('plans.label')}
          placeholder={t('plans.labelExample')}
        />
      </Columns>

      <PlanPreview draft={planDraft(values, plans)} />
    </FormScreen>
  );
}
