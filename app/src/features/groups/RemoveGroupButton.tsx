import type { GroupDetail } from '@kursiva/core/contract/groups';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/useWrite';
import { Button, confirm, toast } from '@/components';

export function RemoveGroupButton({ group }: { group: GroupDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removal = useWrite('removeGroup');

  async function remove() {
    const lessons = group.schedule.reduce((sum, entry) => sum + entry.lessons, 0);
    const confirmed = await confirm({
      title: t('groups.removeQuestion', { name: group.name }),
      message: t('groups.removeEffect', { members: group.members.length, lessons }),
      confirmLabel: t('groups.remove'),
      danger: true,
    });
    if (!confirmed || !(await removal.send({ id: group.id }))) return;
    toast(t('groups.removed'));
    navigation.goBack();
  }

  return (
    <Button
      small
      variant="danger"
      icon="trash-outline"
      label={t('groups.remove')}
      busy={removal.busy}
      disabledReason={removal.disabledReason}
      onPress={remove}
    />
  );
}
