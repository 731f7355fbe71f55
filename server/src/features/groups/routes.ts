import type { groupEndpoints } from '@kursiva/core/contract/groups';
import type { Routes } from '../../http/handler';

export const groupRoutes: Routes<typeof groupEndpoints> = {};
