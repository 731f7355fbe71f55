import type { Input } from '@kursiva/core/contract';
import { createSchool } from '../support/school';
import type { TestServer } from '../support/testServer';

/** A school with one teacher, one student and a parent who takes SMS. */
export async function createFamily(server: TestServer) {
  const school = await createSchool(server);
  const { owner, branchId } = school;
  const teacher = await school.addTeacher();
  const student = await school.addStudent();
  const parent = await school.addParent([student.id]);

  return {
    ...school,
    teacher,
    student,
    parent,
    charge: (dueDate: string, amountKurus = 50_000, studentId = student.id) =>
      owner.call('createCharge', { studentId, description: 'Kitap', amountKurus, dueDate }),
    async lesson(start: string, fields: Partial<Input<'createLessons'>> = {}) {
      const lesson = { branchId, teacherId: teacher.id, studentId: student.id, durationMin: 30 };
      return (await owner.call('createLessons', { ...lesson, start, ...fields })).lessons[0];
    },
    async addSibling(name = 'Can Işık', inBranchId = branchId) {
      const sibling = await school.addStudent(name, inBranchId);
      await school.addParent([sibling.id], { phone: parent.phone, linkKnownPhone: true });
      return sibling;
    },
    signInParent: () => school.join('parent', { personId: parent.id }),
    texts: () => server.outbox.deliveredTo(parent.phone ?? '').map((sms) => sms.text),
    log: async (filter: Input<'listSms'> = {}) => (await owner.call('listSms', filter)).items,
  };
}

/** Sets the clock to a time in Istanbul and sweeps. */
export async function sweepAt(server: TestServer, localTime: string) {
  server.clock.set(`${localTime}:00+03:00`);
  await server.sweep();
}
