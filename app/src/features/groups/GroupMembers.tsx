import type { GroupDetail, GroupMember } from '@kursiva/core/contract/groups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { Avatar, Card, IconButton, ListRow, Row, SectionHeader, Stack, Tag } from '@/components';
import { space } from '@/constants/theme';
import { usePlanWords } from '@/features/billing/plans/usePlans';
import { LeaveGroupSheet } from './LeaveGroupSheet';

export function GroupMembers({ group }: { group: GroupDetail }) {
  const { t } = useTranslation();
  const [leaver, setLeaver] = useState<GroupMember>();
  return (
    <>
      <SectionHeader title={t('groups.members')} />
      {group.members.length === 0 && (
        <ListRow
          icon="people-outline"
          title={t('groups.noMembers')}
          subtitle={t('groups.noMembersDetail')}
        />
      )}
      {group.members.map((member) => (
        <MemberRow
          key={member.id}
          groupId={group.id}
          member={member}
          onLeave={() => setLeaver(member)}
        />
      ))}
      {leaver && (
        <LeaveGroupSheet group={group} member={leaver} onClose={() => setLeaver(undefined)} />
      )}
    </>
  );
}

interface MemberRowProps {
  groupId: string;
  member: GroupMember;
  onLeave: () => void;
}

/** Leads to the member's plan, or to making one. */
function MemberRow({ groupId, member, onLeave }: MemberRowProps) {
  const { t } = useTranslation();
  const { price } = usePlanWords();
  const navigation = useNavigation();
  const { id: studentId, name, plan, inScope } = member;
  const terms = plan ? price(plan) : t('groups.setPlan');
  const open = () =>
    plan
      ? navigation.navigate('StudentFile', { studentId, screen: 'StudentPlan' })
      : navigation.navigate('PlanEditor', { studentId, groupId });

  return (
    <Card>
      <Row gap={space.tight}>
        <Stack grow>
          <ListRow
            bare
            leading={<Avatar name={name} />}
            title={name}
            subtitle={inScope ? terms : t('groups.otherBranch')}
            trailing={<>{inScope && !plan && <Tag tone="warning" label={t('groups.noPlan')} />}</>}
            onPress={inScope ? open : undefined}
          />
        </Stack>
        <IconButton
          icon="person-remove-outline"
          label={t('groups.leaveNamed', { name })}
          onPress={onLeave}
        />
      </Row>
    </Card>
  );
}
