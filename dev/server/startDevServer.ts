import type { Services } from '@kursiva/server/context';
import { createServer } from '@kursiva/server/createServer';
import { connect } from '@kursiva/server/db/connect';
import { listen } from '@kursiva/server/http/listen';
import { createLog } from '@kursiva/server/log';
import { migrate } from '@kursiva/server/migrate';
import { failWith } from '@kursiva/server/runCommand';
import { readSettings } from '@kursiva/server/settings';
import express from 'express';
import { MovableClock } from './clock';
import { devControls } from './controls';
import { createDatabaseIfMissing } from './databases';
import { DEV_ENVIRONMENT } from './environment';
import { bankRoutes } from './gateway/bankRoutes';
import { TestBank } from './gateway/TestBank';
import { testBankAdapter } from './gateway/testBankAdapter';
import { Outbox } from './outbox';

export interface DevServerOptions {
  /** Settings by name, over the dev defaults. */
  environment: Record<string, string | undefined>;
  /** Replaces a stand-in, or leaves it out with `undefined`. */
  services?: Partial<Services>;
  webBuild?: string;
  /** Where the app runs while it is not built. Links to its screens are sent on there. */
  appUrl?: string;
}

/** The real server, with stand-ins for its providers and the controls under `/dev`. */
export async function startDevServer(options: DevServerOptions) {
  const settings = readSettings({ ...DEV_ENVIRONMENT, ...options.environment });
  await createDatabaseIfMissing(settings.DATABASE_URL).catch(
    failWith('Start PostgreSQL, or set DATABASE_URL to one where you may create databases'),
  );

  const clock = new MovableClock();
  const outbox = new Outbox();
  const bank = new TestBank(clock);
  const services: Services = {
    settings,
    db: connect(settings.DATABASE_URL),
    clock,
    mailer: outbox.mailer,
    sms: outbox.sms,
    cardGateway: (institutionId) => testBankAdapter(bank, institutionId),
    log: createLog(settings.LOG_LEVEL),
    ...options.services,
  };
  await migrate(services.db);

  const server = express();
  server.use('/dev', devControls(services, clock, outbox, bank));
  server.use('/dev/gateway', bankRoutes(services, bank));
  if (options.appUrl) {
    server.get(/^\/(?!api\/|dev\/)/, (request, response) =>
      response.redirect(options.appUrl + request.url),
    );
  }
  server.use(createServer(services, options.webBuild));
  const listener = await listen(server, settings.PORT, settings.HOST).catch(
    failWith(`Stop what is using port ${settings.PORT}, or set PORT to a free one`),
  );
  const url = `http://${['0.0.0.0', '::'].includes(settings.HOST) ? '127.0.0.1' : settings.HOST}:${listener.port}`;
  // With PORT=0 the address is known only now.
  settings.PUBLIC_URL = options.environment.PUBLIC_URL ?? url;

  async function stop(): Promise<void> {
    await listener.close();
    await services.db.$client.end();
  }
  return { url, services, clock, outbox, bank, stop };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
