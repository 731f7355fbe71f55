import { fileURLToPath } from 'node:url';
import type { Services } from './context';
import { createServer } from './createServer';
import { connect } from './db/connect';
import { listen } from './http/listen';
import { createLog } from './log';
import { migrate } from './migrate';
import { smtpMailer } from './ports/smtpMailer';
import { failWith, runCommand } from './runCommand';
import { startWorker } from './worker';

const webBuild = fileURLToPath(new URL('../../app/dist', import.meta.url));

await runCommand(async (settings) => {
  // Hand SMS and card adapters in here, as `sms` and `cardGateway`: see docs/providers.md.
  const services: Services = {
    settings,
    db: connect(settings.DATABASE_URL),
    clock: { now: () => new Date() },
    mailer: smtpMailer(settings),
    log: createLog(settings.LOG_LEVEL),
  };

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
