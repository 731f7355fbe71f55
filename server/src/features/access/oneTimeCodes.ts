import { MINUTE_MS } from '@kursiva/core/rules/dates';
import { LIMITS } from '@kursiva/core/rules/limits';
import { and, eq, gt, sql } from 'drizzle-orm';
import { createHmac, randomInt } from 'node:crypto';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { oneTimeCodes } from '../../db/tables/access';
import { refuse } from '../../http/refuse';

export type CodePurpose = (typeof oneTimeCodes.$inferSelect)['purpose'];

const MOST_TRIES = 5;

// Keyed, because a plain hash of six digits is undone in a moment.
const hashOf = ({ services }: Context, identifier: string, code: string) =>
  createHmac('sha256', services.settings.TOKEN_SECRET)
    .update(`code ${identifier} ${code}`)
    .digest();

/** A new code replaces the one before. */
export async function issueCode(
  context: Context,
  purpose: CodePurpose,
  identifier: string,
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashOf(context, identifier, code),
    tries: 0,
    expiresAt: new Date(context.now.getTime() + LIMITS.codeMinutes * MINUTE_MS),
  };
  await context.db
    .insert(oneTimeCodes)
    .values({ identifier, purpose, ...fresh })
    .onConflictDoUpdate({ target: [oneTimeCodes.identifier, oneTimeCodes.purpose], set: fresh });
  return code;
}

/**
 * Checks a code outside any transaction, so that a wrong try stays counted. Returns the step that
 * uses the code up, for the transaction that acts on it.
 */
export async function checkCode(
  context: Context,
  purpose: CodePurpose,
  identifier: string,
  code: string,
): Promise<(db: Db) => Promise<void>> {
  const isCurrent = and(
    eq(oneTimeCodes.identifier, identifier),
    eq(oneTimeCodes.purpose, purpose),
    gt(oneTimeCodes.expiresAt, context.now),
  );
  const isRight = sql<boolean>`(${oneTimeCodes.codeHash} = ${hashOf(context, identifier, code)} and ${oneTimeCodes.tries} < ${MOST_TRIES})`;

  // One statement compares and counts, so parallel guesses get no extra tries.
  const [tried] = await context.db
    .update(oneTimeCodes)
    .set({ tries: sql`${oneTimeCodes.tries} + (not ${isRight})::int` })
    .where(isCurrent)
    .returning({ isRight, tries: oneTimeCodes.tries });
  if (!tried) refuse('code_expired', { field: 'code' });
  if (tried.tries > MOST_TRIES) refuse('too_many_code_tries', { field: 'code', limit: MOST_TRIES });
  if (!tried.isRight) refuse('code_wrong', { field: 'code' });

  return async (db) => {
    const used = await db.delete(oneTimeCodes).where(and(isCurrent, isRight));
    if (!used.rowCount) refuse('code_expired', { field: 'code' });
  };
}
