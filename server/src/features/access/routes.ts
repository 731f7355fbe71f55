import type { accessEndpoints } from '@kursiva/core/contract/access';
import type { Routes } from '../../http/handler';
import { acceptInvitation } from './acceptInvitation';
import { deleteAccount, loadAccount, updateAccount, withdrawAccountDeletion } from './account';
import {
  assignManagerBranches,
  createInvitation,
  resendInvitation,
  revokeInvitation,
} from './invite';
import { listInvitations } from './listInvitations';
import { confirmSignIn, requestCode, requestConfirmation, signOut, verifyCode } from './signIn';

export const accessRoutes: Routes<typeof accessEndpoints> = {
  requestCode,
  verifyCode,
  requestConfirmation,
  confirmSignIn,
  signOut,
  getAccount: loadAccount,
  updateAccount,
  deleteAccount,
  withdrawAccountDeletion,
  listInvitations,
  createInvitation,
  acceptInvitation,
  assignManagerBranches,
  resendInvitation,
  revokeInvitation,
};
