import type { Invitation } from '@kursiva/core/contract/access';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/useWrite';
import { Button } from '@/components';
import { FormPhone, FormSheet, useEndpointForm } from '@/components/form';

export interface Invitee {
  role: 'teacher' | 'parent' | 'student';
  person: { id: string; name: string; phone?: string | null };
}

interface InviteButtonProps extends Invitee {
  onInvited: (invitation: Invitation) => void;
}

function PhoneSheet({
  role,
  person,
  onInvited,
  onClose,
}: InviteButtonProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useEndpointForm('createInvitation', {
    values: { role, personId: person.id, targetPhone: '' },
    onSaved(invitation) {
      onClose();
      onInvited(invitation);
    },
  });
  return (
    <FormSheet
      form={form}
      title={person.name}
      subtitle={t('access.invitation.phoneHint')}
      submit={{ label: t('access.invitation.invite') }}
      onClose={onClose}
    >
      <FormPhone
        form={form}
        name="targetPhone"
        label={t('common.phone')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

/** Invites in one tap, or asks for a phone number where none is known. */
export function InviteButton(props: InviteButtonProps) {
  const { role, person, onInvited } = props;
  const { t } = useTranslation();
  const { send, ...state } = useWrite('createInvitation');
  const [askingPhone, setAskingPhone] = useState(false);

  async function invite() {
    if (!person.phone) return setAskingPhone(true);
    const invitation = await send({ role, personId: person.id, targetPhone: person.phone });
    if (invitation) onInvited(invitation);
  }

  return (
    <>
      <Button
        small
        variant="secondary"
        icon="paper-plane-outline"
        label={t('access.invitation.invite')}
        onPress={invite}
        {...state}
      />
      {askingPhone && <PhoneSheet {...props} onClose={() => setAskingPhone(false)} />}
    </>
  );
}
