import type { MonthFigures } from '@kursiva/core/contract/reports';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '@/components';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import { useMonthSpoken } from './useMonthSpoken';

export function MonthTable({ months }: { months: MonthFigures[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const spoken = useMonthSpoken();
  const heading = { role: 'columnheader', variant: 'caption', tone: 'secondary' } as const;
  const amount = { role: 'cell', tabular: true, grow: true, align: 'right' } as const;
  return (
    <Stack role="table" aria-label={t('reports.monthByMonth')} gap={10}>
      <Row role="row" gap={space.tight}>
        <Text {...heading} style={styles.month}>
          {t('reports.month')}
        </Text>
        <Text {...heading} grow align="right">
          {t('reports.due')}
        </Text>
        <Text {...heading} grow align="right">
          {t('reports.collected')}
        </Text>
      </Row>
      {months.map((figures) => (
        <Row
          key={figures.month}
          role="row"
          accessible
          aria-label={spoken(figures)}
          gap={space.tight}
        >
          <Text role="rowheader" variant="small" style={styles.month}>
            {`${format.monthShort(figures.month)} ’${figures.month.slice(2, 4)}`}
          </Text>
          <Text {...amount} variant="small" tone="secondary">
            {format.money(figures.dueKurus)}
          </Text>
          <Text {...amount} variant="label">
            {format.money(figures.collectedKurus)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  month: { width: '21%' },
});
