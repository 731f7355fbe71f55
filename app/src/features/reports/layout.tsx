import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Columns, Row, Stack, useIsWide } from '@/components';
import { space } from '@/constants/theme';

interface TwoPanesProps {
  first: ReactNode;
  second: ReactNode;
  gap?: number;
}

/** Side by side in a wide window, one after the other on a phone. */
export function TwoPanes({ first, second, gap }: TwoPanesProps) {
  if (!useIsWide()) {
    return (
      <>
        {first}
        {second}
      </>
    );
  }
  return (
    <Row align="stretch" gap={gap}>
      <Stack grow>{first}</Stack>
      <Stack grow>{second}</Stack>
    </Row>
  );
}

interface CardPairProps {
  /** Takes the rest of its pane's height. */
  fills?: boolean;
  children: [ReactNode, ReactNode];
}

/** Two figures, which still fit side by side at 320 points. */
export function CardPair({ fills, children }: CardPairProps) {
  if (!useIsWide()) return <Columns least={130}>{children}</Columns>;
  return (
    <Row align="stretch" style={fills && styles.filling}>
      <Stack grow>{children[0]}</Stack>
      <Stack grow>{children[1]}</Stack>
    </Row>
  );
}

/** Chips over as many lines as they need. */
export function ChipCloud({ children }: { children: ReactNode }) {
  return <View style={styles.cloud}>{children}</View>;
}

const styles = StyleSheet.create({
  cloud: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.small },
  filling: { flexGrow: 1 },
});
