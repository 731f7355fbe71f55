import { timeAt, type LocalDateTime } from '@kursiva/core/rules/dates';
import { daySpan, overlaps, spanOf, wallMinutes } from '@kursiva/core/rules/spans';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '@/components';
import { colors, radius, space, tones } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import { LessonBlock } from './LessonBlock';
import { placeOf, topOf, type Scale } from './scale';
import { emptySlots, tracesIn, type Column } from './timetable';

export interface GridColumnProps {
  column: Column;
  position: number;
  scale: Scale;
  now: LocalDateTime;
  namesTeachers: boolean;
  /** Left out for someone who cannot plan. */
  onPlan?: (column: Column, minute: number) => void;
}

export const GridColumn = memo(function GridColumn({
  column,
  position,
  scale,
  now,
  namesTeachers,
  onPlan,
}: GridColumnProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { hours, columnWidth } = scale;
  const { closure, live } = column;
  const name = column.teacher?.name ?? format.day(column.date);
  const planHere = `${t('calendar.plan')}: ${name}`;
  const present = wallMinutes(now);
  const nowMinute = present - daySpan(column.date).from;

  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.column, { left: position * columnWidth, width: columnWidth }]}
    >
      {closure && closure.from < hours.to && (
        <View
          style={[styles.across, styles.closed, { top: Math.max(topOf(scale, closure.from), 0) }]}
        />
      )}
      {tracesIn(column)
        .filter((block) => overlaps(block, hours))
        .map(({ lesson, from }) => (
          <Text
            key={lesson.id}
            aria-hidden
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            style={[styles.across, styles.trace, { top: topOf(scale, from) }]}
          >
            {lesson.title}
          </Text>
        ))}
      {onPlan &&
        emptySlots(live, hours).map((slot, index) => (
          <Pressable
            key={slot.from}
            role="button"
            aria-label={`${planHere}, ${timeAt(slot.from)}`}
            // One stop a column is enough for the keyboard: the editor takes any time.
            tabIndex={index === 0 ? 0 : -1}
            onPress={() => onPlan(column, slot.from)}
            style={({ pressed }) => [
              styles.across,
              styles.slot,
              placeOf(scale, slot),
              pressed && styles.pressed,
            ]}
          />
        ))}
      {hours.from <= nowMinute && nowMinute < hours.to && (
        <View style={[styles.across, styles.now, { top: topOf(scale, nowMinute) }]} />
      )}
      {live.map((block) => (
        <LessonBlock
          key={block.lesson.id}
          block={block}
          scale={scale}
          hasEnded={spanOf(block.lesson.start, block.lesson.durationMin).to <= present}
          namesTeacher={namesTeachers}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderLeftColor: colors.rule,
  },
  across: { position: 'absolute', left: 0, right: 0 },
  closed: { bottom: 0, backgroundColor: colors.rule, opacity: 0.55 },
  trace: { paddingHorizontal: 10, paddingTop: space.tight, textDecorationLine: 'line-through' },
  slot: { borderRadius: radius.tag, outlineOffset: -2 },
  pressed: { backgroundColor: tones.accent.tint },
  now: { left: -1, height: 1.5, backgroundColor: colors.ink, pointerEvents: 'none' },
});
