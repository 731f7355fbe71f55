import type { makeupEndpoints } from '@kursiva/core/contract/makeups';
import type { Routes } from '../../../http/handler';
import { closeMakeups, reopenMakeups } from './closeMakeups';
import { grantMakeup } from './grants';
import { listMakeupPool, listMakeups } from './listMakeups';
import { approveProposal, declineProposal, proposeMakeup } from './proposals';

export const makeupRoutes: Routes<typeof makeupEndpoints> = {
  listMakeups,
  listMakeupPool,
  grantMakeup,
  closeMakeups,
  reopenMakeups,
  proposeMakeup,
  approveProposal,
  declineProposal,
};
