import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Client, Pool, type PoolClient } from 'pg';

/** The pool or one transaction. */
export type Db = NodePgDatabase;
export type Database = Db & { $client: Pool };

const MOST_STATEMENTS = 1000;
const LONGEST_STATEMENT = 8000;
const statementNames = new Map<string, string>();

function withStatementName(query: unknown): unknown {
  if (typeof query !== 'object' || !query || !('text' in query)) return query;
  const text = String(query.text);
  if (text.length > LONGEST_STATEMENT || !text.includes('$1')) return query;
  if (!statementNames.has(text) && statementNames.size < MOST_STATEMENTS) {
    statementNames.set(text, `kursiva_${statementNames.size}`);
  }
  return { ...query, name: statementNames.get(text) };
}

/** Names each statement, so that a connection parses and plans it once and not on every request. */
class PreparingClient extends Client {
  override query(query: unknown, ...rest: unknown[]): never {
    return Reflect.apply(super.query, this, [withStatementName(query), ...rest]) as never;
  }
}

export const queriesOn = <Connection extends Pool | PoolClient>(client: Connection) =>
  drizzle({ client, casing: 'snake_case' });

// A broken connection fails the query that is using it, and the pool replaces it. Unheard, its
// event would also end the process.
const ignoreBrokenConnection = () => undefined;

export function connect(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    Client: PreparingClient,
    max: 10,
    connectionTimeoutMillis: 15_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    options: [
      '-c timezone=UTC',
      // Compiling a query takes longer than any of ours runs.
      '-c jit=off',
      // The default assumes a spinning disk, and prefers scans over every institution's rows.
      '-c random_page_cost=1.1',
      // A server that loses power must not keep an institution's lock.
      '-c idle_in_transaction_session_timeout=60s',
    ].join(' '),
  });
  pool.on('error', ignoreBrokenConnection);
  pool.on('connect', (client) => client.on('error', ignoreBrokenConnection));
  return queriesOn(pool);
}
