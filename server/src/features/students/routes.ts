import type { studentEndpoints } from '@kursiva/core/contract/students';
import type { Routes } from '../../http/handler';
import { createStudent, updateStudent } from './enrol';
import { listStudents, loadStudent } from './listStudents';
import { createParent, listParents, unlinkParent, updateParent } from './parents';

export const studentRoutes: Routes<typeof studentEndpoints> = {
  listStudents,
  createStudent,
  getStudent: loadStudent,
  updateStudent,
  listParents,
  createParent,
  updateParent,
  unlinkParent,
};
