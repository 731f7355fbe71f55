import type { Plan } from '@kursiva/core/contract/plans';
import type { Student } from '@kursiva/core/contract/students';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisabledReason } from '@/api/useWrite';
import { Button, EmptyState, SectionHeader } from '@/components';
import { PlanCard } from './PlanCard';

/** Running plans first. Ended ones wait behind a button while any other is running. */
export function PlanList({ student, plans }: { student: Student; plans: Plan[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabledReason = useDisabledReason('createPlan');
  const [wantsEnded, setWantsEnded] = useState(false);
  const running = plans.filter((plan) => !plan.endedOn);
  const ended = plans.filter((plan) => plan.endedOn);
  const showsEnded = wantsEnded || running.length === 0;
  const addPlan = {
    label: t('plans.new'),
    icon: 'add',
    onPress: () => navigation.navigate('PlanEditor', { studentId: student.id }),
  } as const;

  if (plans.length === 0) {
    return (
      <EmptyState
        icon="pricetags-outline"
        text={t('plans.tab.noPlan')}
        detail={student.active ? t('plans.tab.noPlanDetail') : undefined}
        action={student.active && { ...addPlan, disabledReason }}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('plans.tab.plans')}
        action={student.active ? { ...addPlan, disabled: Boolean(disabledReason) } : undefined}
      />
      {[...running, ...(showsEnded ? ended : [])].map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
      {ended.length > 0 && !showsEnded && (
        <Button
          small
          variant="secondary"
          label={t('plans.tab.showEnded', { number: ended.length })}
          onPress={() => setWantsEnded(true)}
        />
      )}
    </>
  );
}
