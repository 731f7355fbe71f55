import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import type { TextTone } from '@/constants/theme';

interface KeyValueProps {
  label: string;
  value: ReactNode;
  tone?: TextTone;
}

/** One fact of a record. Several stand in a `Card`. A long value wraps below its label. */
export function KeyValue({ label, value, tone }: KeyValueProps) {
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Text tone="secondary">{label}</Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text variant="medium" tone={tone} align="right" style={styles.value}>
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  value: { flexGrow: 1, maxWidth: '100%' },
});
