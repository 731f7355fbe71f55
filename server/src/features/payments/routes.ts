import type { paymentEndpoints } from '@kursiva/core/contract/payments';
import type { Routes } from '../../http/handler';

export const paymentRoutes: Routes<typeof paymentEndpoints> = {};
