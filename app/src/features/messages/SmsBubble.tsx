import { StyleSheet, View } from 'react-native';
import { Text } from '@/components';
import { colors, radius, space } from '@/constants/theme';

/** A text as it looks on the parent's phone. */
export function SmsBubble({ text }: { text: string }) {
  return (
    <View style={styles.bubble}>
      <Text variant="small" selectable>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: 10,
    paddingHorizontal: space.gap,
    backgroundColor: colors.page,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.summary,
    borderBottomLeftRadius: space.tight,
  },
});
