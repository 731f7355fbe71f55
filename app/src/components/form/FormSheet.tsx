import { useFormState, type FieldValues } from 'react-hook-form';
import { Sheet, type ButtonProps, type SheetProps } from '@/components';
import { SubmitButton } from './SubmitButton';
import type { EndpointForm } from './useEndpointForm';

interface FormSheetProps<Values extends FieldValues> extends SheetProps {
  form: EndpointForm<Values>;
  submit?: Partial<ButtonProps>;
}

/** A sheet that is a form. Closing it with changes asks first. */
export function FormSheet<Values extends FieldValues>({
  form,
  submit,
  children,
  ...sheet
}: FormSheetProps<Values>) {
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Sheet dirty={isDirty} {...sheet}>
      {children}
      <SubmitButton form={form} {...submit} />
    </Sheet>
  );
}
