import type { ReactNode } from 'react';
import { Columns, Row, Stack, useIsWide } from '@/components';
import { space } from '@/constants/theme';

/** Side by side in a wide window, one after the other on a phone. */
export function TwoPanes({ first, second }: { first: ReactNode; second: ReactNode }) {
  if (!useIsWide()) {
    return (
      <>
        {first}
        {second}
      </>
    );
  }
  return (
    <Row align="flex-start" gap={space.section}>
      <Stack grow>{first}</Stack>
      <Stack grow>{second}</Stack>
    </Row>
  );
}

/** Two figures, which still fit side by side at 320 points. */
export function CardPair({ children }: { children: ReactNode }) {
  return <Columns least={130}>{children}</Columns>;
}
