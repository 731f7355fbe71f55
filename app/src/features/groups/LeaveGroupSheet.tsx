import type { Group, GroupMember } from '@kursiva/core/contract/groups';
import { useTranslation } from 'react-i18next';
import { Avatar, Text, toast } from '@/components';
import { FormSheet, FormSwitch, useEndpointForm } from '@/components/form';

interface LeaveGroupSheetProps {
  group: Group;
  member: GroupMember;
  onClose: () => void;
}

export function LeaveGroupSheet({ group, member, onClose }: LeaveGroupSheetProps) {
  const { t } = useTranslation();
  const { name, plan } = member;
  const form = useEndpointForm('removeGroupMember', {
    values: { id: group.id, studentId: member.id, voidInstalmentsNotDue: false },
    onSaved() {
      toast(t('groups.left', { name }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={group.name}
      submit={{ label: t('groups.leave'), variant: 'destructive' }}
      onClose={onClose}
    >
      <Text>{t('groups.leaveEffect')}</Text>
      {plan && <Text>{t('groups.leaveEndsPlan')}</Text>}
      {plan?.type === 'fixed' && (
        <FormSwitch form={form} name="voidInstalmentsNotDue" label={t('groups.voidInstalments')} />
      )}
    </FormSheet>
  );
}
