import { timeAt } from '@kursiva/core/rules/dates';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components';
import { colors, radius, space } from '@/constants/theme';
import { topOf, type Scale } from './scale';
import { stepsOf } from './timetable';

export const AXIS_WIDTH = 58;

/** An hour this close to the present gives way to its label. */
const CROWDED_MINUTES = 12;

interface HourAxisProps {
  scale: Scale;
  /** Given while today is in view. */
  nowMinute?: number;
}

export function HourAxis({ scale, nowMinute = -Infinity }: HourAxisProps) {
  const { hours } = scale;
  const showsNow = hours.from <= nowMinute && nowMinute < hours.to;
  const label = (minute: number, isNow = false) => (
    <View key={minute} style={[styles.label, isNow && styles.now, { top: topOf(scale, minute) }]}>
      <Text
        tabular
        variant={isNow ? 'tag' : 'caption'}
        tone={isNow ? 'inverse' : 'secondary'}
        allowFontScaling={false}
      >
        {timeAt(minute)}
      </Text>
    </View>
  );
  return (
    <View aria-hidden style={[styles.axis, { height: topOf(scale, hours.to) }]}>
      {[...stepsOf(hours, 60), hours.to]
        .filter((minute) => !showsNow || Math.abs(minute - nowMinute) > CROWDED_MINUTES)
        .map((minute) => label(minute))}
      {showsNow && label(nowMinute, true)}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { marginTop: space.small },
  label: { position: 'absolute', right: 3, marginTop: -7, paddingHorizontal: space.tight },
  now: { right: 0, paddingHorizontal: 6, borderRadius: radius.tag, backgroundColor: colors.ink },
});
