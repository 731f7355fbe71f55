import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

/** A database of this name on the PostgreSQL that DATABASE_URL names, or else on this machine. */
export function databaseUrlFor(name: string): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const url = new URL(process.env.DATABASE_URL ?? `postgres://${user}@127.0.0.1:5432`);
  url.pathname = `/${name}`;
  return url.href;
}

export async function queryOnce(databaseUrl: string, statement: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

async function administer(
  databaseUrl: string,
  statementFor: (database: string) => string,
): Promise<void> {
  const url = new URL(databaseUrl);
  const database = escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = '/postgres';
  await queryOnce(url.href, statementFor(database));
}

const hasCode = (error: unknown, ...codes: string[]) =>
  error instanceof DatabaseError && codes.includes(error.code ?? '');
const NO_SUCH_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';
const CREATED_MEANWHILE = ['42P04', '23505'];

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryOnce(databaseUrl, 'select');
  } catch (error) {
    if (!hasCode(error, NO_SUCH_DATABASE)) throw error;
    await administer(
      databaseUrl,
      (database) => `create database ${database} template template0 encoding 'UTF8'`,
    ).catch((failure: unknown) => {
      if (!hasCode(failure, ...CREATED_MEANWHILE)) throw failure;
    });
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  try {
    await administer(databaseUrl, (database) => `drop database if exists ${database} with (force)`);
  } catch (error) {
    if (!hasCode(error, INSUFFICIENT_PRIVILEGE)) throw error;
    // `force` needs a superuser to terminate an autovacuum worker; a plain drop cancels the worker.
    await administer(databaseUrl, (database) => `drop database ${database}`);
  }
}
