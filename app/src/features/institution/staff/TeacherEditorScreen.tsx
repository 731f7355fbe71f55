import type { Teacher } from '@kursiva/core/contract/institution';
import { formatPhone } from '@kursiva/core/rules/phone';
import { useTranslation } from 'react-i18next';
import { skip, useRead } from '@/api/useRead';
import { toast } from '@/components';
import { LoadedScreen } from '@/components/data';
import { FormPhone, FormScreen, FormText, useEndpointForm, useField } from '@/components/form';
import type { ScreenProps } from '@/navigation/routes';
import { useLikelyBranchId } from '../useBranches';
import { BranchChoices } from './BranchChoices';

interface TeacherFormProps {
  teacher?: Teacher;
  onSaved: (teacher: Teacher) => void;
}

function TeacherForm({ teacher, onSaved }: TeacherFormProps) {
  const { t } = useTranslation();
  const likelyBranchId = useLikelyBranchId();
  const form = useEndpointForm(teacher ? 'updateTeacher' : 'createTeacher', {
    values: {
      id: teacher?.id,
      name: teacher?.name ?? '',
      phone: formatPhone(teacher?.phone ?? ''),
      branchIds: teacher?.branchIds ?? (likelyBranchId ? [likelyBranchId] : []),
    },
    onSaved(saved) {
      toast(t('common.saved'));
      onSaved(saved);
    },
  });
  const branchIds = useField(form, 'branchIds');

  return (
    <FormScreen
      form={form}
      title={t(teacher ? 'institution.teachers.edit' : 'institution.teachers.add')}
      subtitle={teacher?.name ?? t('institution.teachers.addHint')}
    >
      <FormText
        form={form}
        name="name"
        label={t('common.fullName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormPhone
        form={form}
        name="phone"
        label={t('common.phone')}
        hint={t('institution.teachers.phoneHint')}
      />
      <BranchChoices {...branchIds} />
    </FormScreen>
  );
}

export function TeacherEditorScreen({ route, navigation }: ScreenProps<'TeacherEditor'>) {
  const { t } = useTranslation();
  const id = route.params?.teacherId;
  const read = useRead('getTeacher', id ? { id } : skip);
  if (!id) {
    return (
      <TeacherForm
        onSaved={(teacher) => navigation.replace('TeacherDetail', { teacherId: teacher.id })}
      />
    );
  }
  return (
    <LoadedScreen read={read} title={t('institution.teachers.edit')}>
      {(teacher) => <TeacherForm teacher={teacher} onSaved={() => navigation.goBack()} />}
    </LoadedScreen>
  );
}
