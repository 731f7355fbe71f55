import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components';
import { colors, sizes, space } from '@/constants/theme';

/** How much of the tabs before the chosen one stays in view. */
const LEAD = 96;

/** Six tabs do not fit a phone, so they scroll, and the chosen one is brought into view. */
export function FileTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const scroller = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<number, number>>({});
  const chosenStart = starts[state.index] ?? 0;

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, chosenStart - LEAD) });
  }, [chosenStart]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={index === state.index}
            onLayout={({ nativeEvent: { layout } }) =>
              setStarts((known) => ({ ...known, [index]: layout.x }))
            }
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, index === state.index && styles.chosen]}
          >
            <Text variant="medium" tone={index === state.index ? 'ink' : 'secondary'}>
              {descriptors[key]?.options.title}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginBottom: space.gap },
  content: { flexGrow: 1, paddingHorizontal: space.gutter },
  tabs: { flexGrow: 1, flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.rule },
  tab: {
    flexGrow: 1,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.card,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: colors.clear,
  },
  chosen: { borderBottomColor: colors.ink },
});
