import type { FieldValues } from 'react-hook-form';
import type { TextFieldProps } from '@/components';
import { FormText, type Bound } from '@/components/form';

export function FormInviteCode<Values extends FieldValues>(props: Bound<Values, TextFieldProps>) {
  return (
    <FormText
      code
      icon="ticket-outline"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      onSubmitEditing={props.form.submit}
      {...props}
    />
  );
}
