import type { Plan } from '@kursiva/core/contract/plans';
import { formatLira } from '@kursiva/core/rules/money';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components';
import { FormAmount, FormSheet, FormText, useEndpointForm } from '@/components/form';
import { dotted } from '@/i18n/dotted';
import { usePlanWords } from './usePlans';

/** A fixed fee has issued all its charges, and an ended plan issues no more. */
export const takesNewPrice = (plan: Plan): boolean => plan.type !== 'fixed' && !plan.endedOn;

export function PlanChangeSheet({ plan, onClose }: { plan: Plan; onClose: () => void }) {
  const { t } = useTranslation();
  const words = usePlanWords();
  const form = useEndpointForm('updatePlan', {
    values: { id: plan.id, amountKurus: formatLira(plan.amountKurus), label: plan.label ?? '' },
    onSaved() {
      toast(t('plans.editor.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(takesNewPrice(plan) ? 'plans.change.price' : 'plans.change.label')}
      subtitle={dotted(words.name(plan), words.price(plan))}
      onClose={onClose}
    >
      {takesNewPrice(plan) && (
        <FormAmount
          large
          form={form}
          name="amountKurus"
          label={t(`plans.amount.${plan.type}`)}
          hint={t('plans.change.priceHint')}
        />
      )}
      <FormText form={form} name="label" label={t('plans.label')} hint={t('plans.labelHint')} />
    </FormSheet>
  );
}
