import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FieldProps } from '@/components/fields/Field';
import { TextField } from '@/components/fields/TextField';
import { IconButton } from '@/components/IconButton';
import { fonts, space } from '@/constants/theme';

export interface StepperProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** How the number reads while it is not being typed, such as `60 min`. */
  format?: (value: number) => string;
  disabled?: boolean;
}

/** The unit may stay after the number while it is edited. */
const WHOLE_NUMBER = /^\s*(\d{1,4})[^\d.,]*$/;

/** A whole number: stepped with the buttons, or typed when it is far away. */
export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  format,
  error,
  ...field
}: StepperProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const within = (number: number) => Math.min(Math.max(number, min), max);
  const digitsIn = (text: string) => WHOLE_NUMBER.exec(text)?.[1];
  const isRefused = (typed && !digitsIn(typed)) || within(value) !== value;

  const type = (text: string) => {
    setTyped(text);
    // A number out of range goes to the form as typed, to be refused rather than quietly changed.
    const digits = digitsIn(text);
    if (digits) onChange(Number(digits));
  };

  const stepButton = (by: number) => (
    <View style={styles.end}>
      <IconButton
        icon={by < 0 ? 'remove' : 'add'}
        label={t(by < 0 ? 'kit.decrease' : 'kit.increase')}
        variant="plain"
        disabled={field.disabled || within(value + by) === value}
        onPress={() => {
          setTyped(null);
          onChange(within(value + by));
        }}
      />
    </View>
  );

  return (
    <TextField
      {...field}
      error={isRefused ? t('kit.between', { min, max }) : error}
      inputMode="numeric"
      selectTextOnFocus
      value={typed ?? format?.(value) ?? String(value)}
      onChange={type}
      onBlur={() => setTyped(null)}
      leading={stepButton(-step)}
      trailing={stepButton(step)}
      style={styles.number}
    />
  );
}

const styles = StyleSheet.create({
  end: { marginHorizontal: -space.gap, zIndex: 1 },
  number: { textAlign: 'center', fontFamily: fonts.semibold },
});
