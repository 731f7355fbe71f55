import { expect, test } from 'vitest';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';

const server = sharedServer();

test('a write repeated with its key happens once, and gets the first answer', async () => {
  const { owner, branchId } = await createSchool(server);
  const enrol = () =>
    owner.call('createStudent', { name: 'Ada Yılmaz', branchId }, { idempotencyKey: 'form-1' });
  const [first, ...repeats] = await Promise.all([enrol(), enrol(), enrol()]);
  expect(repeats).toEqual([first, first]);
  expect((await owner.call('listStudents', {})).total).toBe(1);
  expect(
    await owner.refusal(
      'createStudent',
      { name: 'Ela Demir', branchId },
      { idempotencyKey: 'form-1' },
    ),
  ).toMatchObject({ status: 409, code: 'idempotency_conflict' });
});

test('a key belongs to its user, and a refusal does not use it up', async () => {
  for (const { owner, branchId } of [await createSchool(server), await createSchool(server)]) {
    const options = { idempotencyKey: 'shared' };
    await owner.refusal(
      'createStudent',
      { name: 'Ada', branchId, birthDate: '2030-01-01' },
      options,
    );
    expect(await owner.call('createStudent', { name: 'Ada', branchId }, options)).toMatchObject({
      branchId,
    });
  }
});

test('bad input names each field and its limit', async () => {
  const { owner, branchId } = await createSchool(server);
  expect(
    await owner.refusal('createStudent', {
      name: 'a'.repeat(121),
      branchId,
      birthDate: '2015-02-30',
    }),
  ).toEqual({
    status: 400,
    code: 'invalid_input',
    message:
      'name: Use at most 120 characters. birthDate: Choose a real date between 1900 and 2099.',
    fields: { name: { code: 'too_long', limit: 120 }, birthDate: { code: 'invalid_date' } },
  });
});

test('an empty query parameter counts as omitted', async () => {
  const school = await createSchool(server);
  await school.addStudent();
  const response = await fetch(`${server.url}/api/students?branchId=&cursor=&limit=`, {
    headers: school.owner.headers,
  });
  expect(await response.json()).toMatchObject({ total: 1 });
});

test('null for an optional POST field counts as omitted', async () => {
  const { institution } = await createSchool(server, { timezone: null });
  expect(institution.timezone).toBe('Europe/Istanbul');
});

test('null for a PATCH field that cannot be cleared is refused', async () => {
  const { owner, branchId } = await createSchool(server);
  const refusal = await owner.refusal('updateBranch', { id: branchId, name: null });
  expect(refusal.fields).toEqual({ name: { code: 'required' } });
});

test.each([
  ['broken JSON', '{"name":', 400, 'malformed_request'],
  ['a list', '[]', 400, 'malformed_request'],
  ['over 256 KB', JSON.stringify({ name: 'a'.repeat(256 * 1024) }), 413, 'body_too_large'],
])('a body that is %s is refused', async (_, body, status, code) => {
  const { owner } = await createSchool(server);
  const response = await fetch(`${server.url}/api/students`, {
    method: 'POST',
    headers: { ...owner.headers, 'Content-Type': 'application/json' },
    body,
  });
  expect([response.status, (await response.json()).code]).toEqual([status, code]);
});

test('a malformed id and an unknown path are not found', async () => {
  const { owner } = await createSchool(server);
  expect((await owner.refusal('getStudent', { id: '42' })).status).toBe(404);
  expect(await (await fetch(`${server.url}/api/nothing`)).json()).toMatchObject({
    code: 'not_found',
  });
});

test('a member’s answer carries the institution’s time, and is not cached', async () => {
  const { owner } = await createSchool(server, { timezone: 'Europe/Berlin' });
  server.clock.set('2027-02-01T12:00:00Z');
  const { headers } = await owner.send('listBranches', {});
  expect(headers.get('X-Institution-Time')).toMatch(/^2027-02-01T13:00:\d\d\+01:00$/);
  expect(headers.get('Cache-Control')).toBe('no-store');
});
