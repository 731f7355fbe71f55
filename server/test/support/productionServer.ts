import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { Caller } from '../../../dev/caller';
import { createDatabaseIfMissing, dropDatabase } from '../../../dev/server/databases';
import { startMailServer } from './mailServer';
import { scratchDatabaseUrl } from './testServer';

/** A new database and a mail server, on which the built entry points can be run as an operator would. */
export async function prepareDeployment() {
  const databaseUrl = scratchDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const mail = await startMailServer();
  const children = [];
  onTestFinished(async () => {
    for (const child of children) child.kill('SIGKILL');
    await mail.stop();
    await dropDatabase(databaseUrl);
  });

  const settings = {
    DATABASE_URL: databaseUrl,
    PGPASSWORD: process.env.PGPASSWORD,
    PUBLIC_URL: 'https://app.example.com',
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    DOCUMENT_KEYS: randomBytes(32).toString('hex'),
    SMTP_URL: mail.url,
    MAIL_FROM: 'no-reply@example.com',
    CONTACT_EMAIL: 'hello@example.com',
    HOST: '127.0.0.1',
    PORT: '0',
  };

  function launch(entry: string, args: string[], overrides = {}) {
    const file = fileURLToPath(new URL(`../../dist/${entry}.js`, import.meta.url));
    const child = spawn(process.execPath, [file, ...args], {
      cwd: tmpdir(),
      env: { ...settings, ...overrides },
    });
    children.push(child);
    const lines: string[] = [];
    const port = new Promise((resolve) => {
      for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on('line', (line) => {
          lines.push(line);
          if (line.includes('"listening"')) resolve(JSON.parse(line).port);
        });
      }
    });
    const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, lines }));
    return { child, port, ended };
  }

  return {
    databaseUrl,
    mail,
    run: (entry: string, args: string[] = [], overrides = {}) =>
      launch(entry, args, overrides).ended,

    async start(overrides = {}) {
      const { child, port, ended } = launch('main', [], overrides);
      const outcome = await Promise.race([port, ended]);
      if (typeof outcome !== 'number') throw new Error(outcome.lines.join('\n'));
      const url = `http://127.0.0.1:${outcome}`;
      const nobody = new Caller(url);
      return {
        url,
        nobody,
        async signIn(identifier = 'owner@example.com') {
          await nobody.call('requestCode', { identifier, language: 'en' });
          const [, code] = /code is (\d{6})/.exec(mail.received.at(-1).raw);
          return new Caller(url, (await nobody.call('verifyCode', { identifier, code })).token);
        },
        end(signal: NodeJS.Signals) {
          child.kill(signal);
          return ended;
        },
      };
    },
  };
}
