import { expect, onTestFinished, test } from 'vitest';
import { SCHOOL } from '../../../dev/demo/cast';
import { createDemoSchool } from '../../../dev/demo/createDemoSchool';
import {
  activateInstitution,
  eraseInstitution,
  extendTrial,
  listInstitutions,
} from '../../src/features/institution/operate';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';
import { startTestServer } from '../support/testServer';

const server = sharedServer();

test('an ended trial is read-only until the operator extends or activates it', async () => {
  const { owner, institution, branchId, addStudent } = await createSchool(server);
  const refusalOfWrite = async () =>
    (await owner.refusal('createStudent', { name: 'Ada', branchId })).message;

  server.clock.set('2027-04-01T12:00:00+03:00');
  expect(await refusalOfWrite()).toBe('Trial ended — contact us');
  expect((await owner.call('getAccount', {})).memberships[0].institution.status).toBe('expired');

  expect((await extendTrial(server.services, institution.id, 10)).trialEndsAt).toMatch(
    /^2027-04-11T12:0/,
  );
  await addStudent();

  server.clock.set('2027-04-12T12:00:00+03:00');
  expect(await refusalOfWrite()).toBe('Trial ended — contact us');
  expect((await activateInstitution(server.services, institution.id)).status).toBe('active');
  await addStudent();
});

test('erasing the demo school empties every table that held its records, and deletes the owner who asked', async () => {
  const alone = await startTestServer();
  onTestFinished(alone.stop);
  const { owner } = await createDemoSchool(alone, 14);
  await owner.call('deleteAccount', {});
  const [{ id, deletionRequested }] = await listInstitutions(alone.services);
  expect(deletionRequested).toBe(true);

  await expect(eraseInstitution(alone.services, id, 'Another name')).rejects.toThrow(
    'Nothing was erased',
  );
  await eraseInstitution(alone.services, id, SCHOOL.name);

  const stillFilled = [];
  for (const { tablename } of await alone.query(
    `select tablename from pg_tables where schemaname = 'public' order by 1`,
  )) {
    if ((await alone.query(`select from ${tablename} limit 1`)).length > 0)
      stillFilled.push(tablename);
  }
  expect(stillFilled).toEqual(['rate_limits', 'sign_ins', 'users']);
  expect((await owner.refusal('getAccount', {})).status).toBe(401);
});
