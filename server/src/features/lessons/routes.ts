import type { lessonEndpoints } from '@kursiva/core/contract/lessons';
import type { Routes } from '../../http/handler';

export const lessonRoutes: Routes<typeof lessonEndpoints> = {};
