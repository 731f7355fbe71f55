import { useTranslation } from 'react-i18next';
import { Button, Columns, Divider } from '@/components';
import { SubmitButton } from '@/components/form';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/store/session';
import { useSignOut } from '../account/useSignOut';
import { FormInviteCode } from '../invitations/FormInviteCode';
import { useAcceptInvitationForm } from '../invitations/useAcceptInvitationForm';
import { SignInLayout } from './SignInLayout';

export function NoMembershipScreen({ navigation }: ScreenProps<'NoMembership'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useAccount();
  const form = useAcceptInvitationForm();
  const signOut = useSignOut();

  return (
    <SignInLayout
      title={format.refusal({ code: 'no_membership' })}
      subtitle={t('access.noMembership', { identifier: format.phone(user.identifier) })}
    >
      <FormInviteCode form={form} name="code" label={t('access.inviteCode')} />
      <SubmitButton form={form} label={t('access.join')} />
      <Divider />
      <Button
        variant="secondary"
        icon="business-outline"
        label={t('access.setUpInstitution')}
        onPress={() => navigation.navigate('InstitutionSetup')}
      />
      <Columns least={100}>
        <Button
          small
          variant="plain"
          label={t('navigation.account')}
          onPress={() => navigation.navigate('Account')}
        />
        <Button small variant="plain" label={t('access.signOut')} onPress={signOut} />
      </Columns>
    </SignInLayout>
  );
}
