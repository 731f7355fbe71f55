import type { Pool, PoolClient } from 'pg';
import { queriesOn, type Db } from './connect';

type Work<Result> = (db: Db) => Promise<Result>;

const queriesByClient = new WeakMap<PoolClient, Db>();

// Drizzle's own transaction never gives a connection back whose BEGIN failed.
async function inTransaction<Result>(
  pool: Pool,
  begin: string,
  work: Work<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const db = queriesByClient.get(client) ?? queriesOn(client);
  queriesByClient.set(client, db);
  let isBroken = false;
  try {
    await client.query(begin);
    const result = await work(db);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

function buildLockStatement(ownerId: string): string {
  const lockKey = BigInt(`0x${ownerId.replaceAll('-', '').slice(0, 15)}`);
  return `select pg_advisory_xact_lock(${lockKey})`;
}

/**
 * Runs `work` in a transaction that holds the advisory lock of an institution or a user. Under READ
 * COMMITTED, everything it reads is then current and stays so. `work` must not call a provider, nor
 * take a second connection from the pool, which those waiting for the lock may have emptied.
 */
export function inLockedTransaction<Result>(
  pool: Pool,
  ownerId: string,
  work: Work<Result>,
): Promise<Result> {
  return inTransaction(
    pool,
    `begin isolation level read committed; ${buildLockStatement(ownerId)}`,
    work,
  );
}

/** Adds institution locks to a transaction that holds a user's lock. Sorting prevents deadlocks. */
export async function lockInstitutions(db: Db, institutionIds: string[]): Promise<void> {
  for (const institutionId of institutionIds.toSorted())
    await db.execute(buildLockStatement(institutionId));
}

/** Runs `work` in a transaction with no advisory lock, for a write that row locks serialize. */
export const inUnlockedTransaction = <Result>(pool: Pool, work: Work<Result>): Promise<Result> =>
  inTransaction(pool, 'begin isolation level read committed', work);

/** For a read of several statements that must all see the same data. */
export const inSnapshot = <Result>(pool: Pool, work: Work<Result>): Promise<Result> =>
  inTransaction(pool, 'begin isolation level repeatable read read only', work);

/** Runs a write and takes it back, so that a preview cannot differ from the real thing. */
export function rehearse<Result>(pool: Pool, ownerId: string, work: Work<Result>): Promise<Result> {
  return inLockedTransaction(pool, ownerId, async (db) => {
    await db.execute('savepoint rehearsal');
    const result = await work(db);
    await db.execute('rollback to rehearsal');
    return result;
  });
}
