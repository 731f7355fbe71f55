import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

const AnimatedScrollView = Animated.createAnimatedComponent(ScrollView);

export interface FrozenPanesProps {
  /** Stays at the top, and moves sideways with the body. */
  header: ReactNode;
  /** Stays at the left, and moves up and down with the body. */
  axis: ReactNode;
  axisWidth: number;
  /** Where to scroll at first, and again whenever its key changes. */
  target: { key: string; x: number; y: number };
  onScrollX: (x: number) => void;
  children: ReactNode;
}

/**
 * Scrolls `children` in both directions under a fixed header and axis, as a spreadsheet does.
 *
 * A native scroll view has one direction, so two are nested. Gesture Handler assigns each drag to
 * one of them and cancels the press beneath it. The axis follows on the UI thread.
 */
export function FrozenPanes({
  header,
  axis,
  axisWidth,
  target,
  onScrollX,
  children,
}: FrozenPanesProps) {
  const horizontalRef = useRef<ScrollView>(null);
  const verticalRef = useRef<ScrollView>(null);
  const [initialOffset] = useState(target);
  const [scrollY] = useState(() => new Animated.Value(initialOffset.y));
  const [headerHeight, setHeaderHeight] = useState(0);

  const scrollToTarget = useEffectEvent(() => {
    horizontalRef.current?.scrollTo({ x: target.x, animated: false });
    verticalRef.current?.scrollTo({ y: target.y, animated: false });
  });
  useEffect(() => scrollToTarget(), [target.key, headerHeight]);

  return (
    <View style={styles.row}>
      <View style={[styles.axis, { width: axisWidth, marginTop: headerHeight }]}>
        <Animated.View style={{ transform: [{ translateY: Animated.multiply(scrollY, -1) }] }}>
          {axis}
        </Animated.View>
      </View>
      <ScrollView
        ref={horizontalRef}
        horizontal
        bounces={false}
        contentOffset={{ x: initialOffset.x, y: 0 }}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => onScrollX(nativeEvent.contentOffset.x)}
      >
        <View>
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            {header}
          </View>
          <AnimatedScrollView
            ref={verticalRef}
            showsVerticalScrollIndicator={false}
            contentOffset={{ x: 0, y: initialOffset.y }}
            scrollEventThrottle={1}
            onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
              useNativeDriver: true,
            })}
          >
            {children}
          </AnimatedScrollView>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  axis: { overflow: 'hidden' },
});
