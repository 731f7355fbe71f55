import type { cardPaymentEndpoints } from '@kursiva/core/contract/cardPayments';
import type { Routes } from '../../../http/handler';
import { getCardOptions } from './getCardOptions';
import { prepareCardPayment } from './startCardPayment';

export const cardPaymentRoutes: Routes<typeof cardPaymentEndpoints> = {
  getCardOptions,
  startCardPayment: { prepare: prepareCardPayment },
};
