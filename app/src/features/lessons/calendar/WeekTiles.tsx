import type { LocalDate } from '@kursiva/core/rules/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text, Touchable, useIsNarrow, useIsWide } from '@/components';
import { colors, radius } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { useLoadText } from './ColumnHeader';
import type { Column } from './timetable';

interface WeekTilesProps {
  days: Column[];
  /** While false, the lesson counts are unknown and are not announced. */
  isLoaded: boolean;
  chosen: LocalDate;
  onChoose: (date: LocalDate) => void;
}

export function WeekTiles({ days, isLoaded, chosen, onChoose }: WeekTilesProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Row
      role="radiogroup"
      aria-label={t('common.date')}
      gap={0}
      style={isNarrow ? styles.narrowWeek : styles.week}
    >
      {days.map((day) => (
        <Tile
          key={day.key}
          day={day}
          isLoaded={isLoaded}
          isChosen={day.date === chosen}
          onPress={() => onChoose(day.date)}
        />
      ))}
    </Row>
  );
}

interface TileProps {
  day: Column;
  isLoaded: boolean;
  isChosen: boolean;
  onPress: () => void;
}

function Tile({ day, isLoaded, isChosen, onPress }: TileProps) {
  const format = useFormat();
  const isToday = useNow().today === day.date;
  const isWide = useIsWide();
  const load = useLoadText(day);
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={isLoaded ? `${format.day(day.date)}, ${load}` : format.day(day.date)}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.tile,
          isWide && styles.wide,
          day.closure && styles.closed,
          isToday && styles.today,
          isChosen && styles.chosen,
        ]}
      >
        <Text
          variant={isWide ? 'label' : 'tag'}
          tone={isChosen ? 'inverse' : 'secondary'}
          maxFontSizeMultiplier={1.2}
        >
          {format.weekdayShort(day.date)}
        </Text>
        <Text
          variant="strong"
          tone={isChosen ? 'inverse' : 'ink'}
          maxFontSizeMultiplier={1.4}
          style={styles.number}
        >
          {format.dayNumber(day.date)}
        </Text>
        <View style={styles.sign}>
          {day.closure ? (
            <Icon name="lock-closed" size={10} tone={isChosen ? 'muted' : 'secondary'} />
          ) : (
            day.live.length > 0 && <View style={styles.dot} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  week: { marginHorizontal: -3 },
  // Seven 44-point targets need 308 of a small phone's 320 points.
  narrowWeek: { marginHorizontal: -14 },
  target: { flex: 1, paddingHorizontal: 3, borderRadius: radius.card },
  tile: {
    alignItems: 'center',
    paddingTop: 7,
    paddingBottom: 4,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wide: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    paddingTop: 11,
    paddingBottom: 11,
  },
  closed: { borderStyle: 'dashed', borderColor: colors.muted, backgroundColor: colors.page },
  today: { borderColor: colors.ink },
  chosen: { borderStyle: 'solid', borderColor: colors.ink, backgroundColor: colors.ink },
  number: { fontSize: 16 },
  sign: { width: 10, height: 11, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 5, height: 5, borderRadius: 3, backgroundColor: colors.accent },
});
