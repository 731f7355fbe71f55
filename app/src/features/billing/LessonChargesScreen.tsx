import type { CollectionLine } from '@kursiva/core/contract/charges';
import { monthOf } from '@kursiva/core/rules/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { Screen } from '@/components';
import { PagedList } from '@/components/data';
import { CollectSheet } from '@/features/payments/CollectSheet';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useMembership } from '@/store/session';
import { ChargeRow } from './ChargeRow';
import { isUnpaid, joinedLine, lineOf } from './lines';
import { OwedCard } from './OwedCard';
import { SettleButton } from './SettleButton';
import { useChargeWords } from './useChargeWords';

/** A month of hourly lessons, opened: each lesson's own charge. */
export function LessonChargesScreen({ route }: ScreenProps<'LessonCharges'>) {
  const { t } = useTranslation();
  const { studentName } = useFormat();
  const words = useChargeWords();
  const { role } = useMembership();
  const { planId, dueDate } = route.params;
  const read = usePagedRead(
    'listCharges',
    { planId, dueFrom: dueDate, dueTo: dueDate },
    { all: true },
  );
  const [collecting, setCollecting] = useState<CollectionLine>();

  const charges = read.data?.items ?? [];
  const [first] = charges;
  const month = joinedLine(charges);
  const unpaid = joinedLine(charges.filter(isUnpaid));

  return (
    <Screen
      back
      flush
      scroll={false}
      title={
        first
          ? t('charges.lessons.title', { month: words.monthName(monthOf(first.dueDate)) })
          : t(`charges.${words.reader}.charge`)
      }
      subtitle={first && dotted(studentName(first.studentName), first.planLabel)}
      footer={
        unpaid && role !== 'student' && <SettleButton line={unpaid} onCollect={setCollecting} />
      }
    >
      <PagedList
        read={read}
        header={month && <OwedCard owed={month} />}
        keyOf={(charge) => charge.id}
        renderItem={(charge) => <ChargeRow line={lineOf({ ...charge, planLabel: null })} />}
        empty={{ icon: 'cash-outline', text: t('charges.lessons.empty') }}
      />
      {collecting && <CollectSheet lines={[collecting]} onClose={() => setCollecting(undefined)} />}
    </Screen>
  );
}
