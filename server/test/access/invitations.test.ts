import { DAY_MS, HOUR_MS } from '@kursiva/core/rules/dates';
import { expect, test } from 'vitest';
import { createSchool, newPhone } from '../support/school';
import { sharedServer } from '../support/sharedServer';

const server = sharedServer();

async function invitedStudent() {
  const school = await createSchool(server);
  const student = await school.addStudent();
  const invitation = await school.owner.call('createInvitation', {
    role: 'student',
    personId: student.id,
    targetPhone: newPhone(),
  });
  return { ...school, student, invitation };
}

test('each role joins by invitation and gets its own membership', async () => {
  const school = await createSchool(server);
  const teacher = await school.addTeacher();
  const student = await school.addStudent();
  const parent = await school.addParent([student.id]);
  const expected = [
    { role: 'manager', personId: null, personName: null, branchIds: [school.branchId] },
    {
      role: 'teacher',
      personId: teacher.id,
      personName: teacher.name,
      branchIds: [school.branchId],
    },
    { role: 'parent', personId: parent.id, personName: parent.name, branchIds: [] },
    { role: 'student', personId: student.id, personName: student.name, branchIds: [] },
  ];
  for (const membership of expected) {
    const member = await school.join(membership.role, { personId: membership.personId });
    expect((await member.call('getAccount', {})).memberships).toMatchObject([membership]);
  }
});

test('a code is read in any case and spacing, and staff see who accepted', async () => {
  const { owner, student, invitation } = await invitedStudent();
  expect(invitation.code).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
  const user = await server.signIn('ipek@example.com');
  await user.call('acceptInvitation', {
    code: ` ${invitation.code.slice(0, 4).toLowerCase()} ${invitation.code.slice(4)} `,
  });

  const { items } = await owner.call('listInvitations', { studentId: student.id });
  expect(items).toMatchObject([{ status: 'accepted', acceptedBy: 'ipek@example.com', code: null }]);
  const byTargetPhone = await server.signIn(invitation.targetPhone);
  expect((await byTargetPhone.call('getAccount', {})).memberships).toEqual([]);
});

test('of five users with one code, one joins', async () => {
  const { invitation } = await invitedStudent();
  const users = await Promise.all(Array.from({ length: 5 }, () => server.signIn()));
  const answers = await Promise.all(
    users.map((user) => user.send('acceptInvitation', { code: invitation.code })),
  );
  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 409, 409, 409, 409]);
});

test('an invitation expires after 7 days, and resending replaces its code', async () => {
  const { owner, invitation } = await invitedStudent();
  const user = await server.signIn();
  server.clock.advance(7 * DAY_MS);
  expect(await user.refusal('acceptInvitation', { code: invitation.code })).toMatchObject({
    code: 'invitation_expired',
    message: 'Invitation expired, ask for a new one',
  });

  const resent = await owner.call('resendInvitation', { id: invitation.id });
  expect((await user.refusal('acceptInvitation', { code: invitation.code })).code).toBe(
    'invitation_unknown',
  );
  expect((await user.call('acceptInvitation', { code: resent.code })).role).toBe('student');
});

test('a wrong invite code at sign-in leaves the sign-in code usable', async () => {
  const { invitation } = await invitedStudent();
  const identifier = 'typo@example.com';
  await server.nobody.call('requestCode', { identifier });
  const code = server.outbox.latestCode(identifier);
  expect(
    await server.nobody.refusal('verifyCode', { identifier, code, inviteCode: 'AAAAAAAA' }),
  ).toMatchObject({ code: 'invitation_unknown', field: 'inviteCode' });
  const { memberships } = await server.nobody.call('verifyCode', {
    identifier,
    code,
    inviteCode: invitation.code,
  });
  expect(memberships).toHaveLength(1);
});

test('ten wrong codes an hour is the limit, also in parallel', async () => {
  const { invitation } = await invitedStudent();
  const user = await server.signIn();
  const refusals = await Promise.all(
    Array.from({ length: 15 }, () => user.refusal('acceptInvitation', { code: 'AAAAAAAA' })),
  );
  expect(refusals.filter(({ code }) => code === 'invitation_unknown')).toHaveLength(10);
  expect((await user.refusal('acceptInvitation', { code: invitation.code })).status).toBe(429);
  server.clock.advance(HOUR_MS);
  await user.call('acceptInvitation', { code: invitation.code });
});

test('recreating the account does not reset the count of wrong invite codes', async () => {
  const identifier = 'recreated@example.com';
  const wrongCode = { code: 'AAAAAAAA' };
  const user = await server.signIn(identifier);
  await Promise.all(Array.from({ length: 10 }, () => user.refusal('acceptInvitation', wrongCode)));
  await user.call('deleteAccount', {});
  const recreatedUser = await server.signIn(identifier);
  expect((await recreatedUser.refusal('acceptInvitation', wrongCode)).code).toBe(
    'too_many_invite_tries',
  );
});

test('revoking takes effect on the next request', async () => {
  const { owner, student, invitation } = await invitedStudent();
  const member = await server.signIn(undefined, invitation.code);
  await member.call('getStudent', { id: student.id });
  await owner.call('revokeInvitation', { id: invitation.id });
  expect((await member.refusal('getStudent', { id: student.id })).code).toBe('no_membership');
});

test('a manager’s branches change with the owner’s assignment', async () => {
  const school = await createSchool(server);
  const other = await school.addBranch();
  const manager = await school.join('manager');
  const { items } = await school.owner.call('listInvitations', { role: 'manager' });
  await school.owner.call('assignManagerBranches', { id: items[0].id, branchIds: [other.id] });
  expect((await manager.call('listBranches', {})).items).toEqual([other]);
});

test('a manager invites neither staff nor a parent with a child elsewhere, and reads no such code', async () => {
  const school = await createSchool(server);
  const here = await school.addStudent();
  const elsewhere = await school.addStudent('Can Işık', (await school.addBranch()).id);
  const parent = await school.addParent([here.id, elsewhere.id]);
  const manager = await school.join('manager');
  const invite = (role, personId) => ({
    role,
    personId,
    targetPhone: newPhone(),
    branchIds: [school.branchId],
  });

  expect((await manager.refusal('createInvitation', invite('manager'))).code).toBe('forbidden');
  expect(
    (await manager.refusal('createInvitation', invite('teacher', (await school.addTeacher()).id)))
      .code,
  ).toBe('forbidden');
  expect((await manager.refusal('createInvitation', invite('student', elsewhere.id))).code).toBe(
    'not_found',
  );
  expect((await manager.refusal('createInvitation', invite('parent', parent.id))).code).toBe(
    'parent_in_other_branch',
  );

  await school.owner.call('createInvitation', invite('parent', parent.id));
  const own = await manager.call('createInvitation', invite('student', here.id));
  expect((await manager.call('listInvitations', {})).items).toEqual([own]);
});

test('correcting a parent’s phone kills the code that went to the wrong one', async () => {
  const school = await createSchool(server);
  const parent = await school.addParent([(await school.addStudent()).id]);
  const { code } = await school.owner.call('createInvitation', {
    role: 'parent',
    personId: parent.id,
    targetPhone: parent.phone,
  });
  await school.owner.call('updateParent', { id: parent.id, phone: newPhone() });
  expect((await (await server.signIn()).refusal('acceptInvitation', { code })).code).toBe(
    'invitation_unknown',
  );
});

test('a user with two memberships names one, and their rights never merge', async () => {
  const { owner, invitation } = await invitedStudent();
  const asStudent = owner.as((await owner.call('acceptInvitation', { code: invitation.code })).id);
  expect((await owner.as('').refusal('listTeachers', {})).code).toBe('membership_required');
  expect((await asStudent.refusal('listTeachers', {})).code).toBe('forbidden');
  expect((await owner.call('listTeachers', {})).items).toEqual([]);
});
