import type { PricedLesson } from '@kursiva/core/contract/plans';
import { groupBy, type NonEmpty } from '@kursiva/core/rules/groupBy';
import { LIMITS } from '@kursiva/core/rules/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { Avatar, ListRow, Screen, Segmented, Tag } from '@/components';
import { PagedList } from '@/components/data';
import { BranchFilter } from '@/features/institution/BranchFilter';
import { useBranchId } from '@/features/institution/useBranches';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/store/clock';
import { PricingSheet } from './PricingSheet';

const LISTS = ['unpriced', 'free'] as const;

/** One plan can take a student's private lessons together, or those of one group. */
const batchKey = ({ studentId, groupId }: PricedLesson) => `${studentId} ${groupId}`;

export function NotPricedScreen({ route, navigation }: ScreenProps<'NotPriced'>) {
  const studentId = route.params?.studentId;
  const pricing = route.params?.pricing === 'free' ? 'free' : 'unpriced';
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const branchId = useBranchId();
  const read = usePagedRead('listLessonPricing', {
    pricing,
    ...(studentId ? { studentId } : { branchId }),
  });
  const batches = read.data && {
    ...read.data,
    items: [...groupBy(read.data.items, batchKey).values()],
  };
  const [opened, setOpened] = useState<NonEmpty<PricedLesson>>();

  function batchRow([latest, ...earlier]: NonEmpty<PricedLesson>) {
    const earliest = earlier.at(-1);
    return (
      <ListRow
        leading={<Avatar name={latest.studentName} />}
        title={latest.studentName}
        subtitle={dotted(
          latest.groupName ?? latest.teacherName,
          earliest
            ? `${format.shortDate(earliest.start, today)} – ${format.shortDate(latest.start, today)}`
            : format.relativeDateTime(latest.start, today),
        )}
        trailing={
          <Tag
            tone={pricing === 'free' ? 'neutral' : 'warning'}
            label={t('common.lessons', { count: earlier.length + 1 })}
          />
        }
        onPress={() => setOpened([latest, ...earlier.slice(0, LIMITS.largestPage - 1)])}
      />
    );
  }

  return (
    <Screen
      back
      flush
      scroll={false}
      title={t('plans.pricing.unpriced')}
      subtitle={t('plans.pricing.subtitle')}
      filter={!studentId && <BranchFilter />}
    >
      <PagedList
        read={{ ...read, data: batches }}
        keyOf={([latest]) => batchKey(latest)}
        renderItem={batchRow}
        header={
          <Segmented<(typeof LISTS)[number]>
            label={t('plans.detail.lessons')}
            options={LISTS.map((value) => ({ value, label: t(`plans.pricing.${value}`) }))}
            value={pricing}
            onChange={(chosen) => navigation.setParams({ pricing: chosen })}
          />
        }
        empty={{ icon: 'checkmark-done-outline', text: t(`plans.pricing.empty.${pricing}`) }}
      />
      {opened && (
        <PricingSheet lessons={opened} current={pricing} onClose={() => setOpened(undefined)} />
      )}
    </Screen>
  );
}
