import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/useWrite';
import { Button, EmptyState, Notice, toast } from '@/components';
import { FormText, SubmitButton, useEndpointForm } from '@/components/form';
import { useFormat } from '@/i18n/useFormat';
import { useAccount } from '@/store/session';

/** The second step before a health document. */
export function FreshCode({ onConfirmed }: { onConfirmed: () => void }) {
  const { t } = useTranslation();
  const { language, phone } = useFormat();
  const to = phone(useAccount().user.identifier);
  const { send, ...request } = useWrite('requestConfirmation');
  const [isSent, setSent] = useState(false);
  const form = useEndpointForm('confirmSignIn', { values: { code: '' }, onSaved: onConfirmed });

  async function sendCode() {
    if (!(await send({ language }))) return;
    if (isSent) toast(t('documents.code.resent'));
    setSent(true);
  }

  if (!isSent) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        text={t('documents.code.title')}
        detail={t('documents.code.detail', { to })}
        action={{ ...request, label: t('documents.code.send'), onPress: sendCode }}
      />
    );
  }
  return (
    <>
      <Notice
        tone="accent"
        icon="lock-closed"
        title={t('documents.code.title')}
        text={t('documents.code.sent', { to })}
      />
      <FormText
        form={form}
        name="code"
        label={t('documents.code.label')}
        code
        icon="key-outline"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('documents.code.submit')} />
      <Button
        {...request}
        small
        variant="plain"
        label={t('documents.code.resend')}
        onPress={sendCode}
      />
    </>
  );
}
