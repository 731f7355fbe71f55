import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { colors } from '@/constants/theme';

const AnimatedScrollView = Animated.createAnimatedComponent(ScrollView);

interface FrozenPanesProps {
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

/** Scrolls a body both ways under a fixed header and axis, as a spreadsheet does. */
export function FrozenPanes(props: FrozenPanesProps) {
  return Platform.OS === 'web' ? <BrowserPanes {...props} /> : <PhonePanes {...props} />;
}

/** A browser scrolls one box both ways and pins the edges itself, so they never trail behind. */
function BrowserPanes({ header, axis, axisWidth, target, onScrollX, children }: FrozenPanesProps) {
  const box = useRef<HTMLDivElement>(null);
  const scrollToTarget = useEffectEvent(() => box.current?.scrollTo(target.x, target.y));
  useLayoutEffect(() => void scrollToTarget(), [target.key]);
  const left = { ...pinned, left: 0, width: axisWidth };

  return (
    <div
      ref={box}
      style={{ ...scrolling, scrollPaddingLeft: axisWidth }}
      onScroll={({ currentTarget }) => onScrollX(currentTarget.scrollLeft)}
    >
      <div style={{ ...band, ...pinned, top: 0, zIndex: 2 }}>
        <div style={left} />
        {header}
      </div>
      <div style={band}>
        <div style={left}>{axis}</div>
        {children}
      </div>
    </div>
  );
}

/**
 * A native scroll view has one direction, so two are nested. Gesture Handler assigns each drag to
 * one of them and cancels the press beneath it. The axis follows on the UI thread.
 */
function PhonePanes({ header, axis, axisWidth, target, onScrollX, children }: FrozenPanesProps) {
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

const scrolling: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto',
  overscrollBehavior: 'none',
  scrollbarWidth: 'thin',
  scrollbarColor: `${colors.muted} ${colors.page}`,
  scrollPaddingTop: 56,
  isolation: 'isolate',
};
const band: CSSProperties = { display: 'flex', width: 'max-content' };
const pinned: CSSProperties = { position: 'sticky', zIndex: 1, background: colors.page };

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  axis: { overflow: 'hidden' },
});
