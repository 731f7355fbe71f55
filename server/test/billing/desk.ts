import type { Input } from '@kursiva/core/contract';
import type { Page } from '@kursiva/core/contract/fields';
import { createSchool } from '../support/school';
import type { TestServer } from '../support/testServer';

type Mark = 'present' | 'absent' | 'excused' | null;

export async function everyPage<Item>(read: (cursor?: string) => Promise<Page<Item>>) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await read(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** An activated school with a teacher and a student, and short ways to bill and to pay. */
export async function openDesk(server: TestServer) {
  const school = await createSchool(server);
  const { owner, branchId } = school;
  const [teacher, student] = await Promise.all([school.addTeacher(), school.addStudent()]);
  const studentId = student.id;
  await school.activate();
  // Some tests move the clock further than a sign-in lasts.
  await server.query(`update sign_ins set expires_at = '2099-01-01'`);

  const book = async (start: string, given: Partial<Input<'createLessons'>> = {}) => {
    const { lessons } = await owner.call('createLessons', {
      branchId,
      teacherId: teacher.id,
      studentId: given.groupId ? undefined : studentId,
      start,
      durationMin: 60,
      ...given,
    });
    return lessons[0]!;
  };
  const mark = (lesson: { id: string }, given: Mark, markedId = studentId) =>
    owner.call('markAttendance', { id: lesson.id, marks: [{ studentId: markedId, mark: given }] });
  const charges = (filter: Input<'listCharges'> = {}) =>
    everyPage((cursor) => owner.call('listCharges', { limit: 200, ...filter, cursor }));

  return {
    school,
    owner,
    teacher,
    studentId,
    book,
    mark,
    charges,
    plan: (given: Partial<Input<'createPlan'>> = {}) =>
      owner.call('createPlan', {
        studentId,
        type: 'hourly',
        amountKurus: 85_000,
        firstDue: '2027-01-04',
        ...given,
      }),
    plans: async () => (await owner.call('listPlans', { studentId })).items,
    /** A lesson that the student attends. */
    async hold(start: string, given: Partial<Input<'createLessons'>> = {}) {
      const lesson = await book(start, given);
      await mark(lesson, 'present', given.studentId ?? studentId);
      return lesson;
    },
    async group(memberIds = [studentId]) {
      const group = await owner.call('createGroup', {
        name: 'Koro',
        branchId,
        teacherId: teacher.id,
        capacity: 12,
      });
      for (const memberId of memberIds) {
        await owner.call('addGroupMember', { id: group.id, studentId: memberId });
      }
      return group;
    },
    charge: (amountKurus: number, given: Partial<Input<'createCharge'>> = {}) =>
      owner.call('createCharge', {
        studentId,
        description: 'Kitap',
        amountKurus,
        dueDate: '2027-01-31',
        ...given,
      }),
    collect: (
      paid: readonly { id: string }[],
      amountKurus: number,
      method: Input<'createPayment'>['method'] = 'cash',
    ) => owner.call('createPayment', { chargeIds: paid.map(({ id }) => id), amountKurus, method }),
    /** Each charge as `due date, amount, status`. */
    ledger: async (filter?: Input<'listCharges'>) =>
      (await charges(filter)).map((one) => `${one.dueDate} ${one.amountKurus} ${one.status}`),
    balance: () => owner.call('getBalance', { studentId }),
    unpriced: async (pricing: Input<'listLessonPricing'>['pricing'] = 'unpriced') =>
      (await owner.call('listLessonPricing', { pricing })).items.map((item) => item.lessonId),
  };
}

export type Desk = Awaited<ReturnType<typeof openDesk>>;
