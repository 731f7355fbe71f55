import type { institutionEndpoints } from '@kursiva/core/contract/institution';
import type { Routes } from '../../http/handler';
import { createBranch, listBranches, updateBranch } from './branches';
import { createInstitution, updateInstitution } from './setUp';
import { createTeacher, getTeacher, listTeachers, updateTeacher } from './teachers';

export const institutionRoutes: Routes<typeof institutionEndpoints> = {
  createInstitution,
  updateInstitution,
  listBranches,
  createBranch,
  updateBranch,
  listTeachers,
  getTeacher,
  createTeacher,
  updateTeacher,
};
