import type { reportEndpoints } from '@kursiva/core/contract/reports';
import type { Routes } from '../../http/handler';
import { exportCharges } from './csv/exportCharges';
import { exportPayments } from './csv/exportPayments';
import { exportReport } from './csv/exportReport';
import { loadReport } from './loadReport';

export const reportRoutes: Routes<typeof reportEndpoints> = {
  getReport: loadReport,
  exportReport,
  exportCharges,
  exportPayments,
};
