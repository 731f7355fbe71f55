import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import type { Mailer } from './mailer';

const PATIENCE_MS = 10_000;

export function smtpMailer({
  SMTP_URL,
  MAIL_FROM,
}: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const url = new URL(SMTP_URL);
  // Someone is waiting at the sign-in screen, and Nodemailer's own time-outs run to minutes.
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(timeout)) url.searchParams.set(timeout, String(PATIENCE_MS));
  }
  const transport = createTransport(url.href);
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: { name: 'Kursiva', address: MAIL_FROM } });
    },
  };
}
