import type { Invitation } from '@kursiva/core/contract/access';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Icon, ListRow, Row, Sheet } from '@/components';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import { InvitationDetails } from './InvitationDetails';
import { InvitationTag } from './InvitationTag';
import { InviteButton, type Invitee } from './InviteButton';
import { ResendButton } from './ResendButton';

/** Whether a person can use the app, and the way to invite them. It stands in a `Card`. */
export function AppAccess({ role, person, invitations }: Invitee & { invitations: Invitation[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [opened, setOpened] = useState<Invitation>();
  const close = () => setOpened(undefined);
  const own = invitations.filter(({ personId }) => personId === person.id);
  const unused = own.find(({ status }) => status !== 'accepted');

  return (
    <>
      {own.length === 0 && (
        <ListRow
          bare
          title={t('access.invitation.appAccess')}
          subtitle={t('access.invitation.notInvited')}
          trailing={<InviteButton role={role} person={person} onInvited={setOpened} />}
        />
      )}
      {own.map((invitation) => (
        <ListRow
          key={invitation.id}
          bare
          title={t('access.invitation.appAccess')}
          subtitle={format.phone(invitation.acceptedBy ?? invitation.targetPhone)}
          trailing={
            <Row gap={space.tight}>
              <InvitationTag status={invitation.status} />
              <Icon name="chevron-forward" tone="muted" />
            </Row>
          }
          onPress={() => setOpened(invitation)}
        />
      ))}
      {unused && <ResendButton invitation={unused} onResent={setOpened} />}
      {opened && (
        <Sheet
          title={person.name}
          subtitle={t(`common.roles.${role}`)}
          leading={<Avatar name={person.name} />}
          onClose={close}
        >
          <InvitationDetails invitation={opened} onResent={setOpened} onRevoked={close} />
        </Sheet>
      )}
    </>
  );
}
