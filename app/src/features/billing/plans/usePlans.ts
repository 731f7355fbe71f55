import type { Plan } from '@kursiva/core/contract/plans';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { useFormat } from '@/i18n/useFormat';

export const usePlans = (studentId: string) =>
  usePagedRead('listPlans', { studentId }, { all: true });

export function usePlanWords() {
  const { t } = useTranslation();
  const { money } = useFormat();

  function price({
    type,
    amountKurus,
    packageSize,
    instalments,
  }: Pick<Plan, 'type' | 'amountKurus' | 'packageSize' | 'instalments'>): string {
    const amount = money(amountKurus);
    if (type === 'fixed') return t('plans.price.fixed', { amount, count: instalments });
    const lessons = t('common.lessons', { count: packageSize ?? 0 });
    return t(`plans.price.${type}`, { amount, lessons });
  }

  return {
    /** Piyano */
    name: (plan: Plan) => plan.label ?? plan.groupName ?? t(`plans.names.${plan.type}`),
    /** 8 ders için ₺4.800,00 */
    price,
  };
}
