import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { FittedFigure } from '@/components/FittedFigure';
import { Row, Stack } from '@/components/layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';

interface SummaryCardProps {
  label?: string;
  value: string;
  /** Stands opposite the label, usually a `Tag`. */
  badge?: ReactNode;
  /** From 0 to 1. */
  progress?: number;
  note?: string;
  noteRight?: string;
  onPress?: () => unknown;
  children?: ReactNode;
}

/** The black card: the one figure that a screen is about. */
export function SummaryCard({
  label,
  value,
  badge,
  progress,
  note,
  noteRight,
  onPress,
  children,
}: SummaryCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Stack gap={progress === undefined ? space.hair : space.small}>
        <Stack gap={space.hair}>
          {label || badge ? (
            <Row justify="space-between">
              <Text variant="small" tone="muted">
                {label}
              </Text>
              {badge}
            </Row>
          ) : null}
          <FittedFigure variant="sum" tone="inverse">
            {value}
          </FittedFigure>
        </Stack>
        {progress !== undefined && <ProgressBar value={progress} onInk />}
        {note || noteRight ? (
          <Row justify="space-between" align="flex-start">
            <Text variant="small" tone="muted">
              {note}
            </Text>
            {noteRight ? (
              <Text variant="small" tone="muted" align="right">
                {noteRight}
              </Text>
            ) : null}
          </Row>
        ) : null}
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.gap,
    paddingHorizontal: space.gutter,
    paddingVertical: 18,
    borderWidth: 0,
    borderRadius: radius.summary,
    backgroundColor: colors.ink,
  },
});
