import type { paymentEndpoints } from '@kursiva/core/contract/payments';
import type { Routes } from '../../http/handler';
import { createPayment } from './collect';
import { listCredits, spendCredit } from './credit';
import { createPayBack, listPayBacks, undoPayBack } from './payBacks';
import { getDayTotals, getPayment, listPayments } from './readPayments';
import { reversePayment } from './reversePayment';

export const paymentRoutes: Routes<typeof paymentEndpoints> = {
  createPayment,
  getPayment,
  listPayments,
  getDayTotals,
  reversePayment,
  listCredits,
  spendCredit,
  createPayBack,
  listPayBacks,
  undoPayBack,
};
