import { DAY_MS, MINUTE_MS } from '@kursiva/core/rules/dates';
import jwt from 'jsonwebtoken';
import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { Caller } from '../../../dev/caller';
import { createSchool, newPhone } from '../support/school';
import { sharedServer } from '../support/sharedServer';

const server = sharedServer({ environment: { SMS_SIGN_IN_DAILY_CAP: '3' } });

async function requestCode(identifier) {
  const { sentTo } = await server.nobody.call('requestCode', { identifier });
  const code = server.outbox.latestCode(sentTo);
  return {
    right: { identifier, code },
    wrong: { identifier, code: code === '000000' ? '000001' : '000000' },
  };
}

const atOnce = (times, act) => Promise.all(Array.from({ length: times }, (_, index) => act(index)));
const accepted = (responses) => responses.filter((response) => response.ok).length;

test('a phone typed in any way is one user', async () => {
  const first = await server.signIn('0532 000 00 12');
  const second = await server.signIn('+90 (532) 000 0012');
  const { user, memberships } = await first.call('getAccount', {});
  expect(user.identifier).toBe('+905320000012');
  expect(memberships).toEqual([]);
  expect((await second.call('getAccount', {})).user.id).toBe(user.id);
  expect((await first.refusal('listStudents', {})).message).toBe(
    'Ask your institution for an invitation',
  );
});

test('a known and an unknown identifier get the same answers', async () => {
  await server.signIn('known@example.com');
  const answersFor = async (identifier) =>
    server.nobody.refusal('verifyCode', (await requestCode(identifier)).wrong);
  expect(await answersFor('known@example.com')).toEqual(await answersFor('unknown@example.com'));
});

test('requestCode returns only the identifier, whether it is known or unknown', async () => {
  await server.signIn('registered@example.com');
  for (const identifier of ['registered@example.com', 'unregistered@example.com']) {
    expect(await server.nobody.call('requestCode', { identifier })).toEqual({ sentTo: identifier });
  }
});

test('a code is stored hashed, and works once even when used in parallel', async () => {
  const { right } = await requestCode('once@example.com');
  const [stored] = await server.query(
    'select code_hash from one_time_codes where identifier = $1',
    [right.identifier],
  );
  expect(stored.code_hash).toHaveLength(32);
  expect(stored.code_hash.includes(right.code)).toBe(false);
  expect(accepted(await atOnce(6, () => server.nobody.send('verifyCode', right)))).toBe(1);
});

test('a code expires after 10 minutes', async () => {
  const { right } = await requestCode('late@example.com');
  server.clock.advance(10 * MINUTE_MS);
  expect((await server.nobody.refusal('verifyCode', right)).code).toBe('code_expired');
});

test('the fifth try may still be right', async () => {
  const { right, wrong } = await requestCode('fifth@example.com');
  await atOnce(4, () => server.nobody.refusal('verifyCode', wrong));
  const typed = `${right.code.slice(0, 3)} ${right.code.slice(3)} `;
  expect((await server.nobody.call('verifyCode', { ...right, code: typed })).token).toBeTruthy();
});

test('twenty parallel guesses get five tries, and spoil the code', async () => {
  const { right, wrong } = await requestCode('guess@example.com');
  const refusals = await atOnce(20, () => server.nobody.refusal('verifyCode', wrong));
  expect(refusals.filter(({ code }) => code === 'code_wrong')).toHaveLength(5);
  expect((await server.nobody.refusal('verifyCode', right)).code).toBe('too_many_code_tries');
});

test('an identifier gets five codes in 15 minutes', async () => {
  const request = () => server.nobody.send('requestCode', { identifier: 'eager@example.com' });
  expect(accepted(await atOnce(12, request))).toBe(5);
  server.clock.advance(15 * MINUTE_MS);
  expect((await request()).status).toBe(200);
});

test('the 15 minutes count from the first code request, not from the quarter hour', async () => {
  const input = { identifier: 'sliding@example.com' };
  server.clock.set('2027-01-04T10:14:00+03:00');
  await atOnce(5, () => server.nobody.call('requestCode', input));
  server.clock.set('2027-01-04T10:16:00+03:00');
  expect(await server.nobody.refusal('requestCode', input)).toMatchObject({
    code: 'too_many_code_requests',
    minutes: 13,
  });
});

test('refused code requests do not extend the wait', async () => {
  const input = { identifier: 'retrying@example.com' };
  await atOnce(5, () => server.nobody.call('requestCode', input));
  server.clock.advance(10 * MINUTE_MS);
  await atOnce(5, () => server.nobody.refusal('requestCode', input));
  server.clock.advance(5 * MINUTE_MS);
  expect((await server.nobody.send('requestCode', input)).status).toBe(200);
});

test('an address gets 200 codes an hour, whatever it says that it forwards', async () => {
  const responses = await atOnce(205, (index) =>
    server.nobody.send(
      'requestCode',
      { identifier: `many${index}@example.com` },
      { headers: { 'X-Forwarded-For': `203.0.113.${index}` } },
    ),
  );
  expect(accepted(responses)).toBe(200);
});

test('codes by SMS have a daily cap, which leaves e-mail alone', async () => {
  expect(
    accepted(await atOnce(5, () => server.nobody.send('requestCode', { identifier: newPhone() }))),
  ).toBe(3);
  expect((await server.signIn()).token).toBeTruthy();
});

test('a code that could not be sent is reported, and so is a missing SMS provider', async () => {
  server.outbox.smsOutcome = 'rejected';
  expect((await server.nobody.refusal('requestCode', { identifier: newPhone() })).code).toBe(
    'code_not_sent',
  );

  server.services.sms = undefined;
  onTestFinished(() => void (server.services.sms = server.outbox.sms));
  expect((await server.nobody.refusal('requestCode', { identifier: newPhone() })).code).toBe(
    'sms_sign_in_unavailable',
  );
});

test('a token ends by signing out or by age, and cannot be made up', async () => {
  const [leaving, staying] = [
    await server.signIn('two@example.com'),
    await server.signIn('two@example.com'),
  ];
  await leaving.call('signOut', {});
  expect((await leaving.refusal('getAccount', {})).status).toBe(401);
  await staying.call('getAccount', {});

  for (const token of [
    jwt.sign(jwt.decode(staying.token), 'another secret'),
    jwt.sign(jwt.decode(staying.token), '', { algorithm: 'none' }),
  ]) {
    expect((await new Caller(server.url, token).refusal('getAccount', {})).status).toBe(401);
  }
  server.clock.advance(400 * DAY_MS);
  expect((await staying.refusal('getAccount', {})).status).toBe(401);
});

test('deleting an account ends its memberships and forgets its address', async () => {
  const school = await createSchool(server);
  const manager = await school.join('manager', { name: 'Mine Er' });
  const { user } = await manager.call('getAccount', {});
  expect(await manager.call('deleteAccount', {})).toEqual({ outcome: 'deleted' });
  expect((await manager.refusal('getAccount', {})).status).toBe(401);
  expect((await school.owner.call('listInvitations', {})).items).toEqual([]);
  expect(await server.query('select identifier, name from users where id = $1', [user.id])).toEqual(
    [{ identifier: null, name: null }],
  );
});

test('an owner’s deletion is a request, which they can take back', async () => {
  const { owner } = await createSchool(server);
  expect(await owner.call('deleteAccount', {})).toEqual({ outcome: 'requested' });
  expect((await owner.call('getAccount', {})).user.deletionRequested).toBe(true);
  expect((await owner.call('withdrawAccountDeletion', {})).user.deletionRequested).toBe(false);
});

/** Locks the user's sign_ins rows in an open transaction, and returns the function that unlocks them. */
async function lockSignIns(userId: string) {
  const client = new Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query('select from sign_ins where user_id = $1 for update', [userId]);
  return () => client.query('commit');
}

async function countBlockedConnections() {
  const rows = await server.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}

const waitForBlockedConnections = (count: number) =>
  expect.poll(countBlockedConnections, { timeout: 30_000 }).toBe(count);

test('a payment succeeds while the account that it notifies is being deleted', async () => {
  const school = await createSchool(server);
  const { id: studentId } = await school.addStudent();
  const charge = { studentId, description: 'Kitap', amountKurus: 1000, dueDate: '2027-01-04' };
  const chargeIds = [(await school.owner.call('createCharge', charge)).id];
  const student = await school.join('student', { personId: studentId });

  // Blocks deleteAccount after it deletes the membership and before it commits.
  const unlockSignIns = await lockSignIns((await student.call('getAccount', {})).user.id);
  const deletion = student.send('deleteAccount', {});
  await waitForBlockedConnections(1);
  const payment = school.owner.send('createPayment', { chargeIds, amountKurus: 1, method: 'cash' });
  await waitForBlockedConnections(2);
  await unlockSignIns();

  expect([(await deletion).status, (await payment).status]).toEqual([200, 201]);
});
