import type { Input } from '@kursiva/core/contract';
import { createSchool } from '../support/school';
import type { TestServer } from '../support/testServer';

export const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

/** A school with two teachers and three students, and short ways to fill and read its timetable. */
export async function createTimetable(server: TestServer, timezone?: string) {
  const school = await createSchool(server, { timezone });
  const { owner, branchId } = school;
  const deniz = await school.addTeacher('Deniz Aksoy');
  const mert = await school.addTeacher('Mert Kaya');
  const ipek = await school.addStudent('İpek Işık');
  const bora = await school.addStudent('Bora Tan');
  const nil = await school.addStudent('Nil Güneş');

  /** Deniz and İpek for an hour, unless `fields` say otherwise. */
  const draft = (start: string, fields: Partial<Input<'createLessons'>> = {}) => ({
    branchId,
    teacherId: deniz.id,
    studentId: fields.groupId || fields.makeupItemIds ? undefined : ipek.id,
    durationMin: 60,
    start,
    ...fields,
  });
  const book = async (...wanted: Parameters<typeof draft>) =>
    (await owner.call('createLessons', draft(...wanted))).lessons;

  return {
    ...school,
    deniz,
    mert,
    ipek,
    bora,
    nil,
    draft,
    book,
    bookOne: async (...wanted: Parameters<typeof draft>) => (await book(...wanted))[0]!,
    cancel: async (id: string) =>
      (await owner.call('cancelLesson', { id, reason: 'Hasta' })).makeups,
    lessons: async () =>
      (await owner.call('listLessons', { from: '2027-01-01', to: '2027-02-10' })).items,
    openItems: async () => (await owner.call('listMakeups', { status: 'open' })).items,

    async addGroup(members: { id: string }[], fields: Partial<Input<'createGroup'>> = {}) {
      const group = await owner.call('createGroup', {
        name: 'Gitar A',
        branchId,
        teacherId: deniz.id,
        capacity: 4,
        ...fields,
      });
      for (const { id } of members)
        await owner.call('addGroupMember', { id: group.id, studentId: id });
      return group;
    },

    /** Previews and confirms, as the screen does. */
    async close(
      firstDay: string,
      fields: { lastDay?: string; fromTime?: string; branchId?: string } = {},
    ) {
      const closing = {
        branchId: fields.branchId,
        days: [{ name: 'Kar tatili', firstDay, lastDay: firstDay, ...fields }],
      };
      const { lessons } = await owner.call('previewClosedDays', closing);
      const saved = await owner.call('createClosedDays', { ...closing, lessonIds: idsOf(lessons) });
      return saved.closedDays[0]!;
    },
  };
}
