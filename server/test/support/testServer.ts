import { randomUUID } from 'node:crypto';
import { Caller, signIn } from '../../../dev/caller';
import { databaseUrlFor, dropDatabase } from '../../../dev/server/databases';
import { startDevServer, type DevServerOptions } from '../../../dev/server/startDevServer';
import { sweep } from '../../src/sweep';

/** Where every test's clock starts: Monday 4 January 2027, 09:00 in Istanbul. */
export const START = '2027-01-04T09:00:00+03:00';

export const scratchDatabaseUrl = () => databaseUrlFor(`kursiva_test_${randomUUID().slice(0, 8)}`);

/**
 * A real server on a new database, with stand-in providers and a clock that runs on from `START`.
 * It starts no worker: call `sweep()`. Given a `databaseUrl`, it joins that database and leaves it standing.
 */
export async function startTestServer(
  options: Partial<DevServerOptions> & { port?: number; databaseUrl?: string } = {},
) {
  const databaseUrl = options.databaseUrl ?? scratchDatabaseUrl();
  const server = await startDevServer({
    ...options,
    environment: {
      DATABASE_URL: databaseUrl,
      PORT: String(options.port ?? 0),
      ...options.environment,
    },
  });
  server.clock.set(START);

  return {
    ...server,
    databaseUrl,
    nobody: new Caller(server.url),
    signIn: (identifier = `${randomUUID()}@example.com`, inviteCode?: string | null) =>
      signIn(server, identifier, inviteCode),
    sweep: () => sweep(server.services),
    query: async (text: string, values?: unknown[]) =>
      (await server.services.db.$client.query(text, values)).rows,
    async stop() {
      await server.stop();
      if (!options.databaseUrl) await dropDatabase(databaseUrl);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
