import { useTranslation } from 'react-i18next';
import { refreshAccount } from '@/api/client';
import { toast } from '@/components';
import { useEndpointForm } from '@/components/form';
import { enterMembership } from '@/store/session';

export function useAcceptInvitationForm(code = '') {
  const { t } = useTranslation();
  return useEndpointForm('acceptInvitation', {
    values: { code },
    async onSaved(membership) {
      enterMembership(membership);
      toast(t('access.joined', { institution: membership.institution.name }));
      await refreshAccount();
    },
  });
}
