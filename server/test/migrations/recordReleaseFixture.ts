// Stores the fixture of the version in package.json. Run it once, as the last step of a release.
import { contract, type EndpointName } from '@kursiva/core/contract';
import { ROLES, type Role } from '@kursiva/core/contract/endpoint';
import { requestParts } from '@kursiva/core/contract/request';
import assert from 'node:assert/strict';
import { version } from '../../package.json';
import { createActors, type Actor } from '../permissions/fixture/actors';
import type { Dataset } from '../permissions/fixture/dataset';
import { createCrossBranchRecords, createDatasets } from '../permissions/fixture/institutions';
import { buildValidInputs } from '../permissions/fixture/validInputs';
import { ALLOWED_ACTORS, ENDPOINTS } from '../permissions/permissionTable';
import { dumpOf } from '../support/dump';
import { startTestServer } from '../support/testServer';
import {
  countRowsByTable,
  fetchResponses,
  writeFixture,
  type ReleaseFixture,
} from './releaseFixture';

/** Adds the record types that the permission datasets lack. */
async function createRemainingRecords(dataset: Dataset) {
  const { branchId, teacherId, studentId, groupId } = dataset;
  const { owner } = dataset.school;
  const lesson = { branchId, teacherId, studentId, start: '2027-03-01T10:00', durationMin: 60 };
  const { lessons } = await owner.call('createLessons', { ...lesson, repeatUntil: '2027-03-15' });
  await owner.call('createClosedDays', {
    branchId,
    days: [{ name: 'Ara tatil', firstDay: '2027-03-01', lastDay: '2027-03-01' }],
    lessonIds: [lessons[0].id],
  });

  const reminderSettings = await owner.call('getReminderSettings', {});
  await owner.call('updateReminderSettings', { ...reminderSettings, hoursBeforeLesson: 12 });

  const plan = { studentId, amountKurus: 240_000, firstDue: '2027-01-15' };
  await owner.call('createPlan', { ...plan, type: 'monthly', groupId });
  await owner.call(
    'createPlan',
    { ...plan, type: 'package', packageSize: 8 },
    { idempotencyKey: 'release-fixture' },
  );
}

function listReadUrls(role: Role, dataset: Dataset, actor: Actor): string[] {
  const endpoints = ENDPOINTS.filter(
    (name) => contract[name].method === 'GET' && ALLOWED_ACTORS[name].includes(role),
  );
  const isDownload = (name: EndpointName) => contract[name].answer === 'file';
  // Downloads go last: opening a document adds a row with a random id to the access log.
  const ordered = [
    ...endpoints.filter((name) => !isDownload(name)),
    ...endpoints.filter(isDownload),
  ];
  return ordered.flatMap((name) =>
    buildValidInputs(name, dataset, actor).map((input) => requestParts(contract[name], input).url),
  );
}

async function dumpAsSql(databaseUrl: string): Promise<string> {
  const dump = await dumpOf(
    databaseUrl,
    '--inserts',
    '--no-owner',
    '--no-privileges',
    '--no-comments',
  );
  // Only psql understands these two meta-commands.
  return dump.replace(/^\\(un)?restrict .*$/gm, '');
}

const server = await startTestServer();
try {
  const datasets = await createDatasets(server);
  await createCrossBranchRecords(datasets);
  await createRemainingRecords(datasets.own);
  const actors = await createActors(server, datasets);

  const now = server.clock.now();
  server.services.clock = { now: () => now };
  const fixture: ReleaseFixture = {
    now: now.toISOString(),
    sql: await dumpAsSql(server.databaseUrl),
    rowCounts: await countRowsByTable(server),
    members: {},
  };
  const emptyTables = Object.keys(fixture.rowCounts).filter(
    (name) => fixture.rowCounts[name] === 0,
  );
  assert.deepEqual(emptyTables, [], `Add rows to ${emptyTables} in createRemainingRecords.`);

  for (const role of ROLES) {
    const { caller } = actors[role];
    const account = await caller.call('getAccount', {});
    const member = {
      identifier: account.user.identifier,
      membershipId: caller.membershipId,
      urls: listReadUrls(role, datasets.own, actors[role]),
    };
    const responses = await fetchResponses(server, member);
    for (const [url, { status }] of Object.entries(responses)) {
      assert.equal(status, 200, `GET ${url} as ${role} returned status ${status}.`);
    }
    fixture.members[role] = { ...member, responses };
  }
  await writeFixture(version, fixture);
} finally {
  await server.stop();
}
