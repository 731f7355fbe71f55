import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { Animated, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';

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

/** A phone scrolls one way per view, so two are nested and the axis follows on the UI thread. */
function PhonePanes({ header, axis, axisWidth, target, onScrollX, children }: FrozenPanesProps) {
  const sideways = useRef<ScrollView>(null);
  const downwards = useRef<ScrollView>(null);
  const [first] = useState(target);
  const [y] = useState(() => new Animated.Value(first.y));
  const [headerHeight, setHeaderHeight] = useState(0);

  const scrollToTarget = useEffectEvent(() => {
    sideways.current?.scrollTo({ x: target.x, animated: false });
    downwards.current?.scrollTo({ y: target.y, animated: false });
  });
  useEffect(() => scrollToTarget(), [target.key, headerHeight]);

  return (
    <View style={styles.row}>
      <View style={[styles.axis, { width: axisWidth, marginTop: headerHeight }]}>
        <Animated.View style={{ transform: [{ translateY: Animated.multiply(y, -1) }] }}>
          {axis}
        </Animated.View>
      </View>
      <ScrollView
        ref={sideways}
        horizontal
        bounces={false}
        contentOffset={{ x: first.x, y: 0 }}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => onScrollX(nativeEvent.contentOffset.x)}
      >
        <View>
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            {header}
          </View>
          <Animated.ScrollView
            ref={downwards}
            nestedScrollEnabled
            showsVerticalScrollIndicator={false}
            contentOffset={{ x: 0, y: first.y }}
            onScroll={Animated.event([{ nativeEvent: { contentOffset: { y } } }], {
              useNativeDriver: true,
            })}
          >
            {children}
          </Animated.ScrollView>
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
