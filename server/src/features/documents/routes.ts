import type { documentEndpoints } from '@kursiva/core/contract/documents';
import type { Routes } from '../../http/handler';

export const documentRoutes: Routes<typeof documentEndpoints> = {};
