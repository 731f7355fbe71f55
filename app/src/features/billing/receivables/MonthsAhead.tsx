import type { LocalMonth } from '@kursiva/core/rules/dates';
import { sumKurus } from '@kursiva/core/rules/money';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, ProgressBar, SummaryCard } from '@/components';
import { colors } from '@/constants/theme';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { Amount } from '../Amount';
import { outstandingOf, paidOf, type ReceivableMonth } from './receivable';

interface MonthsAheadProps {
  months: ReceivableMonth[];
  onOpen: (month: LocalMonth) => void;
}

/** What is still to come in, month by month, with bars to compare them by. */
export function MonthsAhead({ months, onOpen }: MonthsAheadProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const most = Math.max(1, ...months.map(outstandingOf));
  return (
    <>
      <SummaryCard
        label={t('charges.receivables.yearAhead')}
        value={format.money(sumKurus(months, outstandingOf))}
        note={t('charges.receivables.notCounted')}
      />
      {months.map((due) => (
        <Card key={due.month} onPress={() => onOpen(due.month)}>
          <ListRow
            bare
            title={format.month(due.month)}
            subtitle={dotted(
              paidOf(due) > 0 && t('charges.partPaid', { amount: format.money(paidOf(due)) }),
              due.comingKurus > 0 &&
                t('charges.receivables.withComing', { amount: format.money(due.comingKurus) }),
            )}
            trailing={<Amount kurus={outstandingOf(due)} />}
          />
          {outstandingOf(due) > 0 && (
            <ProgressBar value={outstandingOf(due) / most} color={colors.ink} />
          )}
        </Card>
      ))}
    </>
  );
}
