import type { CollectionLine } from '@kursiva/core/contract/charges';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@/components';
import { Amount } from './Amount';
import { ChargeStatusTag } from './ChargeStatusTag';
import { isUnpaid, remainingOf } from './lines';
import { dotted, useChargeWords } from './useChargeWords';

interface ChargeRowProps {
  line: CollectionLine;
  /** Leads with the student's name, in a list of many students. */
  named?: boolean;
  bare?: boolean;
}

/** A charge, or a month of hourly lessons, with what is left of it. A tap opens it. */
export function ChargeRow({ line, named, bare }: ChargeRowProps) {
  const navigation = useNavigation();
  const words = useChargeWords();
  const { id, planId, dueDate, studentName } = line.charge;

  function open() {
    if (planId && line.chargeIds.length > 1)
      navigation.navigate('LessonCharges', { planId, dueDate });
    else navigation.navigate('ChargeDetail', { chargeId: id });
  }

  return (
    <ListRow
      bare={bare}
      title={named ? words.student(studentName) : words.lineTitle(line)}
      subtitle={dotted(named && words.lineTitle(line), words.standing(line))}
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
