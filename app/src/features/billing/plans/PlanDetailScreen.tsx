import type { Charge } from '@kursiva/core/contract/charges';
import type { Plan, PricedLesson } from '@kursiva/core/contract/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { skip, useRead } from '@/api/useRead';
import { EmptyState, ListRow, Screen, Segmented, TimeBox } from '@/components';
import { LoadedScreen, PagedList } from '@/components/data';
import { ChargeRow } from '@/features/billing/ChargeRow';
import { lineOf } from '@/features/billing/lines';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/store/clock';
import { RemovePlanButton } from './PlanActions';
import { PlanSummary } from './PlanSummary';
import { PricingSheet } from './pricing/PricingSheet';
import { usePlans, usePlanWords } from './usePlans';

const LISTS = ['charges', 'lessons'] as const;

function PlanDetail({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const words = usePlanWords();
  const [list, setList] = useState<(typeof LISTS)[number]>('charges');
  const [repricing, setRepricing] = useState<PricedLesson>();

  const planId = plan.id;
  const student = useRead('getStudent', { id: plan.studentId });
  const order = plan.type === 'fixed' ? 'oldest' : 'newest';
  const charges = usePagedRead('listCharges', { planId, order });
  const lessons = usePagedRead(
    'listLessonPricing',
    list === 'lessons' ? { planId, pricing: 'priced' } : skip,
  );
  const typeName = t(`plans.names.${plan.type}`);

  const lessonRow = (lesson: PricedLesson) => (
    <ListRow
      leading={<TimeBox time={format.time(lesson.start)} />}
      title={format.relativeDay(lesson.start, today)}
      subtitle={dotted(lesson.teacherName, format.duration(lesson.durationMin))}
      onPress={() => setRepricing(lesson)}
    />
  );

  return (
    <Screen
      back
      flush
      scroll={false}
      title={words.name(plan)}
      subtitle={dotted(student.data?.name, words.name(plan) !== typeName && typeName)}
      actions={<RemovePlanButton plan={plan} />}
    >
      <PagedList<Charge | PricedLesson>
        read={list === 'charges' ? charges : lessons}
        keyOf={(item) => ('lessonId' in item ? item.lessonId : item.id)}
        renderItem={(item) =>
          'lessonId' in item ? (
            lessonRow(item)
          ) : (
            <ChargeRow line={lineOf({ ...item, planLabel: null })} />
          )
        }
        header={
          <>
            <PlanSummary plan={plan} />
            <Segmented
              label={t('plans.detail.lists')}
              options={LISTS.map((value) => ({ value, label: t(`plans.detail.${value}`) }))}
              value={list}
              onChange={setList}
            />
          </>
        }
        empty={
          list === 'charges'
            ? { icon: 'receipt-outline', text: t('plans.detail.noCharges') }
            : { icon: 'calendar-outline', text: t('plans.detail.noLessons') }
        }
      />
      {repricing && (
        <PricingSheet
          lessons={[repricing]}
          current={planId}
          onClose={() => setRepricing(undefined)}
        />
      )}
    </Screen>
  );
}

export function PlanDetailScreen({ route }: ScreenProps<'PlanDetail'>) {
  const { studentId, planId } = route.params;
  const { t } = useTranslation();
  const plans = usePlans(studentId);
  const plan = plans.data?.items.find(({ id }) => id === planId);

  if (plan) return <PlanDetail plan={plan} />;
  return (
    <LoadedScreen read={plans} title={t('plans.one')}>
      {() => (
        <Screen back title={t('plans.one')}>
          <EmptyState icon="pricetags-outline" text={t('plans.detail.gone')} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
