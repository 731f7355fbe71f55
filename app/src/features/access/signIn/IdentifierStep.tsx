import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Notice } from '@/components';
import { FormText, SubmitButton, useEndpointForm } from '@/components/form';
import { countMarks, useMarkQueue } from '@/features/lessons/attendance/markQueue';
import { useLanguage } from '@/i18n';
import { FormInviteCode } from '../invitations/FormInviteCode';
import { SignInLayout } from './SignInLayout';

type Typed = { identifier: string; inviteCode: string };

interface IdentifierStepProps {
  values: Typed;
  onSent: (sentTo: string, values: Typed) => void;
}

export function IdentifierStep({ values, onSent }: IdentifierStepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useEndpointForm('requestCode', {
    values,
    toInput: ({ identifier }) => ({ identifier, language }),
    onSaved: ({ sentTo }, typed) => onSent(sentTo, typed),
  });
  const identifier = useWatch({ control: form.control, name: 'identifier' });
  // Signing out discards the user's queue, so these marks are left from an expired sign-in.
  const unsentMarkCount = useMarkQueue(({ waiting }) => countMarks(waiting));

  return (
    <SignInLayout title={t('access.signInTitle')} subtitle={t('access.signInHint')}>
      {unsentMarkCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          title={t('lessons.queue.waiting', { count: unsentMarkCount })}
          text={t('lessons.queue.signInToSend')}
        />
      )}
      <FormText
        form={form}
        name="identifier"
        label={t('access.identifier')}
        icon={/^[\d\s+()-]+$/.test(identifier) ? 'call-outline' : 'mail-outline'}
        // An e-mail field in a browser would drop the spaces of a phone number as they are typed.
        keyboardType={Platform.OS === 'web' ? 'default' : 'email-address'}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <FormInviteCode form={form} name="inviteCode" label={t('access.inviteCodeIfAny')} />
      <SubmitButton form={form} label={t('access.sendCode')} iconAfter="arrow-forward" />
    </SignInLayout>
  );
}
