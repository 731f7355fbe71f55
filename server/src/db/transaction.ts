import type { Pool, PoolClient } from 'pg';
import { queriesOn, type Db } from './connect';

const queriesByClient = new WeakMap<PoolClient, Db>();

const lockNumber = (id: string) => BigInt(`0x${id.replaceAll('-', '').slice(0, 15)}`);

/**
 * Runs `work` in a transaction that holds the advisory lock of an institution or a user. Under READ
 * COMMITTED, everything it reads is then current and stays so. `work` must not call a provider, nor
 * take a second connection from the pool, which those waiting for the lock may have emptied.
 */
export async function inLockedTransaction<Result>(
  pool: Pool,
  ownerId: string,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const db = queriesByClient.get(client) ?? queriesOn(client);
  queriesByClient.set(client, db);
  let isBroken = false;
  try {
    await client.query(
      `begin isolation level read committed; select pg_advisory_xact_lock(${lockNumber(ownerId)})`,
    );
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

/** Runs a write and takes it back, so that a preview cannot differ from the real thing. */
export function rehearse<Result>(
  pool: Pool,
  ownerId: string,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  return inLockedTransaction(pool, ownerId, async (db) => {
    await db.execute('savepoint rehearsal');
    const result = await work(db);
    await db.execute('rollback to rehearsal');
    return result;
  });
}
