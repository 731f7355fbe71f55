import { fileURLToPath } from 'node:url';
import type { Services } from './context';
import { createServer } from './createServer';
import { listen } from './http/listen';
import { migrate } from './migrate';
import { productionServices } from './productionServices';
import { failWith, runCommand } from './runCommand';
import { startWorker } from './worker';

const webBuild = fileURLToPath(new URL('../../app/dist', import.meta.url));

await runCommand(async (settings) => {
  // Hand SMS and card adapters in here, as `sms` and `cardGateway`: see docs/providers.md.
  const services: Services = { ...productionServices(settings) };

  await migrate(services.db).catch(failWith('The database at DATABASE_URL could not be prepared'));
  const listener = await listen(
    createServer(services, webBuild),
    settings.PORT,
    settings.HOST,
  ).catch(failWith('The server cannot listen on HOST and PORT'));
  const worker = await startWorker(services);
  const stopSignal = new Promise((resolve) =>
    process.once('SIGTERM', resolve).once('SIGINT', resolve),
  );
  services.log.info({ port: listener.port }, 'listening');

  await stopSignal;
  await Promise.all([listener.close(), worker.stop()]);
  await services.db.$client.end();
  services.log.info('stopped');
});
