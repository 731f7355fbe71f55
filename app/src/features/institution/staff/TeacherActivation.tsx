import type { Teacher } from '@kursiva/core/contract/institution';
import type { Refusal } from '@kursiva/core/contract/refusal';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/useWrite';
import { Button, confirm, toast } from '@/components';
import { useFormat } from '@/i18n/useFormat';

export function TeacherActivation({ teacher: { id, name, active } }: { teacher: Teacher }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  async function explain(refusal: Refusal) {
    const message = format.refusal(refusal);
    if (refusal.code !== 'teacher_has_work') return toast(message, 'danger');
    const handsOver = await confirm({
      title: t('institution.teachers.handOverFirst'),
      message,
      confirmLabel: t('institution.teachers.handOver'),
    });
    if (handsOver) navigation.navigate('TeacherAway', { teacherId: id, handover: true });
  }

  const { send, ...state } = useWrite('updateTeacher', {
    onRefused: (refusal) => void explain(refusal),
  });

  async function activate() {
    if (await send({ id, active: true })) toast(t('institution.teachers.activated'));
  }

  async function deactivate() {
    const confirmed = await confirm({
      title: t('institution.teachers.deactivateTitle'),
      message: t('institution.teachers.deactivateMessage', { name }),
      confirmLabel: t('institution.teachers.deactivate'),
      danger: true,
    });
    if (confirmed && (await send({ id, active: false })))
      toast(t('institution.teachers.deactivated'));
  }

  return active ? (
    <Button
      small
      variant="danger"
      icon="person-remove-outline"
      label={t('institution.teachers.deactivate')}
      onPress={deactivate}
      {...state}
    />
  ) : (
    <Button label={t('institution.teachers.activate')} onPress={activate} {...state} />
  );
}
