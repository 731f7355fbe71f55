import { timeOf } from '@kursiva/core/rules/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClearButton } from '@/components/fields/ClearButton';
import { Field, fieldBox, type FieldProps } from '@/components/fields/Field';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/useFormat';
import { WallClockPicker } from '@/platform/WallClockPicker';
import type { PickerMode } from '@/platform/wallClock';

/** Values are wall-clock text: `2027-01-31`, `17:00` or `2027-01-31T17:00`. */
export interface DateFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Makes the field optional: it shows a button that empties it. */
  onClear?: () => void;
  /** The earliest and latest date on offer. */
  min?: string;
  max?: string;
  placeholder?: string;
  /** Replaces the usual wording of the value. */
  display?: (value: string) => string;
  disabled?: boolean;
}

interface WallClockFieldProps extends DateFieldProps {
  mode: PickerMode;
}

function WallClockField({
  hint,
  error,
  value,
  onClear,
  placeholder,
  display,
  disabled,
  ...picker
}: WallClockFieldProps) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const text = value ? (display?.(value) ?? value) : (placeholder ?? t('kit.choose'));
  const clear = value && !disabled ? onClear : undefined;
  return (
    <Field label={picker.label} hint={hint} error={error}>
      <View style={fieldBox({ focused, error, disabled })}>
        <Text
          grow
          aria-hidden={!disabled}
          numberOfLines={1}
          tone={value && !disabled ? 'ink' : 'secondary'}
        >
          {text}
        </Text>
        {!clear && (
          <Icon
            name={picker.mode === 'time' ? 'time-outline' : 'calendar-outline'}
            size={18}
            tone="secondary"
          />
        )}
        {!disabled && (
          <WallClockPicker {...picker} value={value || null} text={text} onActive={setFocused} />
        )}
        {clear && <ClearButton onPress={clear} />}
      </View>
    </Field>
  );
}

export function DateField(props: DateFieldProps) {
  const format = useFormat();
  return <WallClockField mode="date" display={format.date} {...props} />;
}

export function TimeField(props: Omit<DateFieldProps, 'min' | 'max'>) {
  return <WallClockField mode="time" {...props} />;
}

export function DateTimeField(props: DateFieldProps) {
  const format = useFormat();
  const display = (value: string) => `${format.date(value)}, ${timeOf(value)}`;
  return <WallClockField mode="datetime" display={display} {...props} />;
}
