import { useEffectEvent, useLayoutEffect, useRef, type CSSProperties } from 'react';
import { colors } from '@/constants/theme';
import type { FrozenPanesProps } from './FrozenPanes';

/** One element scrolls in both directions, and `position: sticky` fixes the header and axis. */
export function FrozenPanes({
  header,
  axis,
  axisWidth,
  target,
  onScrollX,
  children,
}: FrozenPanesProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const scrollToTarget = useEffectEvent(() => containerRef.current?.scrollTo(target.x, target.y));
  useLayoutEffect(() => void scrollToTarget(), [target.key]);
  const axisStyle = { ...stickyStyle, left: 0, width: axisWidth };

  return (
    <div
      ref={containerRef}
      style={{ ...containerStyle, scrollPaddingLeft: axisWidth }}
      onScroll={({ currentTarget }) => onScrollX(currentTarget.scrollLeft)}
    >
      <div style={{ ...rowStyle, ...stickyStyle, top: 0, zIndex: 2 }}>
        <div style={axisStyle} />
        {header}
      </div>
      <div style={rowStyle}>
        <div style={axisStyle}>{axis}</div>
        {children}
      </div>
    </div>
  );
}

const containerStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto',
  overscrollBehavior: 'none',
  scrollPaddingTop: 56,
  isolation: 'isolate',
};
const rowStyle: CSSProperties = { display: 'flex', width: 'max-content' };
const stickyStyle: CSSProperties = { position: 'sticky', zIndex: 1, background: colors.page };
