import type { Parsed } from '@kursiva/core/contract';
import type { Charge } from '@kursiva/core/contract/charges';
import type { MemberContext } from '../../../context';
import { findStudent } from '../../../db/lookups';
import { found } from '../../../db/queries';
import { charges } from '../../../db/tables/billing';
import { refuse } from '../../../http/refuse';
import { voidCharges } from '../voidCharges';
import { readCharge } from './chargeRecord';

export async function createCharge(
  context: MemberContext,
  { description, ...charge }: Parsed<'createCharge'>,
): Promise<Charge> {
  const { institutionId, branchId } = await findStudent(context, charge.studentId);
  const created = await context.db
    .insert(charges)
    .values({
      ...charge,
      institutionId,
      branchId,
      origin: { kind: 'one_off', description },
      createdAt: context.now,
      createdBy: context.userId,
    })
    .returning({ id: charges.id });
  return readCharge(context, found(created).id);
}

export async function voidCharge(
  context: MemberContext,
  { id, reason }: Parsed<'voidCharge'>,
): Promise<Charge> {
  const charge = await readCharge(context, id);
  if (charge.status === 'void') refuse('charge_void');
  await voidCharges(context, [id], 'by_hand', reason);
  return readCharge(context, id);
}
