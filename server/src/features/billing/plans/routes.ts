import type { planEndpoints } from '@kursiva/core/contract/plans';
import type { Routes } from '../../../http/handler';

export const planRoutes: Routes<typeof planEndpoints> = {};
