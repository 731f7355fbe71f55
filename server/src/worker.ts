import { Logger, run, type Runner } from 'graphile-worker';
import type { Services } from './context';
import { sweep } from './sweep';

/** Runs the sweep once a minute, on whichever server takes it first. */
export function startWorker(services: Services): Promise<Runner> {
  const { db, log } = services;
  // The next sweep takes up what a failed job left, so the queue need not retry or keep the error.
  const task = (work: (services: Services) => Promise<void>) => () =>
    work(services).catch((error: unknown) => log.error({ err: error }, 'background work failed'));

  return run({
    pgPool: db.$client,
    concurrency: 3,
    noHandleSignals: true,
    crontab: '* * * * * sweep ?max=1&jobKey=sweep',
    taskList: { sweep: task(sweep) },
    logger: new Logger(
      () => (level, message) => log[level === 'error' ? 'error' : 'debug'](message),
    ),
  });
}
