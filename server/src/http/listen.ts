import type { Express } from 'express';
import { once } from 'node:events';
import { promisify } from 'node:util';

/** Starts serving. Returns the port, and a way to stop once the requests in flight are answered. */
export async function listen(server: Express, port: number, host: string) {
  const listener = server.listen(port, host);
  // Longer than a proxy keeps an idle connection, so that it never sends on one that is closing.
  listener.keepAliveTimeout = 75_000;
  await once(listener, 'listening');
  const address = listener.address();
  return {
    port: typeof address === 'object' && address ? address.port : port,
    async close(): Promise<void> {
      const closingIdle = setInterval(() => listener.closeIdleConnections(), 50);
      await promisify(listener.close.bind(listener))().finally(() => clearInterval(closingIdle));
    },
  };
}
