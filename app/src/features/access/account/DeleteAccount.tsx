import { useTranslation } from 'react-i18next';
import { refreshAccount } from '@/api/client';
import { useWrite } from '@/api/useWrite';
import { Button, confirm, Notice, toast } from '@/components';
import { forgetOwnMarks } from '@/features/lessons/attendance/markQueue';
import { endSession, setAccount, useAccount } from '@/store/session';

function DeletionRequest() {
  const { t } = useTranslation();
  const { service } = useAccount();
  const { send, ...state } = useWrite('withdrawAccountDeletion');

  async function withdraw() {
    const account = await send({});
    if (account) setAccount(account);
  }

  return (
    <Notice
      tone="warning"
      title={t('access.deletion.requested')}
      text={t('access.deletion.requestedDetail', { contact: service.contactEmail })}
    >
      <Button
        small
        variant="secondary"
        label={t('access.deletion.withdraw')}
        onPress={withdraw}
        {...state}
      />
    </Notice>
  );
}

export function DeleteAccount() {
  const { t } = useTranslation();
  const { user, memberships } = useAccount();
  const { send, ...state } = useWrite('deleteAccount');
  const owned = memberships
    .filter(({ role }) => role === 'owner')
    .map(({ institution }) => institution.name);

  async function deleteAccount() {
    const confirmed = await confirm({
      title: t('access.deletion.title'),
      message: owned.length
        ? t('access.deletion.ownerMessage', { institutions: owned.join(', ') })
        : t('access.deletion.message', { count: memberships.length }),
      confirmLabel: t(owned.length ? 'access.deletion.request' : 'common.delete'),
      danger: true,
    });
    const answer = confirmed && (await send({}));
    if (!answer) return;
    if (answer.outcome === 'requested') return refreshAccount();
    toast(t('access.deletion.done'));
    forgetOwnMarks('waiting', 'refused');
    await endSession();
  }

  if (user.deletionRequested) return <DeletionRequest />;
  return (
    <Button
      small
      variant="danger"
      icon="trash-outline"
      label={t('access.deletion.action')}
      onPress={deleteAccount}
      {...state}
    />
  );
}
