import type { institutionEndpoints } from '@kursiva/core/contract/institution';
import type { Routes } from '../../http/handler';

export const institutionRoutes: Routes<typeof institutionEndpoints> = {};
