import type { Input } from '@kursiva/core/contract';
import type { Lesson, Mark } from '@kursiva/core/contract/lessonRecords';
import { createSchool } from '../support/school';
import type { TestServer } from '../support/testServer';

type LessonFields = Partial<Input<'createLessons'>>;

/** The Monday after the clock's start. */
export const MONDAY = '2027-01-11';

/** A school with two teachers and three students, and short ways to fill and read its timetable. */
export async function createTimetable(
  server: TestServer,
  institution?: Partial<Input<'createInstitution'>>,
) {
  const school = await createSchool(server, institution);
  const { owner, branchId } = school;
  const [deniz, mert, ipek, ada, bora] = await Promise.all([
    school.addTeacher('Deniz Aksoy'),
    school.addTeacher('Mert Kaya'),
    school.addStudent('İpek Işık'),
    school.addStudent('Ada Yılmaz'),
    school.addStudent('Bora Tan'),
  ]);

  /** Unless told otherwise: Deniz and İpek, Monday 10:00–11:00. */
  const draft = (fields: LessonFields = {}) => ({
    branchId,
    teacherId: deniz.id,
    studentId: fields.groupId || fields.makeupItemIds ? undefined : ipek.id,
    start: `${MONDAY}T10:00`,
    durationMin: 60,
    ...fields,
  });
  const bookAll = async (fields?: LessonFields) =>
    (await owner.call('createLessons', draft(fields))).lessons;
  const book = async (fields?: LessonFields) => (await bookAll(fields))[0]!;
  const cancel = ({ id }: Lesson, reason = 'Öğretmen hasta') =>
    owner.call('cancelLesson', { id, reason });

  return {
    ...school,
    deniz,
    mert,
    ipek,
    ada,
    bora,
    draft,
    book,
    bookAll,
    cancel,
    /** Four Mondays, the last on 1 February. */
    bookSeries: async (fields?: LessonFields) =>
      (await bookAll({ repeatUntil: '2027-02-01', ...fields })) as [Lesson, Lesson, Lesson, Lesson],
    /** A cancelled lesson, with its items' ids. */
    async lose(fields?: LessonFields) {
      const lost = await cancel(await book(fields));
      return { lost, itemIds: lost.makeups.map(({ id }) => id) };
    },
    bookMakeup: (makeupItemIds: string[], fields?: LessonFields) =>
      book({ makeupItemIds, start: '2027-01-13T15:00', ...fields }),
    mark: ({ id }: Lesson, mark: Mark | null, studentId = ipek.id) =>
      owner.call('markAttendance', { id, marks: [{ studentId, mark }] }),
    read: ({ id }: Lesson) => owner.call('getLesson', { id }),
    calendar: async (filter: Partial<Input<'listLessons'>> = {}, caller = owner) =>
      (await caller.call('listLessons', { from: MONDAY, to: '2027-02-21', ...filter })).items,
    items: async () => (await owner.call('listMakeups', {})).items,
    async addGroup(members: { id: string }[] = [ipek, ada, bora]) {
      const group = await owner.call('createGroup', {
        name: 'Gitar B',
        branchId,
        teacherId: deniz.id,
        capacity: 6,
      });
      for (const { id } of members)
        await owner.call('addGroupMember', { id: group.id, studentId: id });
      return group;
    },
  };
}

export const startsOf = (lessons: Lesson[]) => lessons.map(({ start }) => start.slice(5, 16));
