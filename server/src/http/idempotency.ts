import { DAY_MS } from '@kursiva/core/rules/dates';
import { eq, lt, sql } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import type { Services, UserContext } from '../context';
import { prepareOnce } from '../db/queries';
import { answeredRequests } from '../db/tables/requests';
import { seal, unseal } from '../sealing';
import { refuse } from './refuse';

const DAYS_REMEMBERED = 7;

const selectAnswer = prepareOnce('select_answer', (db) =>
  db
    .select()
    .from(answeredRequests)
    .where(eq(answeredRequests.keyHash, sql.placeholder('keyHash'))),
);

const insertAnswer = prepareOnce('insert_answer', (db) =>
  db
    .insert(answeredRequests)
    .values({
      keyHash: sql.placeholder('keyHash'),
      requestHash: sql.placeholder('requestHash'),
      sealedAnswer: sql.placeholder('sealedAnswer'),
      answeredAt: sql.placeholder('answeredAt'),
    })
    .onConflictDoNothing(),
);

/**
 * Runs a write once per key, inside the write's own transaction; a repeat gets the first answer.
 * That answer is sealed under the key, which is not stored, so the table holds no personal data.
 */
export async function answerOnce(
  { db, now, userId, services }: UserContext,
  key: string,
  request: unknown,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const derive = (purpose: unknown) =>
    createHmac('sha256', services.settings.TOKEN_SECRET)
      .update(JSON.stringify([userId, key, purpose]))
      .digest();
  const keyHash = derive('lookup');
  const requestHash = derive(request);

  const [earlier] = await selectAnswer(db).execute({ keyHash });
  if (earlier) {
    if (!earlier.requestHash.equals(requestHash)) refuse('idempotency_conflict');
    return JSON.parse(unseal(derive('seal'), earlier.sealedAnswer).toString());
  }

  const answer = await write();
  const sealedAnswer = seal(derive('seal'), Buffer.from(JSON.stringify(answer)));
  const stored = await insertAnswer(db).execute({
    keyHash,
    requestHash,
    sealedAnswer,
    answeredAt: now,
  });
  // The same key was just used under another institution's lock.
  if (!stored.rowCount) refuse('idempotency_conflict');
  return answer;
}

export async function forgetOldAnswers({ db, clock }: Services): Promise<void> {
  const oldest = new Date(clock.now().getTime() - DAYS_REMEMBERED * DAY_MS);
  await db.delete(answeredRequests).where(lt(answeredRequests.answeredAt, oldest));
}
