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

/** One fact of a record. Several stand in a `Card`. */
export function KeyValue({ label, value, tone }: KeyValueProps) {
  return (
    <Row justify="space-between">
      <Text tone="secondary" style={styles.label}>
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text variant="medium" tone={tone} align="right" grow>
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '60%' },
});
