import type { studentEndpoints } from '@kursiva/core/contract/students';
import type { Routes } from '../../http/handler';

export const studentRoutes: Routes<typeof studentEndpoints> = {};
