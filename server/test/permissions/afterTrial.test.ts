import { contract, type EndpointName } from '@kursiva/core/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { clearChangeLog } from './fixture/changeLog';
import { setUpFixture, type RequestResult } from './fixture/fixture';
import { ALLOWED_ACTORS, ENDPOINTS } from './permissionTable';

const fixture = setUpFixture();

// Moves trial_ends_at instead of the clock, so that every valid input stays valid.
beforeAll(async () => {
  const { server, own } = fixture;
  await server.query('update institutions set trial_ends_at = created_at where id = $1', [
    own.school.institution.id,
  ]);
  await clearChangeLog(server);
});

const READ_ONLY_POST_ENDPOINTS: EndpointName[] = [
  'checkLessons',
  'checkReschedule',
  'checkExtension',
  'findFreeSlots',
  'findRescheduleSlots',
  'findMakeupSlots',
  'previewClosedDays',
  'previewPlan',
];

/** These write the caller's own data and not the expired institution's. */
const ACCOUNT_ENDPOINTS: EndpointName[] = [
  'requestCode',
  'verifyCode',
  'requestConfirmation',
  'confirmSignIn',
  'signOut',
  'updateAccount',
  'deleteAccount',
  'withdrawAccountDeletion',
  'markNotificationsRead',
  'createInstitution',
];

const READ_ENDPOINTS = ENDPOINTS.filter(
  (endpoint) => contract[endpoint].method === 'GET' || READ_ONLY_POST_ENDPOINTS.includes(endpoint),
);
const WRITE_ENDPOINTS = ENDPOINTS.filter(
  (endpoint) => !READ_ENDPOINTS.includes(endpoint) && !ACCOUNT_ENDPOINTS.includes(endpoint),
);

async function expectForAllowedActors(endpoint: EndpointName, expected: Partial<RequestResult>) {
  for (const actor of ALLOWED_ACTORS[endpoint]) {
    const [input] = fixture.buildInputs(actor, endpoint);
    expect.soft(await fixture.sendRequest(actor, endpoint, input), actor).toMatchObject(expected);
  }
}

describe('every write is refused and stores nothing', () => {
  const expected = { status: 403, code: 'trial_ended', changedTables: [] };

  test.each(WRITE_ENDPOINTS)('%s', (endpoint) => expectForAllowedActors(endpoint, expected));

  test('verifyCode with an inviteCode', async () => {
    const input = { ...fixture.actors.anonymous.signInInput, inviteCode: fixture.own.inviteCode };
    expect(await fixture.sendRequest('anonymous', 'verifyCode', input)).toMatchObject(expected);
  });
});

describe('every read and export succeeds, and stores only a document’s access record', () => {
  test.each(READ_ENDPOINTS)('%s', (endpoint) =>
    expectForAllowedActors(endpoint, {
      code: 'ok',
      changedTables: endpoint === 'getDocumentFile' ? ['archive_events'] : [],
    }),
  );
});

describe('sign-in and account writes succeed', () => {
  test.each(ACCOUNT_ENDPOINTS)('%s', (endpoint) =>
    expectForAllowedActors(endpoint, { code: 'ok' }),
  );
});

test('another institution still accepts writes', async () => {
  expect(await fixture.otherInstitution.school.addStudent()).toMatchObject({ active: true });
});

test('the institution accepts writes again once activated', async () => {
  await fixture.own.school.activate();
  expect(await fixture.own.school.addStudent()).toMatchObject({ active: true });
});
