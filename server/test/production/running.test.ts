import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { databaseUrlFor, queryOnce } from '../../../dev/server/databases';
import { prepareDeployment } from '../support/productionServer';
import { createSchool } from '../support/school';

test('a missing setting and a missing database each stop the server with one sentence', async () => {
  const { run } = await prepareDeployment();
  expect(await run('main', [], { DOCUMENT_KEYS: undefined })).toEqual({
    exitCode: 1,
    lines: [expect.stringMatching(/^Set DOCUMENT_KEYS to /)],
  });
  expect(
    await run('main', [], { DATABASE_URL: databaseUrlFor('kursiva_test_never_made') }),
  ).toEqual({ exitCode: 1, lines: [expect.stringContaining('DATABASE_URL')] });
});

test('two servers start together on an empty database, with safe headers and nothing from development', async () => {
  const { start, databaseUrl } = await prepareDeployment();
  const [first, second] = await Promise.all([start(), start()]);
  const { status, headers } = await second.nobody.send('getHealth', {});
  expect(status).toBe(200);
  expect(headers.get('Content-Security-Policy')).toContain("script-src 'self'");
  expect(headers.get('Strict-Transport-Security')).toContain('max-age');
  expect(headers.get('X-Powered-By')).toBeNull();

  expect((await fetch(`${first.url}/dev/sweep`, { method: 'POST' })).status).toBe(404);
  expect((await queryOnce(databaseUrl, 'select from institutions')).rowCount).toBe(0);
  expect((await first.nobody.refusal('requestCode', { identifier: '0532 000 00 12' })).code).toBe(
    'sms_sign_in_unavailable',
  );
});

test('SIGTERM finishes a write in flight, and the log is structured and holds nothing personal', async () => {
  const { start, databaseUrl } = await prepareDeployment();
  const server = await start();
  const { owner, addStudent } = await createSchool(server);
  await owner.call('listStudents', { q: 'Zumrut' });

  const obstacle = new Client(databaseUrl);
  await obstacle.connect();
  onTestFinished(() => obstacle.end());
  await obstacle.query('begin; lock students');
  const enrolment = addStudent('Zumrut Er');
  const waitingWrites = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock' and query like 'insert into "students"%'`;
  await expect
    .poll(async () => (await queryOnce(databaseUrl, waitingWrites)).rowCount, { timeout: 30_000 })
    .toBe(1);

  const ending = server.end('SIGTERM');
  await expect
    .poll(() => server.nobody.send('getHealth', {}).catch(() => 'closed'), { timeout: 30_000 })
    .toBe('closed');
  await obstacle.query('commit');

  expect((await enrolment).name).toBe('Zumrut Er');
  const { exitCode, lines } = await ending;
  expect(exitCode).toBe(0);
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'POST', route: '/students', status: 201 }),
  );
  expect(lines.join()).not.toMatch(new RegExp(`Zumrut|Selin|owner@|${owner.token}`));
});

test('the operator lists, extends, activates and erases', async () => {
  const { start, run } = await prepareDeployment();
  const {
    owner,
    institution: { id, name },
  } = await createSchool(await start());
  const operate = async (...args) => (await run('operator', args)).lines.join('\n');

  expect(await operate('list')).toContain(id);
  expect(await operate('extend', id, 'ten')).toContain('Usage');
  expect(await operate('extend', id, '10')).toContain(`The trial of ${name} ends`);
  expect(await operate('activate', id)).toBe(`${name} is active.`);
  expect(await operate('erase', id, name)).toBe(`${name} is erased.`);
  expect(await operate('activate', id)).toBe('No institution has that id.');
  expect((await owner.call('getAccount', {})).memberships).toEqual([]);
});
