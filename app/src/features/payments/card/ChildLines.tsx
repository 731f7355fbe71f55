import type { CollectionLine } from '@kursiva/core/contract/charges';
import type { NonEmpty } from '@kursiva/core/rules/groupBy';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, SectionHeader } from '@/components';
import { lineKey } from '@/features/billing/lines';
import { LineCheck } from '../LineCheck';

interface ChildLinesProps {
  lines: NonEmpty<CollectionLine>;
  chosen: CollectionLine[];
  onChoose: (lines: CollectionLine[], isOn: boolean) => void;
}

/** What is owed for one child, to be ticked. */
export function ChildLines({ lines, chosen, onChoose }: ChildLinesProps) {
  const { t } = useTranslation();
  const { studentName } = lines[0].charge;
  const allChosen = lines.every((line) => chosen.includes(line));
  const chooseAll = {
    label: t(allChosen ? 'card.chooseNone' : 'card.chooseAll'),
    onPress: () => onChoose(lines, !allChosen),
  };
  return (
    <>
      <SectionHeader title={studentName} action={lines.length > 1 ? chooseAll : undefined} />
      <Card aria-label={studentName}>
        {lines.map((line, index) => (
          <Fragment key={lineKey(line)}>
            {index > 0 && <Divider />}
            <LineCheck
              line={line}
              value={chosen.includes(line)}
              onChange={(isOn) => onChoose([line], isOn)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
