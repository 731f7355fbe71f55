import type { Invitation } from '@kursiva/core/contract/access';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/useWrite';
import { Button, Card, Columns, confirm, KeyValue, toast } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { InvitationTag } from './InvitationTag';
import { InviteCodeCard } from './InviteCodeCard';
import { InviteSmsNotice } from './InviteSmsNotice';
import { ResendButton } from './ResendButton';

interface InvitationDetailsProps {
  invitation: Invitation;
  onResent?: (invitation: Invitation) => void;
  onRevoked: () => void;
}

export function InvitationDetails({ invitation, onResent, onRevoked }: InvitationDetailsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { send, ...revoking } = useWrite('revokeInvitation');
  const { id, code, link, status, expiresAt, targetPhone, acceptedBy } = invitation;
  const revoked = status === 'accepted' ? 'access' : 'code';

  async function revoke() {
    const confirmed = await confirm({
      title: t(`access.invitation.revoking.${revoked}.title`),
      message: t(`access.invitation.revoking.${revoked}.message`, {
        name: invitation.name ?? format.phone(targetPhone),
      }),
      confirmLabel: t(`access.invitation.revoking.${revoked}.action`),
      danger: true,
    });
    if (!confirmed || !(await send({ id }))) return;
    toast(t(`access.invitation.revoking.${revoked}.done`));
    onRevoked();
  }

  return (
    <>
      {code && link ? (
        <>
          <InviteCodeCard code={code} link={link} expiresAt={expiresAt} />
          <InviteSmsNotice phone={targetPhone} />
        </>
      ) : null}
      <Card>
        <KeyValue label={t('access.invitation.state')} value={<InvitationTag status={status} />} />
        <KeyValue label={t('common.phone')} value={format.phone(targetPhone)} />
        {acceptedBy ? (
          <KeyValue label={t('access.invitation.acceptedBy')} value={format.phone(acceptedBy)} />
        ) : null}
      </Card>
      <Columns>
        {status !== 'accepted' && <ResendButton invitation={invitation} onResent={onResent} />}
        <Button
          small
          variant="danger"
          icon="close-circle-outline"
          label={t(`access.invitation.revoking.${revoked}.action`)}
          onPress={revoke}
          {...revoking}
        />
      </Columns>
    </>
  );
}
