import { Logger, run, type Runner } from 'graphile-worker';
import { z } from 'zod';
import type { Services } from './context';
import { deliverSms } from './features/messages/sms/deliverSms';
import { DELIVERY_TASK } from './features/messages/sms/queueSms';
import { sweep } from './sweep';

const deliveryJob = z.object({ institutionId: z.guid() });

/** Sends SMS as they are queued and sweeps once a minute, on whichever server is first. */
export function startWorker(services: Services): Promise<Runner> {
  const { db, log } = services;
  // The next sweep takes up what a failed job left, so the queue need not retry or keep the error.
  const task = (work: (payload: unknown) => Promise<void>) => (payload: unknown) =>
    work(payload).catch((error: unknown) => log.error({ err: error }, 'background work failed'));

  return run({
    pgPool: db.$client,
    concurrency: 5,
    noHandleSignals: true,
    crontab: '* * * * * sweep ?max=1&jobKey=sweep',
    taskList: {
      sweep: task(() => sweep(services)),
      [DELIVERY_TASK]: task((job) => deliverSms(services, deliveryJob.parse(job).institutionId)),
    },
    logger: new Logger(
      () => (level, message) => log[level === 'error' ? 'error' : 'debug'](message),
    ),
  });
}
