import { useEffect } from 'react';
import { useController, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import {
  AmountField,
  DateField,
  DateTimeField,
  Field,
  Segmented,
  SelectField,
  Stepper,
  SwitchRow,
  TextField,
  TimeField,
  type AmountFieldProps,
  type DateFieldProps,
  type SegmentedProps,
  type SelectFieldProps,
  type StepperProps,
  type TextFieldProps,
  type ToggleProps,
} from '@/components';
import type { EndpointForm } from './useEndpointForm';

/** A field's own props, with the form and a name in place of its value. */
export type Bound<Values extends FieldValues, Props, Name = Path<Values>> = {
  form: EndpointForm<Values>;
  name: Name;
} & Omit<Props, 'value' | 'onChange' | 'error'>;

function useShownController<Values extends FieldValues, Name extends Path<Values>>(
  { control, shownFields }: EndpointForm<Values>,
  name: Name,
) {
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref } = field;
  return { value, onChange, ref, error: fieldState.error?.message };
}

/** Binds any control to one of a form's values. */
export function useField<Values extends FieldValues, Name extends Path<Values>>(
  form: EndpointForm<Values>,
  name: Name,
) {
  const { value, onChange, error } = useShownController(form, name);
  return { value, onChange, error };
}

export function FormText<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, TextFieldProps>) {
  return <TextField {...useShownController(form, name)} {...props} />;
}

export function FormPhone<Values extends FieldValues>(props: Bound<Values, TextFieldProps>) {
  return (
    <FormText
      inputMode="tel"
      autoComplete="off"
      placeholder="05xx xxx xx xx"
      icon="call-outline"
      {...props}
    />
  );
}

/** Holds the typed text. Under a name that ends in `Kurus`, it is sent as kuruş. */
export function FormAmount<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, AmountFieldProps>) {
  return <AmountField {...useShownController(form, name)} {...props} />;
}

export function FormSelect<Values extends FieldValues, Name extends Path<Values>>({
  form,
  name,
  ...props
}: Bound<Values, SelectFieldProps<NoInfer<PathValue<Values, Name>>>, Name>) {
  const field = useField(form, name);
  return <SelectField {...field} {...props} />;
}

export function FormSegmented<Values extends FieldValues, Name extends Path<Values>>({
  form,
  name,
  ...props
}: Bound<Values, SegmentedProps<NoInfer<PathValue<Values, Name>>>, Name>) {
  const { error, ...field } = useField(form, name);
  return (
    <Field error={error}>
      <Segmented {...field} {...props} />
    </Field>
  );
}

export function FormDate<Values extends FieldValues>({
  form,
  name,
  optional,
  ...props
}: Bound<Values, DateFieldProps & { optional?: boolean }>) {
  const field = useField(form, name);
  return (
    <DateField {...field} onClear={optional ? () => field.onChange(null) : undefined} {...props} />
  );
}

export function FormTime<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, DateFieldProps>) {
  return <TimeField {...useField(form, name)} {...props} />;
}

export function FormDateTime<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, DateFieldProps>) {
  return <DateTimeField {...useField(form, name)} {...props} />;
}

export function FormStepper<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, StepperProps>) {
  return <Stepper {...useField(form, name)} {...props} />;
}

export function FormSwitch<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, ToggleProps>) {
  return <SwitchRow {...useField(form, name)} {...props} />;
}
