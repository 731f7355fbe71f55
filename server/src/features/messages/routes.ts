import type { messageEndpoints } from '@kursiva/core/contract/messages';
import type { Routes } from '../../http/handler';

export const messageRoutes: Routes<typeof messageEndpoints> = {};
