import { chromium, type Browser } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { createDemoSchool } from '../../dev/demo/createDemoSchool';
import { databaseUrlFor } from '../../dev/server/databases';
import { startTestServer, type TestServer } from '../../server/test/support/testServer';
import { launchOptions } from '../support/chromium';
import { WEB_BUILD } from '../support/exportApp';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('output', import.meta.url));

/** A Thursday. */
export const TODAY = '2027-01-21';
export const NOW = `${TODAY}T15:20:00+03:00`;

/**
 * Runs `callback` with a browser and a server that holds the demo school.
 * The database is temporary unless `databaseName` is given.
 */
export async function withDemoEnvironment(
  databaseName: string | undefined,
  callback: (server: TestServer, browser: Browser) => Promise<void>,
) {
  const server = await startTestServer({
    webBuild: WEB_BUILD,
    databaseUrl: databaseName && databaseUrlFor(databaseName),
  });
  const browser = await chromium.launch(launchOptions);
  try {
    server.clock.set(NOW);
    const institutions = await server.query('select id from institutions');
    if (institutions.length === 0) await createDemoSchool(server);
    await server.query('delete from rate_limits');
    await callback(server, browser);
  } finally {
    await browser.close();
    await server.stop();
  }
}
