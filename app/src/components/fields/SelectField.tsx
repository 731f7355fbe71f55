import { useId, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type LayoutRectangle, type View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Field, fieldBox, type FieldProps } from '@/components/fields/Field';
import { OptionList, type Choices, type SelectOption } from '@/components/fields/OptionList';
import { Icon } from '@/components/Icon';
import { useIsWide } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface SelectProps<Value> extends Choices<Value> {
  label: string;
  onChange: (value: Value) => unknown;
  placeholder?: string;
  /** Names a value that is not among the options, as when they are one page of a search. */
  valueLabel?: string;
  disabled?: boolean;
}

function useSelect<Value>(
  control: RefObject<View | null>,
  { label, onChange, placeholder, valueLabel, disabled, ...choices }: SelectProps<Value>,
) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const listId = useId();
  const [open, setOpen] = useState<{ anchor: LayoutRectangle | null } | null>(null);
  const [lastPicked, setLastPicked] = useState<SelectOption<Value>>();
  const chosen = [...choices.options, lastPicked].find((option) => option?.value === choices.value);
  const chosenLabel = chosen?.label ?? valueLabel;
  const text = chosenLabel ?? placeholder ?? t('kit.choose');

  const show = () => {
    Keyboard.dismiss();
    if (!isWide) return setOpen({ anchor: null });
    control.current?.measureInWindow((x, y, width, height) =>
      setOpen({ anchor: { x, y, width, height } }),
    );
  };
  const close = () => {
    setOpen(null);
    choices.onSearch?.('');
  };
  const pick = (option: SelectOption<Value>) => {
    setLastPicked(option);
    onChange(option.value);
    close();
  };

  return {
    text,
    icon: chosen?.icon,
    isEmpty: chosenLabel === undefined,
    trigger: {
      role: 'combobox',
      'aria-label': label,
      'aria-expanded': open !== null,
      'aria-controls': open ? listId : undefined,
      accessibilityValue: { text },
      disabled,
      onPress: show,
    } as const,
    list: open && (
      <OptionList
        {...choices}
        id={listId}
        title={label}
        anchor={open.anchor}
        onPick={pick}
        onClose={close}
      />
    ),
  };
}

export interface SelectFieldProps<Value> extends SelectProps<Value>, FieldProps {}

export function SelectField<Value>({ hint, error, ...select }: SelectFieldProps<Value>) {
  const control = useRef<View>(null);
  const { text, icon, isEmpty, trigger, list } = useSelect(control, select);
  const { label, disabled } = select;
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        ref={control}
        {...trigger}
        style={fieldBox({ focused: list !== null, error, disabled })}
      >
        {icon && <Icon name={icon} size={18} tone="secondary" />}
        <Text grow numberOfLines={1} tone={isEmpty || disabled ? 'secondary' : 'ink'}>
          {text}
        </Text>
        {!disabled && <Icon name="chevron-down" size={18} tone="secondary" />}
      </Touchable>
      {list}
    </Field>
  );
}

/** The select of a screen's header, such as the branch filter. */
export function PillSelect<Value>(select: SelectProps<Value>) {
  const control = useRef<View>(null);
  const { text, trigger, list } = useSelect(control, select);
  return (
    <>
      <Chip
        ref={control}
        {...trigger}
        label={text}
        iconAfter="chevron-down"
        style={useIsWide() ? styles.widePill : styles.pill}
      />
      {list}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: 140 },
  widePill: { maxWidth: 240 },
});
