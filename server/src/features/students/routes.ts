import type { studentEndpoints } from '@kursiva/core/contract/students';
import type { Routes } from '../../http/handler';
import { deleteStudent } from './deleteStudent';
import { createStudent, updateStudent } from './enrol';
import { letStudentLeave, previewLeaving } from './leave';
import { listStudents, loadStudent } from './listStudents';
import { createParent, listParents, unlinkParent, updateParent } from './parents';

export const studentRoutes: Routes<typeof studentEndpoints> = {
  listStudents,
  createStudent,
  getStudent: loadStudent,
  updateStudent,
  previewLeaving,
  letStudentLeave,
  deleteStudent,
  listParents,
  createParent,
  updateParent,
  unlinkParent,
};
