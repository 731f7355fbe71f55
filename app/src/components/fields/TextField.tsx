import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClearButton } from '@/components/fields/ClearButton';
import { Field, fieldBox, type FieldProps } from '@/components/fields/Field';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, fonts, sizes, space, typography } from '@/constants/theme';
import { TextEntry, type TextEntryProps } from '@/platform/TextEntry';

interface InputBoxProps
  extends Omit<TextEntryProps, 'value' | 'onChange' | 'onChangeText'>, Omit<FieldProps, 'hint'> {
  value: string;
  onChange: (text: string) => void;
  disabled?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function InputBox({
  label,
  error,
  disabled,
  leading,
  trailing,
  onChange,
  onFocus,
  onBlur,
  style,
  ...rest
}: InputBoxProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={fieldBox({ focused, error, disabled })}>
      {leading}
      <TextEntry
        aria-label={label}
        aria-invalid={Boolean(error)}
        readOnly={disabled}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.ink}
        maxFontSizeMultiplier={2}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, style]}
        {...rest}
      />
      {trailing}
    </View>
  );
}

export interface TextFieldProps extends InputBoxProps, FieldProps {
  icon?: IconName;
  /** Bold and spaced out, for a code that is read letter by letter. */
  code?: boolean;
}

export function TextField({ hint, icon, code, style, ...input }: TextFieldProps) {
  return (
    <Field label={input.label} hint={hint} error={input.error}>
      <InputBox
        trailing={icon && <Icon name={icon} size={18} tone="secondary" />}
        style={[code && styles.code, style]}
        {...input}
      />
    </Field>
  );
}

export interface AmountFieldProps extends TextFieldProps {
  /** For the one amount that a sheet is about. */
  large?: boolean;
}

/** Holds the amount as it was typed; `readTypedAmount` turns that into kuruş. */
export function AmountField({ large, ...field }: AmountFieldProps) {
  return (
    <TextField
      inputMode="decimal"
      placeholder="0,00"
      selectTextOnFocus
      leading={
        <Text aria-hidden variant={large ? 'sum' : 'medium'} style={styles.currency}>
          ₺
        </Text>
      }
      style={large && styles.large}
      {...field}
    />
  );
}

type SearchFieldProps = Pick<
  InputBoxProps,
  'value' | 'onChange' | 'placeholder' | 'autoFocus' | 'onSubmitEditing' | 'ref'
> & { label?: string };

export function SearchField({ label, placeholder, ...input }: SearchFieldProps) {
  const { t } = useTranslation();
  const name = label ?? placeholder ?? t('kit.search');
  return (
    <InputBox
      role="searchbox"
      label={name}
      placeholder={placeholder ?? name}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="search" size={18} tone="secondary" />}
      trailing={input.value !== '' && <ClearButton onPress={() => input.onChange('')} />}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: 0,
    fontFamily: fonts.regular,
    // Under 16, Safari on a phone zooms the page when the field is focused.
    fontSize: 16,
    color: colors.ink,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: space.gap, textAlignVertical: 'top' },
  code: { fontFamily: fonts.bold, letterSpacing: 2 },
  currency: { flexShrink: 0, marginRight: -space.tight },
  large: { minHeight: 66, fontFamily: fonts.display, fontSize: typography.sum.fontSize },
});
