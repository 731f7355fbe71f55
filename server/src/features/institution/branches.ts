import type { Branch } from '@kursiva/core/contract/institution';
import { searchKey } from '@kursiva/core/rules/searchKey';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { found, isAnyOf } from '../../db/queries';
import { branches } from '../../db/tables/institution';
import type { Handler } from '../../http/handler';
import { afterName, toPageByName } from '../../http/paging';
import { refuse } from '../../http/refuse';
import { setRooms } from './rooms';

const selectBranches = (db: Db) =>
  db
    .select({
      ...getTableColumns(branches),
      rooms: sql<
        string[]
      >`array(select name from rooms where branch_id = branches.id and not removed order by position)`,
    })
    .from(branches);

/** Answers with a branch that was just written, or refuses and so undoes the write. */
async function checkedBranch({ db, institution }: MemberContext, id: string): Promise<Branch> {
  const all = await selectBranches(db).where(eq(branches.institutionId, institution.id));
  const branch = found(all.filter((each) => each.id === id));
  if (branch.closesAt <= branch.opensAt) refuse('ends_before_start', { field: 'closesAt' });
  if (all.some((other) => other !== branch && searchKey(other.name) === searchKey(branch.name)))
    refuse('branch_name_taken', { field: 'name' });
  return branch;
}

export const listBranches: Handler<'listBranches'> = async ({ db, scope }, { cursor, limit }) => {
  const rows = await selectBranches(db)
    .where(and(isAnyOf(branches.id, scope.branchIds), afterName(branches, cursor)))
    .orderBy(branches.name, branches.id)
    .limit(limit + 1);
  return toPageByName(rows, limit);
};

export const createBranch: Handler<'createBranch'> = async (context, { rooms, ...fields }) => {
  const { id } = found(
    await context.db
      .insert(branches)
      .values({ ...fields, institutionId: context.institution.id })
      .returning(),
  );
  await setRooms(context, id, rooms);
  return checkedBranch(context, id);
};

export const updateBranch: Handler<'updateBranch'> = async (
  context,
  { rooms, renamedRooms, ...fields },
) => {
  const { id } = found(
    await context.db
      .update(branches)
      .set(fields)
      .where(and(eq(branches.id, fields.id), isAnyOf(branches.id, context.scope.branchIds)))
      .returning(),
  );
  if (rooms) await setRooms(context, id, rooms, renamedRooms);
  return checkedBranch(context, id);
};
