import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../../src/log';
import { smtpMailer } from '../../src/ports/smtpMailer';
import { startMailServer } from '../support/mailServer';
import { startTestServer } from '../support/testServer';

test('a sign-in code arrives by SMTP, and a mail server that is down is reported', async () => {
  const mail = await startMailServer();
  const logged = [];
  const server = await startTestServer({
    services: {
      mailer: smtpMailer({ SMTP_URL: mail.url, MAIL_FROM: 'no-reply@example.com' }),
      log: createLog('info', { write: (line) => logged.push(line) }),
    },
  });
  onTestFinished(server.stop);
  const identifier = 'selin@example.com';

  await server.nobody.call('requestCode', { identifier, language: 'en' });
  const [{ to, raw }] = mail.received;
  expect(to).toBe(identifier);
  expect(raw).toContain('From: Kursiva <no-reply@example.com>');
  const [, code] = /code is (\d{6})/.exec(raw);
  const { token } = await server.nobody.call('verifyCode', { identifier, code });

  await mail.stop();
  expect((await server.nobody.refusal('requestCode', { identifier })).code).toBe('code_not_sent');
  const log = logged.join('');
  expect(log).toContain('a one-time code was not sent');
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b|${identifier}|${token}`));
});
