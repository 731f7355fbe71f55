import { startWorker } from '@kursiva/server/worker';
import { ensureDemoSchool } from '../demo/ensureDemoSchool';
import { databaseUrlFor } from './databases';
import { startDevServer } from './startDevServer';
import { TEST_LOGINS } from './testLogins';

/** The server that `npm run dev` and `npm run dev:server` start. It ends with its process. */
export async function serveForDevelopment(appUrl?: string): Promise<string> {
  const environment = { DATABASE_URL: databaseUrlFor('kursiva_dev'), ...process.env };
  const hasDemo = process.env.DEMO !== '0';
  if (hasDemo) await ensureDemoSchool(environment);
  const server = await startDevServer({ environment, appUrl });
  server.outbox.onDelivery = ({ to, text }) => console.log(`To ${to}: ${text}`);
  await startWorker(server.services);

  const lines = [
    ...(appUrl ? [`App          ${appUrl}`] : []),
    `API          ${server.url}/api`,
    `Controls     ${server.url}/dev`,
    ...(hasDemo ? [`Test logins  ${Object.values(TEST_LOGINS).join('\n             ')}`] : []),
    'Each sign-in code appears here as it is sent. Ctrl-C stops everything.',
  ];
  console.log(`\n${lines.join('\n')}\n`);
  return server.url;
}
