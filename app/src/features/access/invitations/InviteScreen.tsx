import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useVisitor } from '@/navigation/useVisitor';
import { useAccount } from '@/store/session';
import { SignInScreen } from '../signIn/SignInScreen';
import { FormInviteCode } from './FormInviteCode';
import { useAcceptInvitationForm } from './useAcceptInvitationForm';

function AcceptInvitation({ code }: { code?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useAccount();
  const form = useAcceptInvitationForm(code);
  return (
    <FormScreen
      form={form}
      title={t('access.acceptInvitation')}
      subtitle={format.phone(user.identifier)}
      submit={{ label: t('access.join') }}
    >
      <FormInviteCode
        form={form}
        name="code"
        label={t('access.inviteCode')}
        hint={t('access.inviteCodeHint')}
      />
    </FormScreen>
  );
}

/** Where an invitation's link leads, signed in or not. */
export function InviteScreen({ route }: ScreenProps<'Invite'>) {
  const code = route.params?.code;
  if (useVisitor() === 'signedOut') return <SignInScreen key={code} route={route} />;
  return <AcceptInvitation key={code} code={code} />;
}
