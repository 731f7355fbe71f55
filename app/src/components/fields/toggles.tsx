import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from '@/components/fields/Field';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, sizes, space } from '@/constants/theme';

export interface ToggleProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

interface ToggleRowProps extends ToggleProps {
  role: 'switch' | 'checkbox' | 'radio';
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The whole row is the control, so the label can be tapped too. */
function ToggleRow({
  role,
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
  leading,
  trailing,
}: ToggleRowProps) {
  return (
    <Field error={error}>
      <Touchable
        role={role}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        {leading}
        <Stack grow gap={0}>
          <Text variant="medium" tone={disabled ? 'secondary' : 'ink'}>
            {label}
          </Text>
          {hint ? (
            <Text variant="small" tone="secondary">
              {hint}
            </Text>
          ) : null}
        </Stack>
        {trailing}
      </Touchable>
    </Field>
  );
}

export function SwitchRow(props: ToggleProps) {
  const track = (
    <View style={[styles.track, props.value && styles.trackOn, props.disabled && styles.disabled]}>
      <View style={styles.thumb}>{props.value && <Icon name="checkmark" size={15} />}</View>
    </View>
  );
  return <ToggleRow role="switch" trailing={track} {...props} />;
}

interface CheckRowProps extends ToggleProps {
  /** One of several choices that exclude each other. */
  radio?: boolean;
  trailing?: ReactNode;
}

export function CheckRow({ radio, ...props }: CheckRowProps) {
  const box = (
    <View
      style={[
        styles.box,
        radio && styles.round,
        props.value && styles.boxOn,
        props.disabled && styles.disabled,
      ]}
    >
      {props.value && <Icon name="checkmark" size={17} tone="inverse" />}
    </View>
  );
  return <ToggleRow role={radio ? 'radio' : 'checkbox'} leading={box} {...props} />;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.gap },
  disabled: { opacity: 0.55 },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.ink },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tag,
    borderWidth: 1.5,
    borderColor: colors.secondary,
    backgroundColor: colors.page,
  },
  round: { borderRadius: 12 },
  boxOn: { borderColor: colors.ink, backgroundColor: colors.ink },
});
