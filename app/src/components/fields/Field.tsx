import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '@/components/layout';
import { Text } from '@/components/Text';
import { colors, radius, sizes, space, tones } from '@/constants/theme';
import { useAnnouncement } from '@/platform/screenReader';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint, and is announced when it appears. */
  error?: string | null;
}

export function Field({
  label,
  hint,
  error,
  children,
}: Partial<FieldProps> & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <Stack gap={6}>
      {label ? (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

interface BoxState {
  focused?: boolean;
  error?: string | null;
  disabled?: boolean;
}

/** The grey box that every kind of field is drawn in. */
export function fieldBox({ focused, error, disabled }: BoxState) {
  return [
    styles.box,
    focused && styles.focused,
    Boolean(error) && styles.invalid,
    disabled && styles.disabled,
  ];
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.ink, backgroundColor: colors.page },
  invalid: { borderColor: tones.danger.text },
  disabled: { borderColor: colors.rule, backgroundColor: colors.page },
});
