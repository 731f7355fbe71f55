import { minutesOf, timeOf, type LocalDate } from '@kursiva/core/rules/dates';
import type { Span } from '@kursiva/core/rules/spans';
import { startTransition, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useIsWide } from '@/components';
import { colors, sizes, space } from '@/constants/theme';
import { FrozenPanes } from '@/platform/FrozenPanes';
import { useNow } from '@/store/clock';
import { ColumnHeader } from './ColumnHeader';
import { GridColumn, type GridColumnProps } from './GridColumn';
import { AXIS_WIDTH, HourAxis } from './HourAxis';
import { topOf } from './scale';
import { focusIn, stepsOf, type Column } from './timetable';

/** On a phone half an hour is as tall as a thumb needs. */
const PHONE = { hourHeight: 2 * sizes.target, leastWidth: 100 };
const DESK = { hourHeight: 72, leastWidth: 120 };
/** Columns drawn beyond each edge, so that a scroll uncovers no blank. */
const SPARE_COLUMNS = 2;
/** The part of a further column that shows at the edge, to say that there are more. */
const PEEK = 0.25;
/** Lets the last hour scroll clear of the floating buttons. */
const END_SPACE = 84;

interface GridProps extends Pick<GridColumnProps, 'namesTeachers' | 'onPlan'> {
  columns: Column[];
  hours: Span;
  /** What to bring into view; a new `key` does it again. */
  focus: { key: string; date: LocalDate; lessonId?: string };
  onOpenColumn?: (column: Column) => void;
}

export function Grid(props: GridProps) {
  const [frame, setFrame] = useState<LayoutRectangle>();
  return (
    // A browser measures a screen that lies under another as empty.
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
    >
      {frame && <MeasuredGrid {...props} width={frame.width} height={frame.height} />}
    </View>
  );
}

const within = (value: number, most: number) => Math.max(Math.min(value, most), 0);

function columnWidthFor(room: number, count: number, leastWidth: number): number {
  const shared = (room - space.gutter) / count;
  if (shared >= leastWidth) return Math.floor(shared);
  return Math.floor(room / (Math.max(Math.floor(room / leastWidth - PEEK), 1) + PEEK));
}

function MeasuredGrid({
  columns,
  hours,
  focus,
  namesTeachers,
  onPlan,
  onOpenColumn,
  width,
  height,
}: GridProps & { width: number; height: number }) {
  const { now, today } = useNow();
  const textScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
  const { hourHeight, leastWidth } = useIsWide() ? DESK : PHONE;
  const room = width - AXIS_WIDTH;
  const columnWidth = columnWidthFor(room, columns.length, leastWidth * textScale);
  const scale = { hours, hourHeight: hourHeight * textScale, columnWidth };
  const size = { width: columnWidth * columns.length, height: topOf(scale, hours.to) };
  const headerHeight = sizes.target * textScale;
  const nowMinute = columns.some(({ date }) => date === today) ? minutesOf(timeOf(now)) : undefined;

  const { position, minute, isLesson } = focusIn(
    columns,
    focus,
    focus.date === today ? nowMinute : undefined,
  );
  const target = {
    key: `${focus.key} ${isLesson} ${hours.from} ${scale.hourHeight}`,
    x: within(
      (position - Math.floor((room / columnWidth - 1) / 2)) * columnWidth,
      size.width - room,
    ),
    y: within(
      topOf(scale, Math.floor(minute / 60 - 1) * 60),
      size.height + END_SPACE + headerHeight - height,
    ),
  };

  const [first, setFirst] = useState(0);
  const [targetKey, setTargetKey] = useState<string>();
  // A jump draws its columns at once, rather than after the scroll has been reported.
  if (targetKey !== target.key) {
    setTargetKey(target.key);
    setFirst(Math.floor(target.x / columnWidth));
  }
  const fitting = Math.ceil(room / columnWidth);
  const start = within(first, columns.length - fitting);
  const from = Math.max(start - SPARE_COLUMNS, 0);
  const drawn = columns.slice(from, start + fitting + SPARE_COLUMNS);

  return (
    <FrozenPanes
      axisWidth={AXIS_WIDTH}
      axis={<HourAxis scale={scale} nowMinute={nowMinute} />}
      target={target}
      onScrollX={(x) => startTransition(() => setFirst(Math.floor(x / columnWidth)))}
      header={
        <View style={{ width: size.width, height: headerHeight }}>
          {drawn.map((column, index) => (
            <ColumnHeader
              key={column.key}
              column={column}
              position={from + index}
              width={columnWidth}
              isToday={column.date === today}
              onPress={onOpenColumn}
            />
          ))}
        </View>
      }
    >
      <View style={[styles.body, size]}>
        {[...stepsOf(hours, 60), hours.to].map((hour) => (
          <View key={hour} style={[styles.rule, { top: topOf(scale, hour) }]} />
        ))}
        {drawn.map((column, index) => (
          <GridColumn
            key={column.key}
            column={column}
            position={from + index}
            scale={scale}
            now={now}
            namesTeachers={namesTeachers}
            onPlan={onPlan}
          />
        ))}
      </View>
    </FrozenPanes>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  body: { marginTop: space.small, marginBottom: END_SPACE },
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.rule },
});
