import { z } from 'zod';
import { dateOf, daysBetween } from '../rules/dates';
import { LIMITS } from '../rules/limits';
import { latestSeriesEnd } from '../rules/recurrence';
import { defineEndpoints, defineRefusals, ROLES, STAFF, STAFF_AND_TEACHER } from './endpoint';
import {
  clearable,
  count,
  id,
  ids,
  inputMoment,
  localDate,
  localDateTime,
  name,
  pageFields,
  pageOf,
  reason,
} from './fields';
import {
  attendance,
  attendanceSummary,
  bookingCheck,
  lesson,
  lessonDetail,
  mark,
} from './lessonRecords';

export const durationMin = z.int().min(15).max(LIMITS.lessonMinutes);

const skipDates = z.array(localDate).max(LIMITS.largestPage).default([]);
const scope = z.enum(['one', 'following']).default('one');
const savedLessons = z.object({ lessons: z.array(lesson) });

export const newLessons = z
  .object({
    branchId: id,
    teacherId: id,
    studentId: clearable(id),
    groupId: clearable(id),
    start: localDateTime,
    durationMin,
    room: clearable(name),
    repeatUntil: clearable(localDate),
    skipDates,
    planId: clearable(id),
    makeupItemIds: ids().default([]),
  })
  .superRefine((input, context) => {
    const reject = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const isMakeup = input.makeupItemIds.length > 0;
    if (input.studentId && input.groupId) reject('groupId', 'student_or_group');
    if (!input.studentId && !input.groupId && !isMakeup) reject('studentId', 'student_or_group');
    if (input.planId && !input.studentId) reject('planId', 'plan_only_for_private');
    if (!input.repeatUntil) return;
    const firstDate = dateOf(input.start);
    if (isMakeup) reject('repeatUntil', 'makeup_repeats');
    if (input.repeatUntil < firstDate) reject('repeatUntil', 'ends_before_start');
    if (input.repeatUntil > latestSeriesEnd(firstDate)) reject('repeatUntil', 'series_too_long');
  });

export const lessonChange = z.object({
  id,
  start: localDateTime.optional(),
  durationMin: durationMin.optional(),
  teacherId: id.optional(),
  room: clearable(name),
  scope,
  /** Lessons that would land on these dates stay as they are. */
  skipDates,
});

const extension = z.object({ id, repeatUntil: localDate, skipDates });

export const givenMark = z.object({
  studentId: id,
  /** Null clears the mark. */
  mark: mark.nullable(),
  /** When a mark that waited to be sent was made. */
  markedAt: inputMoment.optional(),
  /** The place's `revision` when the mark was made. With it, no clock decides which is newer. */
  seenRevision: count.optional(),
});
export type GivenMark = z.infer<typeof givenMark>;

export const lessonEndpoints = defineEndpoints({
  listLessons: {
    method: 'GET',
    path: '/lessons',
    summary: 'Every lesson in a range of dates, cancelled ones too',
    access: ROLES,
    input: z
      .object({
        from: localDate,
        to: localDate,
        teacherId: id.optional(),
        branchId: id.optional(),
        room: clearable(name),
        studentId: id.optional(),
        groupId: id.optional(),
      })
      .refine(({ from, to }) => from <= to, { path: ['to'], error: 'ends_before_start' })
      .refine(({ from, to }) => daysBetween(from, to) < LIMITS.calendarWeeks * 7, {
        path: ['to'],
        error: 'calendar_range_too_long',
      }),
    answer: pageOf(lesson),
  },
  createLessons: {
    method: 'POST',
    path: '/lessons',
    summary: 'Book a lesson, a weekly series or a make-up. A clash refuses all of it',
    access: STAFF,
    creates: true,
    input: newLessons,
    answer: savedLessons.extend({ closedDays: bookingCheck.shape.closedDays }),
  },
  checkLessons: {
    method: 'POST',
    path: '/lessons/check',
    summary: 'What booking these lessons would clash with',
    access: STAFF,
    readOnly: true,
    input: newLessons,
    answer: bookingCheck,
  },
  getLesson: {
    method: 'GET',
    path: '/lessons/:id',
    summary: 'One lesson, with its series and make-ups',
    access: ROLES,
    input: z.object({ id }),
    answer: lessonDetail,
  },
  rescheduleLesson: {
    method: 'PATCH',
    path: '/lessons/:id',
    summary: 'Change the time, length, teacher or room of a lesson, or of it and the following',
    access: STAFF,
    input: lessonChange,
    answer: lesson.extend(savedLessons.shape),
  },
  checkReschedule: {
    method: 'POST',
    path: '/lessons/:id/check',
    summary: 'What that change would clash with',
    access: STAFF,
    readOnly: true,
    input: lessonChange,
    answer: bookingCheck,
  },
  extendSeries: {
    method: 'POST',
    path: '/lessons/:id/extension',
    summary: 'Repeat this lesson weekly, from the end of its series to a later date',
    access: STAFF,
    creates: true,
    input: extension,
    answer: savedLessons.extend({ closedDays: bookingCheck.shape.closedDays }),
  },
  checkExtension: {
    method: 'POST',
    path: '/lessons/:id/extension/check',
    summary: 'What those further weeks would clash with',
    access: STAFF,
    readOnly: true,
    input: extension,
    answer: bookingCheck,
  },
  removeLesson: {
    method: 'DELETE',
    path: '/lessons/:id',
    summary: 'Remove an unmarked lesson, or it and the following, with no make-up',
    access: STAFF,
    input: z.object({ id, scope }),
    answer: z.object({ removed: count }),
  },
  cancelLesson: {
    method: 'POST',
    path: '/lessons/:id/cancel',
    summary: 'Cancel a lesson into the make-up pool',
    access: STAFF_AND_TEACHER,
    input: z.object({ id, reason }),
    answer: lessonDetail,
  },
  restoreLesson: {
    method: 'POST',
    path: '/lessons/:id/restore',
    summary: 'Undo a cancellation while its make-up items are open',
    access: STAFF,
    input: z.object({ id }),
    answer: lessonDetail,
  },
  markAttendance: {
    method: 'PUT',
    path: '/lessons/:id/attendance',
    summary: 'Set, correct or clear marks. One older than what is stored is left out',
    access: STAFF_AND_TEACHER,
    input: z.object({
      id,
      marks: z
        .array(givenMark)
        .min(1)
        .max(LIMITS.largestPage)
        .refine(
          (marks) => new Set(marks.map(({ studentId }) => studentId)).size === marks.length,
          'student_marked_twice',
        ),
      /** The lesson's start when the marks were made. */
      seenStart: inputMoment.optional(),
    }),
    answer: lessonDetail.extend({
      attendance: z.array(attendance.omit({ lesson: true })),
      outdatedStudentIds: z.array(id),
    }),
  },
  listUnmarkedLessons: {
    method: 'GET',
    path: '/lessons/unmarked',
    summary: 'Lessons that have ended and still lack marks, oldest first',
    access: STAFF_AND_TEACHER,
    input: z.object({ branchId: id.optional(), ...pageFields }),
    answer: pageOf(lesson),
  },
  listStudentLessons: {
    method: 'GET',
    path: '/students/:id/lessons',
    summary: 'A student’s lessons: those to come, soonest first, or those ended, latest first',
    access: ROLES,
    input: z.object({ id, when: z.enum(['upcoming', 'past']).default('past'), ...pageFields }),
    answer: pageOf(lesson),
  },
  listStudentAttendance: {
    method: 'GET',
    path: '/students/:id/attendance',
    summary: 'A student’s marks, latest first, with their attendance rate',
    access: ROLES,
    input: z.object({ id, ...pageFields }),
    answer: pageOf(attendance).extend({ summary: attendanceSummary }),
  },
});

export const lessonRefusals = defineRefusals({
  lesson_clash: {
    status: 409,
    en: 'This clashes with another lesson.',
    tr: 'Başka bir dersle çakışma var.',
  },
  student_or_group: {
    status: 400,
    en: 'Choose either a student or a group.',
    tr: 'Bir öğrenci ya da bir grup seçin.',
  },
  series_too_long: {
    status: 400,
    en: 'Plan at most 2 years of a series at a time.',
    tr: 'Bir ders serisini tek seferde en fazla 2 yıl için planlayın.',
  },
  no_lesson_dates: {
    status: 400,
    en: 'No lesson is left to save: every date is skipped or closed.',
    tr: 'Kaydedilecek ders kalmadı: tüm tarihler atlandı ya da tatil.',
  },
  series_not_longer: {
    status: 400,
    en: 'Choose a date at least a week after the last lesson.',
    tr: 'Son dersten en az bir hafta sonraki bir tarihi seçin.',
  },
  calendar_range_too_long: {
    status: 400,
    en: 'Ask for at most 6 weeks at a time.',
    tr: 'Tek seferde en fazla 6 hafta isteyin.',
  },
  unknown_room: {
    status: 400,
    en: 'This branch has no room named {{room}}.',
    tr: 'Bu şubede böyle bir derslik yok: {{room}}.',
  },
  group_removed: {
    status: 409,
    en: 'This group has been removed, so it can have no future lessons.',
    tr: 'Bu grup kaldırıldığı için ileri tarihli dersi olamaz.',
  },
  group_in_other_branch: {
    status: 409,
    en: 'This group belongs to another branch.',
    tr: 'Bu grup başka bir şubeye bağlı.',
  },
  plan_only_for_private: {
    status: 400,
    en: 'A plan is chosen only for a private lesson.',
    tr: 'Ücret planı yalnızca özel ders için seçilir.',
  },
  teacher_inactive: {
    status: 409,
    en: '{{teacherName}} no longer teaches here.',
    tr: '{{teacherName}} artık burada ders vermiyor.',
  },
  teacher_not_in_branch: {
    status: 409,
    en: '{{teacherName}} does not teach at this branch.',
    tr: '{{teacherName}} bu şubede ders vermiyor.',
  },
  lesson_cancelled: { status: 409, en: 'This lesson was cancelled.', tr: 'Bu ders iptal edilmiş.' },
  lesson_done: {
    status: 409,
    en: 'This lesson is done. Clear its attendance first.',
    tr: 'Bu ders yapılmış. Önce yoklamasını temizleyin.',
  },
  lesson_not_cancelled: {
    status: 409,
    en: 'This lesson is not cancelled.',
    tr: 'Bu ders iptal edilmemiş.',
  },
  lesson_has_marks: {
    status: 409,
    en: 'A lesson with attendance, its own or its make-up’s, cannot be removed.',
    tr: 'Kendisinde ya da telafisinde yoklama alınmış bir ders silinemez.',
  },
  lesson_moved: {
    status: 409,
    en: 'This lesson was moved after the mark was made.',
    tr: 'Yoklama alındıktan sonra bu dersin saati değişmiş.',
  },
  not_on_roster: {
    status: 404,
    en: 'This student is not in this lesson.',
    tr: 'Bu öğrenci bu dersin listesinde yok.',
  },
  student_marked_twice: {
    status: 400,
    en: 'Give each student one mark.',
    tr: 'Her öğrenci için tek bir yoklama girin.',
  },
});
