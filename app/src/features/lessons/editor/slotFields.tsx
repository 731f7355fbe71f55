import { durationMin } from '@kursiva/core/contract/lessons';
import { useTranslation } from 'react-i18next';
import { Columns, PillSelect, SelectField } from '@/components';
import { FormDateTime, FormSelect, FormStepper, useField } from '@/components/form';
import { useBranches, useTeachers } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import type { LessonValues } from './lessonValues';
import type { LessonForm } from './useLessonForm';

const QUARTER_HOUR = 15;

/** What a move to a branch changes: rooms and groups belong to one, and a teacher to some. */
export function useMoveToBranch(values: LessonValues) {
  const teacher = useTeachers({ active: true })?.find(({ id }) => id === values.teacherId);
  return (branchId: string): Partial<LessonValues> =>
    branchId === values.branchId
      ? {}
      : {
          branchId,
          room: null,
          groupId: null,
          teacherId: teacher?.branchIds.includes(branchId) ? teacher.id : null,
        };
}

export function BranchChoice({ values, change }: LessonForm) {
  const { t } = useTranslation();
  const branches = useBranches() ?? [];
  const moveTo = useMoveToBranch(values);
  if (branches.length < 2) return null;
  return (
    <PillSelect
      label={t('common.branch')}
      options={branches.map(({ id, name }) => ({ value: id, label: name }))}
      value={values.branchId}
      onChange={(branchId) => change(moveTo(branchId))}
    />
  );
}

interface TeacherFieldProps extends LessonForm {
  /** Also offers the other branches' teachers; choosing one takes the lesson there. */
  anyBranch?: boolean;
}

export function TeacherField({ form, values, change, anyBranch }: TeacherFieldProps) {
  const { t } = useTranslation();
  const teachers = useTeachers({ active: true });
  const branches = useBranches() ?? [];
  const moveTo = useMoveToBranch(values);
  const options = (teachers ?? []).map(({ id, name, branchIds }) => {
    const isLocal = branchIds.some((branchId) => branchId === values.branchId);
    const elsewhere = isLocal
      ? undefined
      : branches.find((branch) => branchIds.includes(branch.id));
    return { value: id, label: name, detail: elsewhere?.name, isLocal, elsewhere };
  });

  function choose(teacherId: string) {
    const elsewhere = options.find(({ value }) => value === teacherId)?.elsewhere;
    change({ ...(elsewhere && moveTo(elsewhere.id)), teacherId });
  }

  return (
    <SelectField
      {...useField(form, 'teacherId')}
      label={t('common.teacher')}
      loading={!teachers}
      emptyText={t('lessonEditor.noTeachers')}
      options={[
        ...options.filter(({ isLocal }) => isLocal),
        ...options.filter(({ elsewhere }) => anyBranch && elsewhere),
      ]}
      onChange={choose}
    />
  );
}

export function RoomField({ form, values }: LessonForm) {
  const { t } = useTranslation();
  const rooms = useBranches()?.find(({ id }) => id === values.branchId)?.rooms ?? [];
  return (
    <FormSelect
      form={form}
      name="room"
      label={t('common.room')}
      valueLabel={values.room ?? undefined}
      options={[
        { value: null, label: t('lessonEditor.noRoom') },
        ...rooms.map((room) => ({ value: room, label: room })),
      ]}
    />
  );
}

export function StartField({ form }: LessonForm) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <FormDateTime
      form={form}
      name="start"
      label={t('lessonEditor.start')}
      display={format.dateTime}
    />
  );
}

export function DurationField({ form }: LessonForm) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <FormStepper
      form={form}
      name="durationMin"
      label={t('lessonEditor.duration')}
      min={durationMin.minValue ?? 0}
      max={durationMin.maxValue ?? Infinity}
      step={QUARTER_HOUR}
      format={format.duration}
    />
  );
}

/** When, how long, with whom and where, for a lesson whose students are settled. */
export function SlotFields(editor: LessonForm) {
  return (
    <>
      <Columns>
        <StartField {...editor} />
        <DurationField {...editor} />
      </Columns>
      <Columns>
        <TeacherField {...editor} />
        <RoomField {...editor} />
      </Columns>
    </>
  );
}
