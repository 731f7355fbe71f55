import type { lessonEndpoints } from '@kursiva/core/contract/lessons';
import type { Routes } from '../../http/handler';
import { cancelLesson } from './cancelLessons';
import { checkLessons, createLessons } from './createLessons';
import { checkExtension, extendSeries } from './extendSeries';
import { getLesson } from './getLesson';
import { listLessons, listUnmarkedLessons } from './listLessons';
import { markAttendance } from './markAttendance';
import { removeLesson } from './removeLessons';
import { checkReschedule, rescheduleLesson } from './rescheduleLesson';
import { restoreLesson } from './restoreLessons';
import { listStudentAttendance, listStudentLessons } from './studentHistory';

export const lessonRoutes: Routes<typeof lessonEndpoints> = {
  listLessons,
  createLessons,
  checkLessons,
  getLesson,
  rescheduleLesson,
  checkReschedule,
  extendSeries,
  checkExtension,
  removeLesson,
  cancelLesson,
  restoreLesson,
  markAttendance,
  listUnmarkedLessons,
  listStudentLessons,
  listStudentAttendance,
};
