import type { CollectionLine } from '@kursiva/core/contract/charges';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@/components';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { Amount } from './Amount';
import { ChargeStatusTag } from './ChargeStatusTag';
import { isUnpaid, remainingOf } from './lines';
import { useChargeWords } from './useChargeWords';

interface ChargeRowProps {
  line: CollectionLine;
  /** Leads with the student's name, in a list of many students. */
  named?: boolean;
  bare?: boolean;
}

/** A charge, or a month of hourly lessons, with what is left of it. A tap opens it. */
export function ChargeRow({ line, named, bare }: ChargeRowProps) {
  const navigation = useNavigation();
  const { studentName } = useFormat();
  const words = useChargeWords();
  const { id, planId, planLabel, dueDate } = line.charge;
  const title = words.lineTitle(line);
  const standing = words.standing(line);
  // With a plan's label the two no longer fit on one line of a phone.
  const both = planLabel ? `${title}\n${standing}` : dotted(title, standing);

  function open() {
    if (planId && line.chargeIds.length > 1)
      navigation.navigate('LessonCharges', { planId, dueDate });
    else navigation.navigate('ChargeDetail', { chargeId: id });
  }

  return (
    <ListRow
      bare={bare}
      title={named ? studentName(line.charge.studentName) : title}
      subtitle={named ? both : standing}
      trailing={
        <>
          <Amount
            kurus={isUnpaid(line) ? remainingOf(line) : line.amountKurus}
            struck={line.status === 'void'}
          />
          <ChargeStatusTag status={line.status} />
        </>
      }
      onPress={open}
    />
  );
}
