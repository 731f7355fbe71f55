import type { Invitation } from '@kursiva/core/contract/access';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/useWrite';
import { Button, toast } from '@/components';

interface ResendButtonProps {
  invitation: Invitation;
  onResent?: (invitation: Invitation) => void;
}

export function ResendButton({ invitation, onResent }: ResendButtonProps) {
  const { t } = useTranslation();
  const { send, ...state } = useWrite('resendInvitation');

  async function resend() {
    const resent = await send({ id: invitation.id });
    if (!resent) return;
    toast(t('access.invitation.resent'));
    onResent?.(resent);
  }

  return (
    <Button
      small
      variant="secondary"
      icon="refresh"
      label={t('access.invitation.resend')}
      onPress={resend}
      {...state}
    />
  );
}
