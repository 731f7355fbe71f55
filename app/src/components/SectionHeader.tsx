import { isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes, space } from '@/constants/theme';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => unknown; icon?: IconName; disabled?: boolean };
  /** Stands at the right, such as a count. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, action, trailing }: SectionHeaderProps) {
  const tone = action?.disabled ? 'secondary' : 'ink';
  return (
    <Row style={[styles.header, isValidElement(trailing) && styles.withControl]}>
      <Text role="heading" aria-level={2} variant="section" grow style={styles.title}>
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="strong" tabular>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {action && (
        <Touchable
          aria-label={action.label}
          disabled={action.disabled}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          {action.icon && <Icon name={action.icon} size={16} tone={tone} />}
          <Text variant="strong" tone={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.target, marginTop: -space.tight, marginBottom: -10 },
  withControl: { marginBottom: -space.tight },
  title: { paddingVertical: 10 },
  action: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.tight,
  },
  actionLabel: { fontSize: 14 },
});
