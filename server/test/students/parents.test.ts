import { expect, test } from 'vitest';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';

const server = sharedServer();

async function siblingsInTwoBranches() {
  const school = await createSchool(server);
  const here = await school.addStudent('Ada Işık');
  const there = await school.addStudent('Can Işık', (await school.addBranch()).id);
  const parent = await school.addParent([there.id], { phone: '0532 000 00 12' });
  const samePhone = {
    name: 'A. Işık',
    phone: '+90 532 0000012',
    smsOptIn: false,
    studentIds: [here.id],
  };
  return { ...school, here, there, parent, samePhone };
}

test('a known phone is linked only after confirmation, and stays one parent', async () => {
  const { owner, here, there, parent, samePhone } = await siblingsInTwoBranches();
  expect(await owner.refusal('createParent', samePhone)).toMatchObject({
    code: 'phone_known',
    parentName: 'Aylin Işık',
  });
  expect(await owner.call('createParent', { ...samePhone, linkKnownPhone: true })).toEqual({
    ...parent,
    studentIds: [here.id, there.id],
  });
});

test('a manager neither links nor edits a parent with a child elsewhere, nor learns of that child', async () => {
  const { owner, join, here, parent, samePhone } = await siblingsInTwoBranches();
  const manager = await join('manager');
  const refusal = await manager.refusal('createParent', { ...samePhone, linkKnownPhone: true });
  expect(refusal.code).toBe('parent_in_other_branch');
  expect(refusal).not.toHaveProperty('parentName');
  expect((await manager.refusal('updateParent', { id: parent.id, smsOptIn: false })).status).toBe(
    404,
  );

  await owner.call('createParent', { ...samePhone, linkKnownPhone: true });
  expect((await manager.call('listParents', { studentId: here.id })).items).toMatchObject([
    { studentIds: [here.id], editable: false },
  ]);
  expect((await manager.refusal('updateParent', { id: parent.id, smsOptIn: false })).code).toBe(
    'parent_in_other_branch',
  );
});

test('an unlinked child leaves the parent’s view, and the last one takes the parent along', async () => {
  const { owner, join, here, there, parent, samePhone } = await siblingsInTwoBranches();
  await owner.call('createParent', { ...samePhone, linkKnownPhone: true });
  const signedIn = await join('parent', { personId: parent.id });

  await owner.call('unlinkParent', { id: parent.id, studentId: here.id });
  expect((await signedIn.call('listStudents', {})).items).toMatchObject([{ id: there.id }]);
  await owner.call('unlinkParent', { id: parent.id, studentId: there.id });
  expect((await signedIn.refusal('listStudents', {})).code).toBe('no_membership');
  expect(await server.query('select from parents where id = $1', [parent.id])).toEqual([]);
});
