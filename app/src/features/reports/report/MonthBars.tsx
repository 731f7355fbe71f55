import type { MonthFigures } from '@kursiva/core/contract/reports';
import type { LocalMonth } from '@kursiva/core/rules/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text, Touchable } from '@/components';
import { colors, radius, sizes, space, typography } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import { axisTopKurus, inLargeUnits, LABEL_WIDTH, monthsToName } from './axis';
import { useMonthSpoken } from './useMonthSpoken';

export const BAR_COLORS = { collected: colors.ink, due: colors.muted };

const PLOT_HEIGHT = 144;
const LEAST_BAR_HEIGHT = 3;
const WIDEST_BAR = 24;

interface MonthBarsProps {
  months: MonthFigures[];
  chosen: LocalMonth | undefined;
  onChoose: (month: LocalMonth | undefined) => void;
}

/** The whole period always fits. Where months get too narrow to name each, they cannot be tapped. */
export function MonthBars({ months, chosen, onChoose }: MonthBarsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const spoken = useMonthSpoken();
  const [plotWidth, setPlotWidth] = useState(0);
  const monthWidth = plotWidth / months.length;
  const named = monthsToName(
    months.map(({ month }) => month),
    monthWidth,
  );
  const namesYears = months.length > 6;
  const top = axisTopKurus(
    Math.max(...months.flatMap((month) => [month.dueKurus, month.collectedKurus])),
  );
  const ticks = [top, top / 2, 0];

  function tickLabel(kurus: number) {
    const { value, unit } = inLargeUnits(kurus);
    const written = String(value).replace('.', t('reports.decimalMark'));
    return unit ? t(`reports.${unit}`, { value: written }) : written;
  }

  const bar = (kurus: number, backgroundColor: string) => ({
    backgroundColor,
    width: Math.min(monthWidth * 0.36, WIDEST_BAR),
    height: kurus > 0 ? Math.max(LEAST_BAR_HEIGHT, (kurus / top) * PLOT_HEIGHT) : 0,
  });

  const column = ({ month, dueKurus, collectedKurus }: MonthFigures) => (
    <>
      <Row align="flex-end" gap={Math.min(Math.floor(monthWidth / 14), 3)} style={styles.pair}>
        <View style={[styles.bar, bar(dueKurus, BAR_COLORS.due)]} />
        <View style={[styles.bar, bar(collectedKurus, BAR_COLORS.collected)]} />
      </Row>
      {named.includes(month) && (
        <View style={styles.name}>
          <Text variant="label" allowFontScaling={false}>
            {format.monthShort(month)}
          </Text>
          {namesYears && (month === named[0] || month.endsWith('-01')) && (
            <Text variant="caption" tone="secondary" allowFontScaling={false}>
              {month.slice(0, 4)}
            </Text>
          )}
        </View>
      )}
    </>
  );

  return (
    <Row align="flex-start" gap={space.tight}>
      <View aria-hidden style={styles.axis}>
        {ticks.map((kurus) => (
          <Text key={kurus} variant="caption" tone="secondary" allowFontScaling={false}>
            {tickLabel(kurus)}
          </Text>
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
      >
        <View style={styles.rules}>
          {ticks.map((kurus) => (
            <View key={kurus} style={styles.rule} />
          ))}
        </View>
        {months.map((figures) => {
          const isChosen = figures.month === chosen;
          const shared = {
            'aria-label': spoken(figures),
            style: [styles.month, isChosen && styles.chosen],
            children: column(figures),
          };
          return monthWidth < LABEL_WIDTH ? (
            <View key={figures.month} accessible role="img" {...shared} />
          ) : (
            <Touchable
              key={figures.month}
              onPress={() => onChoose(isChosen ? undefined : figures.month)}
              {...shared}
            />
          );
        })}
      </View>
    </Row>
  );
}

const HALF_TICK = typography.caption.lineHeight / 2;

const styles = StyleSheet.create({
  axis: {
    height: PLOT_HEIGHT + 2 * HALF_TICK,
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  plot: { flex: 1, flexDirection: 'row', minHeight: PLOT_HEIGHT + 34 },
  rules: {
    position: 'absolute',
    top: HALF_TICK,
    left: 0,
    right: 0,
    height: PLOT_HEIGHT + 1,
    justifyContent: 'space-between',
  },
  rule: { height: 1, backgroundColor: colors.rule },
  month: {
    flex: 1,
    alignItems: 'center',
    paddingTop: HALF_TICK,
    paddingBottom: space.tight,
    borderRadius: radius.box,
  },
  chosen: { backgroundColor: colors.page },
  pair: { height: PLOT_HEIGHT },
  bar: { borderTopLeftRadius: radius.tag, borderTopRightRadius: radius.tag },
  name: { width: sizes.target, marginTop: space.tight, alignItems: 'center' },
});
