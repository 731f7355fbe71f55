import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirm, Screen, type ButtonProps, type ScreenProps } from '@/components';
import { useUnloadWarning } from '@/platform/unloadWarning';
import { SubmitButton } from './SubmitButton';
import type { EndpointForm } from './useEndpointForm';

interface FormScreenProps<Values extends FieldValues> extends ScreenProps {
  form: EndpointForm<Values>;
  submit?: Partial<ButtonProps>;
}

/** A screen that is a form: its button stays in view, and leaving with changes asks first. */
export function FormScreen<Values extends FieldValues>({
  form,
  submit,
  footer,
  ...screen
}: FormScreenProps<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });

  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (form.isSaved()) return navigation.dispatch(action);
    void confirm({
      title: t('kit.discardTitle'),
      message: t('kit.discardMessage'),
      confirmLabel: t('kit.discard'),
      cancelLabel: t('kit.keepEditing'),
      danger: true,
    }).then((confirmed) => confirmed && navigation.dispatch(action));
  });

  return (
    <Screen
      back
      footer={
        <>
          <SubmitButton form={form} {...submit} />
          {footer}
        </>
      }
      {...screen}
    />
  );
}
