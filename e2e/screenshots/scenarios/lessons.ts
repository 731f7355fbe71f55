import type { DemoIds } from '../demoIds';
import { defineScenario, tapEach } from '../scenario';

export function listLessonScenarios(ids: DemoIds) {
  const draft = {
    branchId: ids.branch,
    teacherId: ids.teacher,
    studentId: ids.newStudent,
    room: 'Piyano 1',
  };
  const clashing = { ...draft, start: '2027-01-26T13:30' } as const;
  const upcoming = { lessonId: ids.upcomingLesson };
  return [
    defineScenario('dashboard', 'Dashboard'),
    defineScenario('branch-filter', 'Dashboard', undefined, tapEach('common.branch')),
    defineScenario('calendar', 'Calendar'),
    defineScenario('calendar-teacher', 'Calendar', { teacherId: ids.teacher }),
    defineScenario('calendar-filter', 'Calendar', {}, tapEach('calendar.filter')),
    defineScenario('calendar-closed', 'Calendar', { date: '2027-03-09' }),
    defineScenario(
      'calendar-cancelled',
      'Calendar',
      { date: '2027-01-25' },
      tapEach('calendar.cancelled'),
    ),
    defineScenario('editor', 'LessonEditor'),
    defineScenario('editor-students', 'LessonEditor', {}, tapEach('common.student')),
    defineScenario('editor-free', 'LessonEditor', { ...draft, start: '2027-01-26T10:00' }),
    defineScenario('editor-clash', 'LessonEditor', clashing),
    defineScenario('editor-series-clash', 'LessonEditor', clashing, (driver) =>
      driver.fill('lessonEditor.repeatUntil', '2027-07-27'),
    ),
    defineScenario('editor-group', 'LessonEditor', { branchId: ids.branch, groupId: ids.group }),
    defineScenario('editor-makeup', 'LessonEditor', { makeupOf: ids.cancelledLesson }),
    defineScenario('editor-reschedule', 'LessonEditor', upcoming),
    defineScenario('editor-extend', 'LessonEditor', { ...upcoming, extend: true }),
    defineScenario('lesson', 'LessonDetail', upcoming),
    defineScenario('lesson-group', 'LessonDetail', { lessonId: ids.groupLesson }),
    defineScenario('lesson-done', 'LessonDetail', { lessonId: ids.doneGroupLesson }),
    defineScenario(
      'lesson-grant',
      'LessonDetail',
      { lessonId: ids.doneGroupLesson },
      tapEach('lessons.grant.action'),
    ),
    defineScenario('lesson-cancelled', 'LessonDetail', { lessonId: ids.cancelledLesson }),
    defineScenario('lesson-cancel', 'LessonDetail', upcoming, tapEach('lessons.cancel.action')),
    defineScenario('lesson-remove', 'LessonDetail', upcoming, tapEach('lessons.remove.action')),
    defineScenario('lesson-early', 'LessonDetail', upcoming, tapEach('lessonRow.present')),
    defineScenario('unmarked', 'UnmarkedLessons'),
  ];
}

export function listPlanningScenarios(ids: DemoIds) {
  const group = { groupId: ids.group };
  return [
    defineScenario('pool', 'MakeupPool'),
    defineScenario('pool-entry', 'MakeupPool', {}, tapEach('common.moreActions')),
    defineScenario(
      'pool-close',
      'MakeupPool',
      {},
      tapEach('common.moreActions', 'makeups.close.action'),
    ),
    defineScenario('pool-closed', 'MakeupPool', {}, tapEach('makeups.status.closed')),
    defineScenario('groups', 'Groups'),
    defineScenario('group', 'GroupDetail', group),
    defineScenario('group-add', 'GroupDetail', group, tapEach('groups.addMember')),
    defineScenario(
      'group-full',
      'GroupDetail',
      { groupId: ids.fullGroup },
      tapEach('groups.addMember', 'groups.addNamed'),
    ),
    defineScenario('group-leave', 'GroupDetail', group, tapEach('groups.leaveNamed')),
    defineScenario('group-new', 'GroupEditor'),
    defineScenario('group-edit', 'GroupEditor', group),
    defineScenario('group-remove', 'GroupDetail', group, tapEach('groups.remove')),
    defineScenario('closed-days', 'ClosedDays'),
    defineScenario('closed-days-reopen', 'ClosedDays', undefined, tapEach('Bina bakımı')),
    defineScenario('closed-days-new', 'ClosedDayEditor'),
    defineScenario('holidays', 'Holidays'),
    defineScenario('holidays-dates', 'Holidays', undefined, tapEach('planning.holidays.edit')),
    defineScenario('teacher-away', 'TeacherAway', { teacherId: ids.teacher, date: '2027-01-26' }),
    defineScenario('teacher-handover', 'TeacherAway', {
      teacherId: ids.groupTeacher,
      handover: true,
    }),
  ];
}
