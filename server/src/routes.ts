import type { Contract } from '@kursiva/core/contract';
import { sql } from 'drizzle-orm';
import { accessRoutes } from './features/access/routes';
import { chargeRoutes } from './features/billing/charges/routes';
import { planRoutes } from './features/billing/plans/routes';
import { documentRoutes } from './features/documents/routes';
import { groupRoutes } from './features/groups/routes';
import { institutionRoutes } from './features/institution/routes';
import { makeupRoutes } from './features/lessons/makeups/routes';
import { planningRoutes } from './features/lessons/planning/routes';
import { lessonRoutes } from './features/lessons/routes';
import { messageRoutes } from './features/messages/routes';
import { cardPaymentRoutes } from './features/payments/card/routes';
import { paymentRoutes } from './features/payments/routes';
import { reminderRoutes } from './features/reminders/routes';
import { reportRoutes } from './features/reports/routes';
import { studentRoutes } from './features/students/routes';
import type { Routes } from './http/handler';

/** An endpoint without a handler does not compile. */
export const routes: Routes<Contract> = {
  async getHealth({ db }) {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  },
  ...accessRoutes,
  ...chargeRoutes,
  ...planRoutes,
  ...documentRoutes,
  ...groupRoutes,
  ...institutionRoutes,
  ...makeupRoutes,
  ...planningRoutes,
  ...lessonRoutes,
  ...messageRoutes,
  ...cardPaymentRoutes,
  ...paymentRoutes,
  ...reminderRoutes,
  ...reportRoutes,
  ...studentRoutes,
};
