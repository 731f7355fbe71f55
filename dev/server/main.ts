import { startWorker } from '@kursiva/server/worker';
import { databaseUrlFor } from './databases';
import { startDevServer } from './startDevServer';

const server = await startDevServer({
  environment: { DATABASE_URL: databaseUrlFor('kursiva_dev'), ...process.env },
});
server.outbox.onDelivery = ({ to, text }) => console.log(`To ${to}: ${text}`);
await startWorker(server.services);
console.log(`API: ${server.url}/api`);
