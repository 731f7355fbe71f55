import type { accessEndpoints } from '@kursiva/core/contract/access';
import type { Routes } from '../../http/handler';

export const accessRoutes: Routes<typeof accessEndpoints> = {};
