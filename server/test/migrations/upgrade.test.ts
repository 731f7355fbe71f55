import { ROLES } from '@kursiva/core/contract/endpoint';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { TestServer } from '../support/testServer';
import {
  countRowsByTable,
  fetchResponses,
  listReleasedVersions,
  readFixture,
  startServerFromSnapshot,
  type ReleaseFixture,
} from './releaseFixture';

describe.each(listReleasedVersions())('the database of release %s, once migrated', (version) => {
  let fixture: ReleaseFixture;
  let server: TestServer;
  let migratedRowCounts: Record<string, number>;

  beforeAll(async () => {
    fixture = await readFixture(version);
    server = await startServerFromSnapshot(fixture);
    migratedRowCounts = await countRowsByTable(server);
  });
  afterAll(() => server.stop());

  test('keeps every row', () => {
    expect(migratedRowCounts).toMatchObject(fixture.rowCounts);
  });

  // toMatchObject allows a later release to add fields.
  test.each(ROLES)('returns the recorded response to every read of the %s', async (role) => {
    const member = fixture.members[role];
    expect(await fetchResponses(server, member)).toMatchObject(member.responses);
  });
});
