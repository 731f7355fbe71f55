import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { fileURLToPath } from 'node:url';
import { queriesOn, type Database } from './db/connect';

// This file and the built bundle both stand one folder below the migrations' parent.
const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));

/** Brings the database up to date. Servers that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('kursiva migrations'))`);
    await applyMigrations(queriesOn(client), { migrationsFolder });
    await runMigrations({ pgPool: db.$client });
  } finally {
    // Closing the connection frees its lock.
    client.release(true);
  }
}
