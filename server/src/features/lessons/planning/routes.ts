import type { planningEndpoints } from '@kursiva/core/contract/planning';
import type { Routes } from '../../../http/handler';

export const planningRoutes: Routes<typeof planningEndpoints> = {};
