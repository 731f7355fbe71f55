import type { Student } from '@kursiva/core/contract/students';
import { useTranslation } from 'react-i18next';
import { skip, useRead } from '@/api/useRead';
import { toast } from '@/components';
import { LoadedScreen } from '@/components/data';
import { FormDate, FormScreen, FormSelect, FormText, useEndpointForm } from '@/components/form';
import { useBranches, useLikelyBranchId } from '@/features/institution/useBranches';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/store/clock';

interface StudentFormProps {
  student?: Student;
  onSaved: (student: Student) => void;
}

function StudentForm({ student, onSaved }: StudentFormProps) {
  const { t } = useTranslation();
  const { today } = useNow();
  const branches = useBranches();
  const likelyBranchId = useLikelyBranchId();
  const form = useEndpointForm(student ? 'updateStudent' : 'createStudent', {
    values: {
      id: student?.id,
      name: student?.name ?? '',
      branchId: student?.branchId ?? likelyBranchId ?? null,
      birthDate: student?.birthDate ?? null,
    },
    onSaved(saved) {
      toast(t('common.saved'));
      onSaved(saved);
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(student ? 'students.edit' : 'students.new')}
      subtitle={student?.name ?? t('students.newHint')}
    >
      <FormText
        form={form}
        name="name"
        label={t('common.fullName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormSelect
        form={form}
        name="branchId"
        label={t('common.branch')}
        options={branches?.map(({ id, name }) => ({ value: id, label: name })) ?? []}
        loading={!branches}
      />
      <FormDate
        form={form}
        name="birthDate"
        label={t('students.birthDate')}
        placeholder={t('students.optional')}
        max={today}
        optional
      />
    </FormScreen>
  );
}

export function StudentEditorScreen({ route, navigation }: ScreenProps<'StudentEditor'>) {
  const { t } = useTranslation();
  const id = route.params?.studentId;
  const read = useRead('getStudent', id ? { id } : skip);
  if (!id) {
    return (
      <StudentForm
        onSaved={(student) =>
          navigation.replace('StudentFile', { studentId: student.id, screen: 'StudentParents' })
        }
      />
    );
  }
  return (
    <LoadedScreen read={read} title={t('students.edit')}>
      {(student) => <StudentForm student={student} onSaved={() => navigation.goBack()} />}
    </LoadedScreen>
  );
}
