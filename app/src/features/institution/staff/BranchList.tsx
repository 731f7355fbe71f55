import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { Avatar, ListRow } from '@/components';
import { Loaded } from '@/components/data';
import { useMembership } from '@/store/session';

export function BranchList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useMembership().role === 'owner';
  const branches = usePagedRead('listBranches', {}, { all: true });
  return (
    <Loaded read={branches}>
      {({ items }) =>
        items.map(({ id, name, rooms, opensAt, closesAt }) => (
          <ListRow
            key={id}
            leading={<Avatar icon="business" />}
            title={name}
            subtitle={`${opensAt} – ${closesAt}\n${rooms.join(', ') || t('institution.branches.noRooms')}`}
            onPress={
              isOwner ? () => navigation.navigate('BranchEditor', { branchId: id }) : undefined
            }
          />
        ))
      }
    </Loaded>
  );
}
