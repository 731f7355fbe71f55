import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';

interface TimeBoxProps {
  time: string;
  /** A small line under it, such as the day. */
  caption?: string;
}

/** Leads the row of a lesson. */
export function TimeBox({ time, caption }: TimeBoxProps) {
  return (
    <View style={styles.box}>
      <Text variant="strong" tabular>
        {time}
      </Text>
      {caption ? (
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 64,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.small,
    paddingVertical: space.tight,
    borderRadius: radius.box,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
});
