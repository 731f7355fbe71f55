import type { planningEndpoints } from '@kursiva/core/contract/planning';
import type { Routes } from '../../../http/handler';
import { createAbsence, listAbsences, previewAbsence, removeAbsence } from './absences';
import { createClosedDays, previewClosedDays } from './closeDays';
import { findFreeSlots, findMakeupSlots, findRescheduleSlots } from './findFreeSlots';
import { listClosedDays, listHolidays } from './listClosedDays';
import { previewReopening, removeClosedDay } from './reopenDays';

export const planningRoutes: Routes<typeof planningEndpoints> = {
  findFreeSlots,
  findRescheduleSlots,
  findMakeupSlots,
  listClosedDays,
  listHolidays,
  previewClosedDays,
  createClosedDays,
  previewReopening,
  removeClosedDay,
  listAbsences,
  previewAbsence,
  createAbsence,
  removeAbsence,
};
