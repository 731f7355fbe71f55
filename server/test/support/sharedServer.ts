import { afterAll, beforeAll, beforeEach } from 'vitest';
import { START, startTestServer, type TestServer } from './testServer';

/** One server for a test file. Each test finds the clock at `START`, and makes a school of its own. */
export function sharedServer(options?: Parameters<typeof startTestServer>[0]): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(async () => {
    server.clock.set(START);
    server.outbox.smsOutcome = 'accepted';
    await server.query('delete from rate_limits');
  });
  afterAll(() => server.stop());
  return server;
}
