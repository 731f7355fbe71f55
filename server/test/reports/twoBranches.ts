import type { Input } from '@kursiva/core/contract';
import type { Lesson, Mark } from '@kursiva/core/contract/lessonRecords';
import type { School } from '../support/school';

/** Deniz teaches İpek in Kadıköy, and Mert teaches Bora in Beşiktaş. */
export async function withTwoBranches(school: School) {
  const { owner, branchId } = school;
  const besiktas = (await school.addBranch()).id;
  const deniz = await school.addTeacher('Deniz Aksoy');
  const mert = await school.addTeacher('Mert Kaya', [besiktas]);
  const ipek = await school.addStudent('İpek Işık');
  const bora = await school.addStudent('Bora Tan', besiktas);

  async function book(start: string, fields: Partial<Input<'createLessons'>> = {}) {
    const { lessons } = await owner.call('createLessons', {
      branchId,
      teacherId: deniz.id,
      studentId: fields.groupId ? null : ipek.id,
      start,
      durationMin: 60,
      ...fields,
    });
    return lessons[0]!;
  }

  return {
    ...school,
    besiktas,
    deniz,
    mert,
    ipek,
    bora,
    book,
    bookBora: (start: string) =>
      book(start, { branchId: besiktas, teacherId: mert.id, studentId: bora.id }),
    mark: (lesson: Lesson, ...marks: Mark[]) =>
      owner.call('markAttendance', {
        id: lesson.id,
        marks: marks.map((mark, index) => ({ studentId: lesson.roster[index]!.studentId, mark })),
      }),
    /** Gives the ids of the make-up items. */
    async cancel(lesson: Lesson) {
      const { makeups } = await owner.call('cancelLesson', { id: lesson.id, reason: 'Hasta' });
      return makeups.map(({ id }) => id);
    },
    async addGroup(...memberIds: string[]) {
      const fields = { name: 'Gitar A', branchId, teacherId: deniz.id, capacity: 6 };
      const { id } = await owner.call('createGroup', fields);
      for (const studentId of memberIds) await owner.call('addGroupMember', { id, studentId });
      return id;
    },
    charge: (
      student: { id: string },
      amountKurus: number,
      dueDate: string,
      description = 'Kitap',
    ) => owner.call('createCharge', { studentId: student.id, amountKurus, dueDate, description }),
    collect: (charges: { id: string }[], amountKurus: number) =>
      owner.call('createPayment', {
        chargeIds: charges.map(({ id }) => id),
        amountKurus,
        method: 'cash',
      }),
  };
}
