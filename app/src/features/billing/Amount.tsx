import { formatMoney } from '@kursiva/core/rules/money';
import { StyleSheet } from 'react-native';
import { Text } from '@/components';

interface AmountProps {
  kurus: number;
  /** Void, reversed or undone: it counts in no total. */
  struck?: boolean;
}

/** The sum at the end of a row. */
export function Amount({ kurus, struck }: AmountProps) {
  return (
    <Text
      tabular
      variant="strong"
      tone={struck ? 'secondary' : 'ink'}
      style={[styles.amount, struck && styles.struck]}
    >
      {formatMoney(kurus)}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
