import type { makeupEndpoints } from '@kursiva/core/contract/makeups';
import type { Routes } from '../../../http/handler';

export const makeupRoutes: Routes<typeof makeupEndpoints> = {};
