import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { Avatar, EmptyState, ListRow } from '@/components';
import { Loaded } from '@/components/data';
import { InvitationTag } from '@/features/access/invitations/InvitationTag';
import { useFormat } from '@/i18n/useFormat';
import { useBranchNames } from '../useBranches';

export function ManagerList() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const branchNames = useBranchNames();
  const managers = usePagedRead('listInvitations', { role: 'manager' }, { all: true });
  if (managers.data?.items.length === 0) {
    return (
      <EmptyState
        icon="briefcase-outline"
        text={t('institution.managers.empty')}
        detail={t('institution.managers.rights')}
      />
    );
  }
  return (
    <Loaded read={managers}>
      {({ items }) =>
        items.map(({ id, name, targetPhone, branchIds, status }) => (
          <ListRow
            key={id}
            leading={name ? <Avatar name={name} /> : <Avatar icon="person" />}
            title={name ?? format.phone(targetPhone)}
            subtitle={branchNames(branchIds)}
            trailing={<InvitationTag status={status} />}
            onPress={() => navigation.navigate('ManagerEditor', { invitationId: id })}
          />
        ))
      }
    </Loaded>
  );
}
