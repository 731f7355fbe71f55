import type { PricedLesson } from '@kursiva/core/contract/plans';
import type { NonEmpty } from '@kursiva/core/rules/groupBy';
import { sumKurus } from '@kursiva/core/rules/money';
import { lessonFee } from '@kursiva/core/rules/pricing';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, CheckRow, Field, Notice, Stack, toast } from '@/components';
import { Loaded } from '@/components/data';
import { FormSheet, useEndpointForm } from '@/components/form';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { PlanStateTag } from '../PlanCard';
import { usePlans, usePlanWords } from '../usePlans';
import { LessonChooser } from './LessonChooser';

const WITHOUT_PLAN = ['free', 'unpriced'] as const;

/** A choice is a plan's id, or one of the two ways to do without a plan. */
const pricingOf = (choice: string) => WITHOUT_PLAN.find((way) => way === choice) ?? 'priced';

interface PricingSheetProps {
  /** One student's lessons, all private or all of one group. */
  lessons: NonEmpty<PricedLesson>;
  /** The choice that holds for them now. */
  current: string;
  onClose: () => void;
}

export function PricingSheet({ lessons, current, onClose }: PricingSheetProps) {
  const [{ studentId, studentName, groupId, groupName, start }] = lessons;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { today } = useNow();
  const words = usePlanWords();
  const plans = usePlans(studentId);
  const fitting = (plans.data?.items ?? []).filter(
    (plan) => plan.groupId === groupId && plan.id !== current,
  );
  const [onlyLive, anotherLive] = fitting.filter((plan) => plan.live);
  const counted = (lessonIds: string[]) => ({
    lessons: t('common.lessons', { count: lessonIds.length }),
  });

  const form = useEndpointForm('priceLessons', {
    values: {
      lessonIds: lessons.map((lesson) => lesson.lessonId),
      choice: onlyLive && !anotherLive ? onlyLive.id : '',
    },
    toInput({ lessonIds, choice }) {
      const pricing = pricingOf(choice);
      return { studentId, lessonIds, pricing, planId: pricing === 'priced' ? choice : undefined };
    },
    onSaved(_, saved) {
      toast(t(`plans.pricing.done.${pricingOf(saved.choice)}`, counted(saved.lessonIds)));
      onClose();
    },
  });
  const [lessonIds, choice] = useWatch({ control: form.control, name: ['lessonIds', 'choice'] });
  const hourly = fitting.find((plan) => plan.id === choice && plan.type === 'hourly');
  const chargedKurus = sumKurus(lessons, ({ lessonId, durationMin }) =>
    hourly && lessonIds.includes(lessonId) ? lessonFee(hourly.amountKurus, durationMin) : 0,
  );
  const missing = lessonIds.length === 0 ? 'pickLessons' : !choice && 'pickHow';
  const isUnderPlan = pricingOf(current) === 'priced';

  const option = (value: string) => ({
    radio: true,
    value: choice === value,
    onChange: () => form.setValue('choice', value, { shouldDirty: true }),
  });

  function makePlan() {
    onClose();
    navigation.navigate('PlanEditor', { studentId, groupId: groupId ?? undefined });
  }

  return (
    <FormSheet
      form={form}
      leading={<Avatar name={studentName} />}
      title={studentName}
      subtitle={dotted(
        groupName ?? t('plans.privateLessons'),
        lessons.length === 1 && format.relativeDateTime(start, today),
      )}
      submit={
        missing
          ? { disabledReason: t(`plans.pricing.${missing}`) }
          : { label: t(`plans.pricing.submit.${pricingOf(choice)}`, counted(lessonIds)) }
      }
      onClose={onClose}
    >
      {lessons.length > 1 && (
        <LessonChooser
          lessons={lessons}
          chosenIds={lessonIds}
          onChange={(ids) => form.setValue('lessonIds', ids, { shouldDirty: true })}
        />
      )}
      <Loaded read={plans}>
        {() => (
          <Field label={t('plans.pricing.how')}>
            <Stack gap={0} role="radiogroup" aria-label={t('plans.pricing.how')}>
              {fitting.map((plan) => (
                <CheckRow
                  key={plan.id}
                  {...option(plan.id)}
                  label={words.name(plan)}
                  hint={words.price(plan)}
                  trailing={<PlanStateTag plan={plan} />}
                />
              ))}
              {WITHOUT_PLAN.filter((way) => way !== current).map((way) => (
                <CheckRow
                  key={way}
                  {...option(way)}
                  label={t(`plans.pricing.${way}`)}
                  hint={t(`plans.pricing.${way}Hint`)}
                />
              ))}
            </Stack>
          </Field>
        )}
      </Loaded>
      {plans.data && !onlyLive && !isUnderPlan && (
        <Notice tone="info" text={t('plans.pricing.noPlan')}>
          <Button small variant="secondary" icon="add" label={t('plans.new')} onPress={makePlan} />
        </Notice>
      )}
      {isUnderPlan && <Notice tone="warning" text={t('plans.pricing.leavesPlan')} />}
      {chargedKurus > 0 && (
        <Notice
          tone="accent"
          text={t('plans.pricing.willCharge', { amount: format.money(chargedKurus) })}
        />
      )}
    </FormSheet>
  );
}
