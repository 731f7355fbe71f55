import type { cardPaymentEndpoints } from '@kursiva/core/contract/cardPayments';
import type { Routes } from '../../../http/handler';

export const cardPaymentRoutes: Routes<typeof cardPaymentEndpoints> = {};
