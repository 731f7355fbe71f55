import type { PaymentMethod } from '@kursiva/core/contract/charges';
import { fillInOrder } from '@kursiva/core/rules/allocation';
import { groupBy } from '@kursiva/core/rules/groupBy';
import { sumKurus } from '@kursiva/core/rules/money';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { InstitutionContext } from '../../context';
import type { PayableCharge } from './findPayableCharges';

interface NewPayment {
  /** Oldest due first. Together they owe at least the amount. */
  charges: readonly PayableCharge[];
  amountKurus: number;
  method: PaymentMethod;
  gatewayRef?: string;
}

interface Part {
  id: string;
  studentId: string;
  branchId: string;
  chargeIds: string[];
  amountKurus: number;
}

export interface StoredPayment {
  id: string;
  method: PaymentMethod;
  parts: Part[];
}

function splitByStudentAndBranch({ charges, amountKurus }: NewPayment): Part[] {
  const partOf = (charge: PayableCharge) => `${charge.studentId} ${charge.branchId}`;
  const shares = fillInOrder(amountKurus, charges, (charge) => charge.remainingKurus);
  return [...groupBy(shares, (share) => partOf(share.item))].map(([part, itsShares]) => ({
    id: randomUUID(),
    studentId: itsShares[0].item.studentId,
    branchId: itsShares[0].item.branchId,
    chargeIds: charges.filter((charge) => partOf(charge) === part).map((charge) => charge.id),
    amountKurus: sumKurus(itsShares, (share) => share.kurus),
  }));
}

/** Money that has been received starts as credit, until it is placed on its charges. */
export async function storePayment(
  { db, institution, now, today, userId }: InstitutionContext,
  payment: NewPayment,
  status: 'initiated' | 'succeeded',
): Promise<StoredPayment> {
  const { amountKurus, method, gatewayRef = null } = payment;
  const id = randomUUID();
  const parts = splitByStudentAndBranch(payment);
  const isReceived = status === 'succeeded';
  await db.execute(sql`
    with payment as (
      insert into payments (id, institution_id, amount_kurus, method, status, gateway_ref,
        created_at, created_by, received_at)
      values (${id}, ${institution.id}, ${amountKurus}, ${method}, ${status}, ${gatewayRef},
        ${now}, ${userId}, ${isReceived ? now : null})
      returning id, institution_id
    )
    insert into payment_parts (id, student_id, branch_id, charge_ids, amount_kurus,
      payment_id, institution_id, credit_kurus, received_on)
    select part.*, payment.*, case when ${isReceived} then part."amountKurus" else 0 end,
      ${isReceived ? today : null}::date
    from payment, jsonb_to_recordset(${JSON.stringify(parts)}::jsonb)
      as part (id uuid, "studentId" uuid, "branchId" uuid, "chargeIds" uuid[], "amountKurus" bigint)`);
  return { id, method, parts };
}

/** Starts a payment whose money has yet to arrive. It changes no charge until it is posted. */
export async function openPayment(
  context: InstitutionContext,
  payment: NewPayment,
): Promise<string> {
  return (await storePayment(context, payment, 'initiated')).id;
}
