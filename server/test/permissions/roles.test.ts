import type { EndpointName } from '@kursiva/core/contract';
import { HEADERS } from '@kursiva/core/contract/endpoint';
import { describe, expect, test } from 'vitest';
import type { ActorName } from './fixture/actors';
import type { Dataset } from './fixture/dataset';
import { setUpFixture } from './fixture/fixture';
import type { AnyInput } from './fixture/inputFields';
import { INPUT_BUILDERS } from './fixture/validInputs';
import { ALL_ACTORS, ALLOWED_ACTORS, ENDPOINTS, MEMBER_ENDPOINTS } from './permissionTable';

const fixture = setUpFixture();

const getResponseCode = async (actor: ActorName, endpoint: EndpointName, input: AnyInput) =>
  (await fixture.sendRequest(actor, endpoint, input)).code;

test('the permission table has a row for every endpoint', () => {
  expect(Object.keys(ALLOWED_ACTORS).sort()).toEqual(ENDPOINTS.toSorted());
});

test('every endpoint has a valid input', () => {
  expect(Object.keys(INPUT_BUILDERS).sort()).toEqual(ENDPOINTS.toSorted());
});

async function listAllRows() {
  const tables = await fixture.server.query('select table_name from change_log.table_columns');
  const selects = tables.map(({ table_name }) => `select stored::text from ${table_name} stored`);
  return fixture.server.query(`${selects.join(' union all ')} order by 1`);
}

test.each(['deleteStudent', 'handOver', 'createLessons'] as const)(
  'the fixture restores every row after %s',
  async (endpoint) => {
    const expectedRows = await listAllRows();
    const [input] = fixture.buildInputs('owner', endpoint);
    const { changedTables } = await fixture.sendRequest('owner', endpoint, input);
    expect(changedTables).toContain('lessons');
    expect(await listAllRows()).toEqual(expectedRows);
  },
);

describe('a valid request succeeds for the allowed actors', () => {
  test.each(ENDPOINTS)('%s', async (endpoint) => {
    for (const actor of ALLOWED_ACTORS[endpoint]) {
      const [input] = fixture.buildInputs(actor, endpoint);
      expect.soft(await getResponseCode(actor, endpoint, input), actor).toBe('ok');
    }
  });
});

describe('a valid request is refused for every other actor', () => {
  const REFUSAL_CODES: Partial<Record<ActorName, string>> = {
    anonymous: 'signed_out',
    nonMember: 'no_membership',
  };
  const protectedEndpoints = ENDPOINTS.filter(
    (endpoint) => ALLOWED_ACTORS[endpoint] !== ALL_ACTORS,
  );

  test.each(protectedEndpoints)('%s', async (endpoint) => {
    const deniedActors = ALL_ACTORS.filter((actor) => !ALLOWED_ACTORS[endpoint].includes(actor));
    for (const actor of deniedActors) {
      const [input] = fixture.buildInputs(actor, endpoint);
      const expected = { code: REFUSAL_CODES[actor] ?? 'forbidden', changedTables: [] };
      expect.soft(await fixture.sendRequest(actor, endpoint, input), actor).toMatchObject(expected);
    }
  });
});

describe('another user’s membership id in the header is refused', () => {
  test.each(MEMBER_ENDPOINTS)('%s', async (endpoint) => {
    const [allowedActor] = ALLOWED_ACTORS[endpoint];
    const [input] = fixture.buildInputs(allowedActor, endpoint);
    const headers = { [HEADERS.membership]: fixture.actors[allowedActor].caller.membershipId! };
    for (const actor of ['nonMember', 'manager'] as const) {
      const { code } = await fixture.sendRequest(actor, endpoint, input, { headers });
      expect.soft(code, actor).toBe('no_membership');
    }
  });
});

describe('permissions that depend on the input', () => {
  const targetPhone = '0533 000 00 02';
  const buildStaffInvitations = ({ branchId, substituteId }: Dataset) => [
    { role: 'manager', targetPhone, branchIds: [branchId] },
    { role: 'teacher', targetPhone, personId: substituteId },
  ];

  test('only the owner invites staff', async () => {
    for (const input of buildStaffInvitations(fixture.own)) {
      expect(await getResponseCode('owner', 'createInvitation', input)).toBe('ok');
      expect(await getResponseCode('manager', 'createInvitation', input)).toBe('forbidden');
    }
  });

  test('an owner cannot invite staff to another institution', async () => {
    for (const input of buildStaffInvitations(fixture.otherInstitution)) {
      expect(await getResponseCode('owner', 'createInvitation', input)).toBe('not_found');
    }
  });

  test('a manager lists no staff invitation', async () => {
    const { items } = await fixture.actors.manager.caller.call('listInvitations', {});
    expect(new Set(items.map(({ role }) => role))).toEqual(new Set(['parent', 'student']));
  });

  test('a manager cannot resend or revoke a staff invitation', async () => {
    const id = fixture.own.managerInvitationId;
    expect(await getResponseCode('manager', 'resendInvitation', { id })).toBe('not_found');
    expect(await getResponseCode('manager', 'revokeInvitation', { id })).toBe('not_found');
  });

  test('only the owner closes all branches at once', async () => {
    const days = [{ name: 'Bayram', firstDay: '2027-03-01', lastDay: '2027-03-01' }];
    for (const endpoint of ['previewClosedDays', 'createClosedDays'] as const) {
      expect(await getResponseCode('owner', endpoint, { days })).toBe('ok');
      expect(await getResponseCode('manager', endpoint, { days })).toBe('only_owner_closes_all');
    }
  });

  test('a manager cannot reverse a payment with a part in another branch', async () => {
    const input = { id: fixture.crossBranchPaymentId, reason: 'Yanlış' };
    expect(await getResponseCode('manager', 'reversePayment', input)).toBe('money_in_other_branch');
  });

  test('a manager cannot change a parent with a child in another branch', async () => {
    const { classmateParent, classmateId, studentId } = fixture.own;
    const { id } = classmateParent;
    const requests = [
      ['updateParent', { id, smsOptIn: false }],
      ['unlinkParent', { id, studentId: classmateId }],
      ['createInvitation', { role: 'parent', targetPhone, personId: id }],
      ['createParent', { ...classmateParent, studentIds: [studentId], linkKnownPhone: true }],
    ] as const;
    for (const [endpoint, input] of requests) {
      const code = await getResponseCode('manager', endpoint, input);
      expect(code, endpoint).toBe('parent_in_other_branch');
    }
  });
});
