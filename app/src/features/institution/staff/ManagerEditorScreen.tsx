import type { Invitation } from '@kursiva/core/contract/access';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemIn } from '@/api/itemIn';
import { usePagedRead } from '@/api/usePagedRead';
import { toast } from '@/components';
import { LoadedScreen } from '@/components/data';
import { FormPhone, FormScreen, FormText, useEndpointForm, useField } from '@/components/form';
import { InvitationDetails } from '@/features/access/invitations/InvitationDetails';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useLikelyBranchId } from '../useBranches';
import { BranchChoices } from './BranchChoices';

function InviteManager({ onInvited }: { onInvited: (invitation: Invitation) => void }) {
  const { t } = useTranslation();
  const likelyBranchId = useLikelyBranchId();
  const form = useEndpointForm('createInvitation', {
    values: {
      role: 'manager',
      name: '',
      targetPhone: '',
      branchIds: likelyBranchId ? [likelyBranchId] : [],
    },
    onSaved: onInvited,
  });
  const branchIds = useField(form, 'branchIds');
  return (
    <FormScreen
      form={form}
      title={t('institution.managers.add')}
      subtitle={t('institution.managers.addHint')}
      submit={{ label: t('access.invitation.invite'), icon: 'paper-plane-outline' }}
    >
      <FormText
        form={form}
        name="name"
        label={t('common.fullName')}
        placeholder={t('students.optional')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormPhone form={form} name="targetPhone" label={t('common.phone')} />
      <BranchChoices {...branchIds} hint={t('institution.managers.rights')} />
    </FormScreen>
  );
}

function InvitedManager({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const form = useEndpointForm('assignManagerBranches', {
    values: { id: invitation.id, branchIds: invitation.branchIds },
    onSaved() {
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  const branchIds = useField(form, 'branchIds');
  return (
    <FormScreen
      form={form}
      title={invitation.name ?? format.phone(invitation.targetPhone)}
      subtitle={t('common.roles.manager')}
    >
      <InvitationDetails invitation={invitation} onRevoked={() => navigation.goBack()} />
      <BranchChoices {...branchIds} hint={t('institution.managers.rights')} />
    </FormScreen>
  );
}

export function ManagerEditorScreen({ route, navigation }: ScreenProps<'ManagerEditor'>) {
  const { t } = useTranslation();
  const id = route.params?.invitationId;
  const managers = usePagedRead('listInvitations', { role: 'manager' }, { all: true });
  // Shown until the refreshed list holds it.
  const [justInvited, setJustInvited] = useState<Invitation>();

  function show(invitation: Invitation) {
    setJustInvited(invitation);
    navigation.setParams({ invitationId: invitation.id });
  }

  if (!id) return <InviteManager onInvited={show} />;
  const read = itemIn(managers, id);
  return (
    <LoadedScreen
      read={{ ...read, data: read.data ?? justInvited }}
      title={t('common.roles.manager')}
    >
      {(invitation) => <InvitedManager invitation={invitation} />}
    </LoadedScreen>
  );
}
