import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '@/components';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import type { Column } from './timetable';

/** How busy a column is, in a word or two. */
export function useLoadText({ live, closure }: Pick<Column, 'live' | 'closure'>): string {
  const { t } = useTranslation();
  if (live.length > 0) return t('common.lessons', { count: live.length });
  return closure ? t('calendar.closed') : t('calendar.free');
}

interface ColumnHeaderProps {
  column: Column;
  position: number;
  width: number;
  isToday: boolean;
  /** Opens a teacher's week, or a day with all its teachers. */
  onPress?: (column: Column) => void;
}

export function ColumnHeader({ column, position, width, isToday, onPress }: ColumnHeaderProps) {
  const format = useFormat();
  const load = useLoadText(column);
  const { teacher, date } = column;
  const name = teacher?.name ?? `${format.weekdayShort(date)} ${format.dayNumber(date)}`;
  return (
    <Touchable
      aria-label={`${name}, ${load}`}
      // The filters do the same for the keyboard, without forty stops before the first lesson.
      tabIndex={-1}
      disabled={!onPress}
      onPress={() => onPress?.(column)}
      style={[styles.header, { left: position * width, width }]}
    >
      <Text
        variant="smallStrong"
        tone={isToday && !teacher ? 'accent' : 'ink'}
        align="center"
        numberOfLines={1}
      >
        {name}
      </Text>
      <Text variant="caption" tone="secondary" align="center" numberOfLines={1}>
        {load}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingHorizontal: space.tight,
    borderRadius: radius.tag,
  },
});
