import { LIMITS } from '@kursiva/core/rules/limits';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useWrite } from '@/api/useWrite';
import { Button, Stack, toast } from '@/components';
import { FormText, SubmitButton, useEndpointForm } from '@/components/form';
import { useFormat } from '@/i18n/useFormat';
import { startSession } from '@/store/session';
import { FormInviteCode } from '../invitations/FormInviteCode';
import { SignInLayout } from './SignInLayout';

/** A new code replaces the last, so that one is given time to arrive. */
const RESEND_AFTER_SECONDS = 30;

function ResendButton({ identifier }: { identifier: string }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const request = useWrite('requestCode');
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  // Derived from the clock: timers are suspended while the user reads the code in another app.
  const elapsedSeconds = Math.round(Math.max(now - sentAt, 0) / 1000);
  const seconds = RESEND_AFTER_SECONDS - elapsedSeconds;

  useEffect(() => {
    const countdown = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(countdown);
  }, []);

  async function resend() {
    if (!(await request.send({ identifier, language }))) return;
    setSentAt(Date.now());
    toast(t('access.codeResent'));
  }

  return (
    <Button
      small
      variant="plain"
      label={seconds > 0 ? t('access.resendCodeIn', { seconds }) : t('access.resendCode')}
      disabled={seconds > 0}
      busy={request.busy}
      onPress={resend}
    />
  );
}

interface CodeStepProps {
  identifier: string;
  inviteCode: string;
  onBack: () => void;
}

export function CodeStep({ identifier, inviteCode, onBack }: CodeStepProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useEndpointForm('verifyCode', {
    values: { identifier, code: '', inviteCode },
    onSaved: ({ token, joinedMembershipId, ...account }) =>
      startSession(token, account, joinedMembershipId),
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => backButton.remove();
  }, [onBack]);

  return (
    <SignInLayout
      title={t('access.codeTitle')}
      subtitle={t('access.codeSent', { to: format.phone(identifier), minutes: LIMITS.codeMinutes })}
    >
      <FormText
        form={form}
        name="code"
        label={t('access.code')}
        code
        icon="key-outline"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      {inviteCode.trim() !== '' && (
        <FormInviteCode form={form} name="inviteCode" label={t('access.inviteCodeIfAny')} />
      )}
      <SubmitButton form={form} label={t('access.signIn')} />
      <Stack gap={0}>
        <ResendButton identifier={identifier} />
        <Button small variant="plain" label={t('access.changeIdentifier')} onPress={onBack} />
      </Stack>
    </SignInLayout>
  );
}
