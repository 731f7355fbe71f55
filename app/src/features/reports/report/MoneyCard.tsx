import type { Report } from '@kursiva/core/contract/reports';
import type { LocalMonth } from '@kursiva/core/rules/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Row, Stack, Text } from '@/components';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import { Disclosure } from '../Disclosure';
import { CardTitle } from '../CardTitle';
import { BAR_COLORS, MonthBars } from './MonthBars';
import { MonthTable } from './MonthTable';

export function MoneyCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState<LocalMonth>();
  const [showsTable, setShowsTable] = useState(false);
  const { months } = report;
  const month = months.find((figures) => figures.month === chosen);

  if (months.every(({ dueKurus, collectedKurus }) => dueKurus === 0 && collectedKurus === 0)) {
    return (
      <Card>
        <CardTitle title={t('reports.money')} note={t('reports.noMoney')} />
      </Card>
    );
  }

  return (
    <Card>
      <CardTitle
        title={t('reports.money')}
        note={month ? format.month(month.month) : t('reports.wholePeriod')}
      />
      <View style={styles.totals}>
        {(['collected', 'due'] as const).map((series) => (
          <Stack key={series} accessible gap={0}>
            <Row gap={6}>
              <View style={[styles.swatch, { backgroundColor: BAR_COLORS[series] }]} />
              <Text variant="small" tone="secondary">
                {t(`reports.${series}`)}
              </Text>
            </Row>
            <Text variant="strong" tabular>
              {format.money((month ?? report)[`${series}Kurus`])}
            </Text>
          </Stack>
        ))}
      </View>
      <MonthBars months={months} chosen={month?.month} onChoose={setChosen} />
      <Divider />
      <Disclosure label={t('reports.monthByMonth')} open={showsTable} onChange={setShowsTable} />
      {showsTable && <MonthTable months={months} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter, rowGap: space.tight },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
