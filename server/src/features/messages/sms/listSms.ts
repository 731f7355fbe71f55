import type { Answer, Parsed } from '@kursiva/core/contract';
import type { Page } from '@kursiva/core/contract/fields';
import type { SmsLog } from '@kursiva/core/contract/messages';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../../context';
import { arrayOf } from '../../../db/queries';
import { smsMessages } from '../../../db/tables/messages';
import { parents } from '../../../db/tables/students';
import { readCursor, toPage } from '../../../http/paging';

export async function loadSmsLog(
  { db, scope, zone }: MemberContext,
  where: SQL | undefined,
  limit: number,
): Promise<Page<SmsLog>> {
  const whollyInBranches = sql`${smsMessages.branchIds} <> '{}'
    and ${smsMessages.branchIds} <@ ${arrayOf('uuid', scope.branchIds)}`;
  const rows = await db
    .select({ sms: smsMessages, parentName: parents.name })
    .from(smsMessages)
    .leftJoin(parents, eq(parents.id, smsMessages.parentId))
    .where(
      and(
        eq(smsMessages.institutionId, scope.institutionId),
        scope.role === 'manager' ? whollyInBranches : undefined,
        where,
      ),
    )
    .orderBy(desc(smsMessages.position))
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) => row.sms.position);
  const items = page.items.map(({ sms, parentName }) => ({
    id: sms.id,
    parentId: sms.parentId,
    parentName,
    phone: sms.phone,
    kind: sms.kind,
    body: sms.body,
    status: sms.status,
    failure: sms.failure,
    createdAt: zone.momentOf(sms.createdAt),
    sentAt: sms.sentAt && zone.momentOf(sms.sentAt),
    nextTryAt: sms.nextTryAt && zone.momentOf(sms.nextTryAt),
  }));
  return { ...page, items };
}

export async function listSms(
  context: MemberContext,
  { status, kind, cursor, limit }: Parsed<'listSms'>,
): Promise<Answer<'listSms'>> {
  const before = readCursor(cursor, z.int().positive());
  const where = and(
    status && eq(smsMessages.status, status),
    kind && eq(smsMessages.kind, kind),
    before ? lt(smsMessages.position, before) : undefined,
  );
  return { ...(await loadSmsLog(context, where, limit)), smsSetUp: !!context.services.sms };
}
