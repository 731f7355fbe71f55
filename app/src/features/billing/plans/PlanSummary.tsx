import type { Plan } from '@kursiva/core/contract/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisabledReason } from '@/api/useWrite';
import { Button, Card, Columns, Divider, KeyValue, SummaryCard } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { EndPlanButton, RenewalSwitch, ResumePlanButton } from './PlanActions';
import { PackageUse, PlanStateTag } from './PlanCard';
import { PlanChangeSheet, takesNewPrice } from './PlanChangeSheet';
import { usePlanWords } from './usePlans';

/** What a plan has brought in, its terms, and what staff can do to it. */
export function PlanSummary({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { money, dateLong } = useFormat();
  const words = usePlanWords();
  const disabledReason = useDisabledReason('updatePlan');
  const [isChanging, setChanging] = useState(false);
  const { chargedKurus, paidKurus, firstMonthKurus, endedOn } = plan;

  return (
    <>
      <SummaryCard
        label={t('plans.detail.paid')}
        value={money(paidKurus)}
        badge={<PlanStateTag plan={plan} />}
        progress={chargedKurus > 0 ? paidKurus / chargedKurus : 0}
        note={t('plans.detail.charged', { amount: money(chargedKurus) })}
        noteRight={t('charges.left', { amount: money(chargedKurus - paidKurus) })}
      />
      {plan.packageUse && (
        <Card>
          <PackageUse plan={plan} />
          <RenewalSwitch plan={plan} />
        </Card>
      )}
      <Card>
        <KeyValue label={t('plans.detail.price')} value={words.price(plan)} />
        {firstMonthKurus !== null && (
          <KeyValue label={t('plans.detail.firstMonth')} value={money(firstMonthKurus)} />
        )}
        <KeyValue label={t('plans.covers')} value={plan.groupName ?? t('plans.privateLessons')} />
        {plan.type !== 'hourly' && (
          <KeyValue label={t('plans.firstDue')} value={dateLong(plan.firstDue)} />
        )}
        {endedOn && <KeyValue label={t('plans.detail.endedOn')} value={dateLong(endedOn)} />}
        <Divider />
        <Columns least={140}>
          <Button
            small
            variant="secondary"
            icon="create-outline"
            label={t(takesNewPrice(plan) ? 'plans.change.price' : 'plans.change.label')}
            disabledReason={disabledReason}
            onPress={() => setChanging(true)}
          />
          {endedOn ? <ResumePlanButton plan={plan} /> : <EndPlanButton plan={plan} />}
        </Columns>
      </Card>
      {isChanging && <PlanChangeSheet plan={plan} onClose={() => setChanging(false)} />}
    </>
  );
}
