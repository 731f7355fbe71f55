import type { chargeEndpoints } from '@kursiva/core/contract/charges';
import type { Routes } from '../../../http/handler';
import { createCharge, voidCharge } from './chargeByHand';
import { getCharge } from './getCharge';
import { listCharges, listCollections } from './listCharges';
import { getReceivables } from './receivables';
import { getBalance, getStatement } from './statement';
import { getCollectionsSummary } from './summary';

export const chargeRoutes: Routes<typeof chargeEndpoints> = {
  listCharges,
  getCharge,
  createCharge,
  voidCharge,
  listCollections,
  getCollectionsSummary,
  getReceivables,
  getBalance,
  getStatement,
};
