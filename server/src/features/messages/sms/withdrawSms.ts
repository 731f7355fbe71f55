import { and, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../../db/connect';
import { smsMessages } from '../../../db/tables/messages';

/** Messages that are no longer needed vanish. One that has failed stays in the log, with no retry. */
export async function withdrawSms(db: Db, which: SQL | undefined): Promise<void> {
  await db.delete(smsMessages).where(and(which, eq(smsMessages.tries, 0)));
  await db.update(smsMessages).set({ nextTryAt: null }).where(which);
}
