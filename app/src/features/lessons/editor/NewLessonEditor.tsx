import { localDate, localDateTime } from '@kursiva/core/contract/fields';
import { DEFAULT_HOURS } from '@kursiva/core/contract/institution';
import { dateOf, mondayOf, plusDays } from '@kursiva/core/rules/dates';
import { plusWeeks } from '@kursiva/core/rules/recurrence';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { skip, useRead } from '@/api/useRead';
import { Columns } from '@/components';
import { FormSegmented } from '@/components/form';
import { useBranches, useBranchId, useTeachers } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import type { Routes } from '@/navigation/routes';
import { useNow } from '@/store/clock';
import { GroupField, PlanField, StudentField, usePlanChoices } from './attendeeFields';
import { EditorFrame } from './EditorFrame';
import { BLANK, bookingOf, usualStart, type LessonValues } from './lessonValues';
import { RepeatShortcuts, RepeatUntilField, USUAL_WEEKS } from './repeatFields';
import { BranchChoice, DurationField, RoomField, StartField, TeacherField } from './slotFields';
import { useBookingCheck } from './useBookingCheck';
import { useLessonForm } from './useLessonForm';

type Prefill = NonNullable<Routes['LessonEditor']>;

/** Fills in all that follows from where the editor was opened. */
function usePrefilled(prefill: Prefill) {
  const [openedAt] = useState(useNow().now);
  const branches = useBranches() ?? [];
  const teachers = useTeachers({ active: true }) ?? [];
  const filteredBranchId = useBranchId();
  const student = useRead('getStudent', prefill.studentId ? { id: prefill.studentId } : skip).data;
  const group = useRead('getGroup', prefill.groupId ? { id: prefill.groupId } : skip).data;

  const wantedTeacherId = prefill.teacherId ?? group?.teacherId;
  const teacher = teachers.find(({ id }) => id === wantedTeacherId);
  const likely = [group?.branchId, prefill.branchId, student?.branchId, filteredBranchId].find(
    Boolean,
  );
  const branch =
    branches.find(({ id }) => id === likely) ??
    branches.find(({ id }) => teacher?.branchIds.includes(id) ?? true);
  const local = teachers.filter(({ branchIds }) => branch && branchIds.includes(branch.id));

  const initial: LessonValues = {
    ...BLANK,
    kind: prefill.groupId ? 'group' : 'private',
    branchId: branch?.id ?? null,
    teacherId: local.find(({ id }) => id === wantedTeacherId || local.length === 1)?.id ?? null,
    studentId: prefill.studentId ?? null,
    groupId: prefill.groupId ?? null,
    room: prefill.room ?? null,
    start:
      localDateTime.safeParse(prefill.start).data ??
      usualStart(openedAt, branch ?? DEFAULT_HOURS, localDate.safeParse(prefill.date).data),
  };
  return { initial, studentName: student?.name, isBranchGuessed: !likely };
}

export function NewLessonEditor({ prefill }: { prefill: Prefill }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { initial, studentName, isBranchGuessed } = usePrefilled(prefill);
  const editor = useLessonForm('createLessons', initial, bookingOf);
  const { form, values } = editor;
  const { plans, loading: loadingPlans } = usePlanChoices(values);
  const first = dateOf(values.start);
  // Counting whole weeks keeps the number of lessons when the weekday changes.
  const firstSunday = plusDays(mondayOf(first), 6);
  const missingPlan = plans.length > 0 && !values.planId ? t('lessonEditor.choosePlan') : undefined;

  return (
    <EditorFrame
      editor={editor}
      {...useBookingCheck(values)}
      title={t('lessonEditor.newTitle')}
      subtitle={format.day(values.start)}
      actions={<BranchChoice {...editor} />}
      waitsFor={loadingPlans ? t('lessonEditor.checking') : missingPlan}
    >
      <FormSegmented
        form={form}
        name="kind"
        label={t('lessonEditor.kind')}
        options={[
          { value: 'private', label: t('lessonEditor.private') },
          { value: 'group', label: t('lessonEditor.groupLesson') },
        ]}
      />
      <Columns>
        {values.kind === 'group' ? (
          <GroupField {...editor} />
        ) : (
          <StudentField
            {...editor}
            initialName={studentName}
            followsBranch={isBranchGuessed && values.branchId === initial.branchId}
          />
        )}
        <TeacherField {...editor} anyBranch={values.kind === 'private'} />
      </Columns>
      {plans.length > 0 && <PlanField {...editor} plans={plans} />}
      <Columns>
        <StartField {...editor} />
        <DurationField {...editor} />
      </Columns>
      <Columns>
        <RoomField {...editor} />
        <RepeatUntilField {...editor} first={first} optional />
      </Columns>
      <RepeatShortcuts
        {...editor}
        ends={[
          { label: t('lessonEditor.once'), date: null },
          ...USUAL_WEEKS.map((weeks) => ({
            label: t('lessonEditor.weeks', { weeks }),
            date: plusWeeks(firstSunday, weeks - 1),
          })),
        ]}
      />
    </EditorFrame>
  );
}
