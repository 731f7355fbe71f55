import type { Lesson, RosterPlace } from '@kursiva/core/contract/lessonRecords';

const uuid = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const ada: RosterPlace = {
  studentId: uuid(101),
  name: 'Ada Yılmaz',
  mark: null,
  revision: 0,
};
export const bora: RosterPlace = { ...ada, studentId: uuid(102), name: 'Bora Tan' };

/** A group lesson of Ada and Bora that has long since started. */
export const lessonNumber = (number: number, fields: Partial<Lesson> = {}): Lesson => ({
  id: uuid(number),
  branchId: uuid(201),
  teacherId: uuid(202),
  teacherName: 'Mert Kaya',
  room: 'Stüdyo',
  studentId: null,
  groupId: uuid(203),
  title: 'Gitar B',
  groupCapacity: 6,
  start: '2020-01-06T11:00:00+03:00',
  durationMin: 60,
  seriesId: null,
  makeupOfId: null,
  status: 'scheduled',
  cancelReason: null,
  roster: [ada, bora],
  ...fields,
});

export const detailOf = (lesson: Lesson) => ({
  ...lesson,
  branchName: 'Kadıköy',
  series: null,
  makeups: [],
  linkedLessonIds: [],
});
