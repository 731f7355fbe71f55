import type { OwedCharge } from '@kursiva/core/rules/pricing';
import { sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { InstitutionContext } from '../../context';
import type { charges } from '../../db/tables/billing';
import { recordEvent, reviveCharges, voidCharges } from './voidCharges';

type Owed = OwedCharge & { planId: string };
type Issued = Pick<
  typeof charges.$inferSelect,
  'id' | 'planId' | 'key' | 'origin' | 'dueDate' | 'voidCause'
>;

const nameOf = (charge: Owed | Issued) => `${charge.planId} ${charge.key}`;

const tableOf = (owed: readonly Owed[]) => sql`
  jsonb_to_recordset(${JSON.stringify(owed)}::jsonb)
  as owed ("planId" uuid, key text, origin jsonb, "amountKurus" bigint, "dueDate" date)`;

/** Adds or revives what is owed and voids what is not. A second run changes nothing. */
export async function writeDifference(
  context: InstitutionContext,
  owed: readonly Owed[],
  issued: readonly Issued[],
): Promise<void> {
  const missing = new Map(owed.map((charge) => [nameOf(charge), charge]));
  const noLongerOwed: string[] = [];
  const owedAgain: string[] = [];
  const redated: string[] = [];
  const moved: Owed[] = [];

  for (const charge of issued) {
    const wanted = missing.get(nameOf(charge));
    missing.delete(nameOf(charge));
    if (charge.voidCause && charge.voidCause !== 'not_owed') continue;
    if (!wanted) {
      if (!charge.voidCause) noLongerOwed.push(charge.id);
      continue;
    }
    if (charge.voidCause) owedAgain.push(charge.id);
    const hasNewDate = wanted.dueDate !== charge.dueDate;
    if (hasNewDate) redated.push(charge.id);
    if (hasNewDate || !isDeepStrictEqual(wanted.origin, charge.origin)) moved.push(wanted);
  }

  await voidCharges(context, noLongerOwed, 'not_owed');
  await followLessons(context, moved);
  await reviveCharges(context, owedAgain);
  await recordEvent(context, redated, { kind: 'redated' });
  await issue(context, [...missing.values()]);
}

/** A charge's date follows the lesson that caused it. Its amount never changes. */
async function followLessons({ db }: InstitutionContext, moved: readonly Owed[]): Promise<void> {
  if (moved.length === 0) return;
  await db.execute(sql`
    update charges set origin = owed.origin, due_date = owed."dueDate" from ${tableOf(moved)}
    where charges.plan_id = owed."planId" and charges.key = owed.key`);
}

/** The conflict is a month that an earlier plan for the same group has charged. */
async function issue(
  { db, now, userId }: InstitutionContext,
  owed: readonly Owed[],
): Promise<void> {
  if (owed.length === 0) return;
  await db.execute(sql`
    insert into charges (institution_id, branch_id, student_id, plan_id, key, monthly_group_id,
      origin, amount_kurus, due_date, created_at, created_by)
    select plan.institution_id, (select branch_id from students where id = plan.student_id),
      plan.student_id, plan.id, owed.key, case plan.type when 'monthly' then plan.group_id end,
      owed.origin, owed."amountKurus", owed."dueDate", ${now}::timestamptz, ${userId}::uuid
    from ${tableOf(owed)} join plans plan on plan.id = owed."planId"
    on conflict do nothing`);
}
