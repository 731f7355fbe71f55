import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { FittedFigure } from '@/components/FittedFigure';
import { Icon, type IconName } from '@/components/Icon';
import { Row, useIsNarrow } from '@/components/layout';
import { Text } from '@/components/Text';
import { space, type TextTone } from '@/constants/theme';

interface StatCardProps {
  label: string;
  value: string;
  note?: string;
  icon?: IconName;
  /** The icon's colour. */
  tone?: TextTone;
  onPress?: () => unknown;
}

/** A secondary figure. Two or more stand side by side in `Columns`. */
export function StatCard({ label, value, note, icon, tone, onPress }: StatCardProps) {
  const isNarrow = useIsNarrow();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={space.small}>
        {icon && !isNarrow && <Icon name={icon} size={18} tone={tone} />}
        <Text variant="small" tone="secondary">
          {label}
        </Text>
      </Row>
      <FittedFigure variant="heading">{value}</FittedFigure>
      {note ? (
        <Text variant="small" tone="secondary" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.hair },
  note: { marginTop: 'auto' },
});
