import { get, useFormState, type FieldError, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, type ButtonProps } from '@/components';
import { useAnnouncement } from '@/platform/screenReader';
import { NOTICE, type EndpointForm } from './useEndpointForm';

interface SubmitButtonProps<Values extends FieldValues> extends Partial<ButtonProps> {
  form: EndpointForm<Values>;
}

/** The main button of a form, under any refusal that belongs to none of its fields. */
export function SubmitButton<Values extends FieldValues>({
  form,
  label,
  disabled,
  disabledReason,
  ...button
}: SubmitButtonProps<Values>) {
  const { t } = useTranslation();
  const notice: FieldError | undefined = get(
    useFormState({ control: form.control }),
    `errors.${NOTICE}`,
  );
  useAnnouncement(notice?.message);
  return (
    <>
      {notice && <Notice tone="danger" text={notice.message} />}
      <Button
        label={label ?? t('common.save')}
        onPress={form.submit}
        busy={form.busy}
        disabled={form.disabledReason ? true : disabled}
        disabledReason={form.disabledReason ?? disabledReason}
        {...button}
      />
    </>
  );
}
