import type { reportEndpoints } from '@kursiva/core/contract/reports';
import type { Routes } from '../../http/handler';
import { exportCharges } from './csv/exportCharges';
import { exportPayments } from './csv/exportPayments';
import { exportReport } from './csv/exportReport';
import { getParentHome, getStudentHome } from './homes/familyHomes';
import { getDashboard } from './homes/getDashboard';
import { getTeacherHome } from './homes/getTeacherHome';
import { loadReport } from './loadReport';

export const reportRoutes: Routes<typeof reportEndpoints> = {
  getDashboard,
  getTeacherHome,
  getParentHome,
  getStudentHome,
  getReport: loadReport,
  exportReport,
  exportCharges,
  exportPayments,
};
