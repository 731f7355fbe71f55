import type { CollectionLine } from '@kursiva/core/contract/charges';
import { CheckRow } from '@/components';
import { Amount } from '@/features/billing/Amount';
import { remainingOf } from '@/features/billing/lines';
import { useChargeWords } from '@/features/billing/useChargeWords';

interface LineCheckProps {
  line: CollectionLine;
  value: boolean;
  onChange: (isOn: boolean) => void;
}

/** An unpaid line that money may be put toward. */
export function LineCheck({ line, ...check }: LineCheckProps) {
  const words = useChargeWords();
  return (
    <CheckRow
      {...check}
      label={words.lineTitle(line)}
      hint={words.standing(line)}
      trailing={<Amount kurus={remainingOf(line)} />}
    />
  );
}
