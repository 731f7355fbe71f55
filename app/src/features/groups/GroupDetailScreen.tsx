import type { GroupDetail } from '@kursiva/core/contract/groups';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead, type Read } from '@/api/useRead';
import { useDisabledReason } from '@/api/useWrite';
import { Button, IconButton, Screen, SummaryCard } from '@/components';
import { LoadedScreen } from '@/components/data';
import { useBranches } from '@/features/institution/useBranches';
import { dotted } from '@/i18n/dotted';
import type { ScreenProps } from '@/navigation/routes';
import { AddMemberSheet } from './AddMemberSheet';
import { GroupMembers } from './GroupMembers';
import { GroupSchedule } from './GroupSchedule';
import { RemoveGroupButton } from './RemoveGroupButton';
import { SeatsTag } from './SeatsTag';

export function GroupDetailScreen({ route }: ScreenProps<'GroupDetail'>) {
  const { t } = useTranslation();
  const read = useRead('getGroup', { id: route.params.groupId });
  return (
    <LoadedScreen read={read} title={t('common.group')}>
      {(group) => <LoadedGroup group={group} read={read} />}
    </LoadedScreen>
  );
}

function LoadedGroup({ group, read }: { group: GroupDetail; read: Read<GroupDetail> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const branch = useBranches()?.find(({ id }) => id === group.branchId);
  const disabledReason = useDisabledReason('addGroupMember');
  const [isAdding, setIsAdding] = useState(false);
  const taken = group.members.length;

  return (
    <Screen
      back
      title={group.name}
      subtitle={dotted(group.teacherName, branch?.name)}
      onRefresh={read.refresh}
      refreshing={read.refreshing}
      actions={
        <IconButton
          icon="create-outline"
          label={t('groups.editTitle')}
          onPress={() => navigation.navigate('GroupEditor', { groupId: group.id })}
        />
      }
      footer={
        <Button
          icon="person-add-outline"
          label={t('groups.addMember')}
          disabledReason={disabledReason}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <SummaryCard
        label={t('groups.seatsTaken')}
        value={t('groups.seats', { taken, capacity: group.capacity })}
        badge={<SeatsTag group={group} />}
        progress={taken / group.capacity}
      />
      <GroupSchedule group={group} />
      <GroupMembers group={group} />
      <RemoveGroupButton group={group} />
      {isAdding && <AddMemberSheet group={group} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
