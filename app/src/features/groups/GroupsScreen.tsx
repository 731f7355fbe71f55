import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { useDisabledReason } from '@/api/useWrite';
import { Button, Screen, type ButtonProps } from '@/components';
import { PagedList } from '@/components/data';
import { BranchFilter } from '@/features/institution/BranchFilter';
import { useBranches, useBranchId } from '@/features/institution/useBranches';
import type { ScreenProps } from '@/navigation/routes';
import { useShowsBack } from '@/navigation/useShowsBack';
import { GroupCard } from './GroupCard';

export function GroupsScreen({ navigation }: ScreenProps<'Groups'>) {
  const { t } = useTranslation();
  const showsBack = useShowsBack();
  const branches = useBranches() ?? [];
  const branchId = useBranchId();
  const groups = usePagedRead('listGroups', { branchId });
  const disabledReason = useDisabledReason('createGroup');
  const mixesBranches = !branchId && branches.length > 1;
  const addAction: ButtonProps = {
    icon: 'add',
    label: t('groups.add'),
    disabledReason,
    onPress: () => navigation.navigate('GroupEditor'),
  };

  return (
    <Screen
      back={showsBack}
      title={t('groups.title')}
      subtitle={t('groups.subtitle')}
      filter={branches.length > 1 && <BranchFilter />}
      footer={groups.data?.items.length ? <Button {...addAction} /> : null}
      scroll={false}
      flush
    >
      <PagedList
        read={groups}
        keyOf={(group) => group.id}
        renderItem={(group) => (
          <GroupCard
            group={group}
            branchName={
              mixesBranches ? branches.find(({ id }) => id === group.branchId)?.name : undefined
            }
            onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
          />
        )}
        empty={{
          icon: 'people-outline',
          text: t('groups.empty'),
          detail: t('groups.emptyDetail'),
          action: addAction,
        }}
      />
    </Screen>
  );
}
