import type { planEndpoints } from '@kursiva/core/contract/plans';
import type { Routes } from '../../../http/handler';
import { endPlan, removePlan, resumePlan, updatePlan } from './changePlan';
import { createPlan, previewPlan } from './createPlan';
import { listLessonPricing, priceLessons } from './lessonPricing';
import { listPlans } from './readPlans';

export const planRoutes: Routes<typeof planEndpoints> = {
  listPlans,
  previewPlan,
  createPlan,
  updatePlan,
  endPlan,
  resumePlan,
  removePlan,
  listLessonPricing,
  priceLessons,
};
