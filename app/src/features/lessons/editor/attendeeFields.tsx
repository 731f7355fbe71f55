import type { Plan } from '@kursiva/core/contract/plans';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { skip, useRead } from '@/api/useRead';
import { SelectField } from '@/components';
import { FormSelect, useField } from '@/components/form';
import { usePlanWords } from '@/features/billing/plans/usePlans';
import { useBranches } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import type { LessonValues } from './lessonValues';
import { useMoveToBranch } from './slotFields';
import type { LessonForm } from './useLessonForm';

/** The contract reports a lesson with nobody in it under the student, and only after other faults. */
function useAttendee(form: LessonForm['form'], name: 'studentId' | 'groupId') {
  const format = useFormat();
  const { isSubmitted } = useFormState({ control: form.control });
  const { value, error } = useField(form, name);
  const { error: underStudent } = useField(form, 'studentId');
  return {
    value,
    error: isSubmitted && !value ? format.refusal({ code: 'required' }) : (error ?? underStudent),
  };
}

interface StudentFieldProps extends LessonForm {
  /** The student that the editor was opened for, who may not be on the first page. */
  initialName?: string;
  /** While the branch is only our guess, the student's own is a better one. */
  followsBranch: boolean;
}

export function StudentField({
  form,
  values,
  change,
  initialName,
  followsBranch,
}: StudentFieldProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const namesBranches = (useBranches()?.length ?? 0) > 1;
  const moveTo = useMoveToBranch(values);
  const found = useRead(
    'listStudents',
    { q: typed.trim() || undefined },
    { debounceMs: 150, keepPrevious: true },
  );
  const students = found.data?.items ?? [];

  function choose(studentId: string) {
    const student = students.find(({ id }) => id === studentId);
    const move = student && followsBranch && !values.room ? moveTo(student.branchId) : {};
    const keepsTeacher = move.teacherId === values.teacherId;
    change({ ...(keepsTeacher && move), studentId, planId: null });
  }

  return (
    <SelectField
      {...useAttendee(form, 'studentId')}
      label={t('common.student')}
      options={students.map(({ id, name, branchName }) => ({
        value: id,
        label: name,
        detail: namesBranches ? branchName : undefined,
      }))}
      valueLabel={initialName}
      loading={found.loading}
      emptyText={t(found.refusal ? 'kit.failed' : 'lessonEditor.noStudents')}
      onSearch={setTyped}
      onChange={choose}
    />
  );
}

export function GroupField({ form, values, change }: LessonForm) {
  const { t } = useTranslation();
  const read = usePagedRead('listGroups', {}, { all: true });
  const groups = read.data?.items ?? [];
  const moveTo = useMoveToBranch(values);

  function choose(groupId: string) {
    const group = groups.find(({ id }) => id === groupId);
    if (group) change({ ...moveTo(group.branchId), groupId, teacherId: group.teacherId });
  }

  return (
    <SelectField
      label={t('common.group')}
      {...useAttendee(form, 'groupId')}
      options={groups.map(({ id, name, teacherName, memberIds, capacity }) => ({
        value: id,
        label: name,
        detail: `${teacherName} · ${memberIds.length}/${capacity}`,
      }))}
      loading={read.loading}
      emptyText={t(read.refusal ? 'kit.failed' : 'lessonEditor.noGroups')}
      onChange={choose}
    />
  );
}

/** The plans to choose from: none, unless a private lesson could be billed under several. */
export function usePlanChoices({ kind, studentId }: LessonValues) {
  const read = usePagedRead('listPlans', kind === 'private' && studentId ? { studentId } : skip, {
    all: true,
  });
  const fitting = read.data?.items.filter(({ live, groupId }) => live && !groupId) ?? [];
  return { plans: fitting.length > 1 ? fitting : [], loading: read.loading };
}

export function PlanField({ form, plans }: LessonForm & { plans: Plan[] }) {
  const { t } = useTranslation();
  const words = usePlanWords();
  return (
    <FormSelect
      form={form}
      name="planId"
      label={t('lessonEditor.plan')}
      hint={t('lessonEditor.planHint')}
      options={plans.map((plan) => ({
        value: plan.id,
        label: words.name(plan),
        detail: words.price(plan),
      }))}
    />
  );
}
