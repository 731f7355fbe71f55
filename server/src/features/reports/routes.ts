import type { reportEndpoints } from '@kursiva/core/contract/reports';
import type { Routes } from '../../http/handler';

export const reportRoutes: Routes<typeof reportEndpoints> = {};
