import type { chargeEndpoints } from '@kursiva/core/contract/charges';
import type { Routes } from '../../../http/handler';

export const chargeRoutes: Routes<typeof chargeEndpoints> = {};
