import { expect, test } from 'vitest';
import { createLog } from '../../src/log';
import { sharedServer } from '../support/sharedServer';
import { createFamily } from './family';

const logLines: string[] = [];
const server = sharedServer({
  services: { log: createLog('debug', { write: (line) => logLines.push(line) }) },
});

test('no sign-in code or invite code reaches the SMS log or the server’s log', async () => {
  const { owner, parent, texts, log } = await createFamily(server);
  const replaced = await owner.call('createInvitation', {
    role: 'parent',
    personId: parent.id,
    targetPhone: parent.phone,
  });
  const { code } = await owner.call('resendInvitation', { id: replaced.id });
  await server.sweep();
  expect(texts()).toEqual([expect.stringMatching(`kodunuz: ${code} .*/invite/${code}$`)]);
  await server.signIn(parent.phone, code);

  expect(await log()).toMatchObject([{ kind: 'invite', status: 'sent', parentId: parent.id }]);
  expect(logLines).not.toEqual([]);
  const written = JSON.stringify([await server.query('select * from sms_messages'), logLines]);
  for (const secret of [code, replaced.code, server.outbox.latestCode(parent.phone)])
    expect(written).not.toMatch(new RegExp(`\\b${secret}\\b`));
});

test('a revoked invitation is not sent', async () => {
  const { owner, parent, texts, log } = await createFamily(server);
  const invitation = { role: 'parent', personId: parent.id, targetPhone: parent.phone } as const;
  await owner.call('revokeInvitation', {
    id: (await owner.call('createInvitation', invitation)).id,
  });
  await server.sweep();
  expect([texts(), await log()]).toEqual([[], []]);
});

test('a manager reads only texts that are wholly about their branches', async () => {
  const school = await createFamily(server);
  const manager = await school.join('manager');
  const elsewhere = await school.addSibling('Can Işık', (await school.addBranch()).id);
  const own = await school.charge('2027-01-07');
  const foreign = await school.charge('2027-01-07', 100, elsewhere.id);
  await server.sweep();
  expect(
    (await manager.refusal('sendReminder', { id: own.id, otherChargeIds: [foreign.id] })).status,
  ).toBe(404);
  await school.owner.call('sendReminder', foreign);
  const { messages } = await manager.call('sendReminder', own);

  expect(await school.log()).toHaveLength(3);
  expect(messages).toHaveLength(1);
  expect((await manager.call('listSms', {})).items).toEqual(messages);
});

test('deleting a student erases their name from texts, and keeps a sibling’s record', async () => {
  const { owner, student, charge, addSibling, signInParent, log } = await createFamily(server);
  const parent = await signInParent();
  await owner.call('sendReminder', await charge('2027-01-07'));
  const siblings = await charge('2027-01-07', 100, (await addSibling()).id);
  await server.sweep();
  await owner.call('updateStudent', { id: student.id, name: 'Defne Işık' });

  await owner.call('deleteStudent', { id: student.id });

  expect(await log({ kind: 'payment' })).toMatchObject([{ body: '', status: 'sent' }]);
  expect((await owner.call('getCharge', { id: siblings.id })).lastReminderAt).not.toBeNull();
  expect((await parent.call('listNotifications', {})).items).toMatchObject([
    { subjectName: 'Can Işık' },
  ]);
});
