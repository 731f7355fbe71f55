import type { Input } from '@kursiva/core/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Columns, SwitchRow } from '@/components';
import { CardTitle } from '../CardTitle';
import { ExportButton } from './ExportButton';

export function ListExports({ filter }: { filter: Input<'getReport'> }) {
  const { t } = useTranslation();
  const [wholeHistory, setWholeHistory] = useState(false);
  return (
    <Card>
      <CardTitle title={t('reports.lists')} note={t('reports.listsNote')} />
      <SwitchRow
        label={t('reports.wholeHistory')}
        hint={t('reports.wholeHistoryHint')}
        value={wholeHistory}
        onChange={setWholeHistory}
      />
      <Columns least={170}>
        {(['exportCharges', 'exportPayments'] as const).map((endpoint) => (
          <ExportButton
            key={endpoint}
            small
            variant="secondary"
            label={t(`reports.${endpoint}`)}
            endpoint={endpoint}
            filter={wholeHistory ? { branchId: filter.branchId } : filter}
          />
        ))}
      </Columns>
    </Card>
  );
}
