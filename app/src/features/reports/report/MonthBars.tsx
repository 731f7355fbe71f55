import type { MonthFigures } from '@kursiva/core/contract/reports';
import type { LocalMonth } from '@kursiva/core/rules/dates';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row, Text, Touchable } from '@/components';
import { colors, radius, sizes, space, typography } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import { axisTopKurus, inLargeUnits } from './axis';
import { useMonthSpoken } from './useMonthSpoken';

export const BAR_COLORS = { collected: colors.ink, due: colors.muted };

const PLOT_HEIGHT = 144;
const LEAST_BAR_HEIGHT = 3;

interface MonthBarsProps {
  months: MonthFigures[];
  chosen: LocalMonth | undefined;
  onChoose: (month: LocalMonth | undefined) => void;
}

/** A long period scrolls sideways past the axis, and opens at its latest month. */
export function MonthBars({ months, chosen, onChoose }: MonthBarsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const spoken = useMonthSpoken();
  const scroller = useRef<ScrollView>(null);
  const top = axisTopKurus(
    Math.max(...months.flatMap((month) => [month.dueKurus, month.collectedKurus])),
  );
  const ticks = [top, top / 2, 0];

  function tickLabel(kurus: number) {
    const { value, unit } = inLargeUnits(kurus);
    const written = String(value).replace('.', t('reports.decimalMark'));
    return unit ? t(`reports.${unit}`, { value: written }) : written;
  }

  const bar = (kurus: number, backgroundColor: string) => [
    styles.bar,
    {
      backgroundColor,
      height: kurus > 0 ? Math.max(LEAST_BAR_HEIGHT, (kurus / top) * PLOT_HEIGHT) : 0,
    },
  ];

  return (
    <Row align="flex-start" gap={space.tight}>
      <View aria-hidden style={styles.axis}>
        {ticks.map((kurus) => (
          <Text key={kurus} variant="caption" tone="secondary" allowFontScaling={false}>
            {tickLabel(kurus)}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        <View style={styles.rules}>
          {ticks.map((kurus) => (
            <View key={kurus} style={styles.rule} />
          ))}
        </View>
        <ScrollView
          ref={scroller}
          horizontal
          contentContainerStyle={styles.months}
          onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        >
          {months.map((figures, index) => {
            const { month } = figures;
            const namesYear = months.length > 6 && (index === 0 || month.endsWith('-01'));
            return (
              <Touchable
                key={month}
                aria-label={spoken(figures)}
                onPress={() => onChoose(month === chosen ? undefined : month)}
                style={[styles.month, month === chosen && styles.chosen]}
              >
                <View style={styles.pair}>
                  <View style={bar(figures.dueKurus, BAR_COLORS.due)} />
                  <View style={bar(figures.collectedKurus, BAR_COLORS.collected)} />
                </View>
                <Text variant="label">{format.monthShort(month)}</Text>
                {namesYear && (
                  <Text variant="caption" tone="secondary">
                    {month.slice(0, 4)}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </ScrollView>
      </View>
    </Row>
  );
}

const HALF_LABEL = typography.caption.lineHeight / 2;

const styles = StyleSheet.create({
  axis: {
    height: PLOT_HEIGHT + 2 * HALF_LABEL,
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  plot: { flex: 1 },
  rules: {
    position: 'absolute',
    top: HALF_LABEL,
    left: 0,
    right: 0,
    height: PLOT_HEIGHT + 1,
    justifyContent: 'space-between',
  },
  rule: { height: 1, backgroundColor: colors.rule },
  months: { flexGrow: 1 },
  month: {
    flexGrow: 1,
    minWidth: sizes.target,
    alignItems: 'center',
    paddingTop: HALF_LABEL,
    paddingBottom: space.tight,
    borderRadius: radius.box,
  },
  chosen: { backgroundColor: colors.page },
  pair: {
    height: PLOT_HEIGHT,
    alignSelf: 'stretch',
    marginBottom: space.tight,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
  },
  bar: { flex: 1, maxWidth: 24, borderTopLeftRadius: radius.tag, borderTopRightRadius: radius.tag },
});
