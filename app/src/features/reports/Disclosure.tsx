import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import { sizes, space } from '@/constants/theme';

interface DisclosureProps {
  label: string;
  open: boolean;
  onChange: (open: boolean) => void;
}

/** The line that unfolds the rest of a section. */
export function Disclosure({ label, open, onChange }: DisclosureProps) {
  return (
    <Touchable aria-expanded={open} onPress={() => onChange(!open)} style={styles.line}>
      <Text variant="label">{label}</Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.target,
    marginVertical: -space.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.small,
  },
});
