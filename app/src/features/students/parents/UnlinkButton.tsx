import type { Parent } from '@kursiva/core/contract/students';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/useWrite';
import { Button, confirm, toast } from '@/components';

export function UnlinkButton({ parent, studentId }: { parent: Parent; studentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { send, ...state } = useWrite('unlinkParent');

  async function unlink() {
    const confirmed = await confirm({
      title: t('students.parents.unlinkTitle'),
      message: t('students.parents.unlinkMessage', {
        name: parent.name,
        count: parent.studentIds.length - 1,
      }),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (!confirmed || !(await send({ id: parent.id, studentId }))) return;
    toast(t('students.parents.unlinked'));
    navigation.goBack();
  }

  return (
    <Button
      small
      variant="danger"
      icon="person-remove-outline"
      label={t('students.parents.unlink')}
      onPress={unlink}
      {...state}
    />
  );
}
