import type { Services } from './context';
import { connect } from './db/connect';
import { createLog } from './log';
import { smtpMailer } from './ports/smtpMailer';
import type { Settings } from './settings';

export const productionServices = (settings: Settings): Services => ({
  settings,
  db: connect(settings.DATABASE_URL),
  clock: { now: () => new Date() },
  mailer: smtpMailer(settings),
  log: createLog(settings.LOG_LEVEL),
});
