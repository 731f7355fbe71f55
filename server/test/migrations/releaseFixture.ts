import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import { createDatabaseIfMissing, dropDatabase, queryOnce } from '../../../dev/server/databases';
import { scratchDatabaseUrl, startTestServer, type TestServer } from '../support/testServer';

const FIXTURE_DIRECTORY = new URL('releases/', import.meta.url);
const FIXTURE_EXTENSION = '.json.gz';
/** Removed from the links in responses, because the port differs on every run. */
const TEST_SERVER_ORIGIN = /http:\/\/127\.0\.0\.1:\d+/g;

export interface Member {
  identifier: string;
  membershipId: string;
  /** The URLs of the GET requests that this member sends, in order. */
  urls: string[];
}

export interface DatabaseSnapshot {
  /** The clock's value when the database was dumped. */
  now: string;
  /** Schema and rows, as SQL statements. */
  sql: string;
}

/** A release's database, with what that release's server read from it. */
export interface ReleaseFixture extends DatabaseSnapshot {
  rowCounts: Record<string, number>;
  members: Record<string, Member & { responses: Record<string, object> }>;
}

const getFixtureUrl = (version: string) => new URL(version + FIXTURE_EXTENSION, FIXTURE_DIRECTORY);

export const listReleasedVersions = () =>
  readdirSync(FIXTURE_DIRECTORY).map((fileName) => fileName.replace(FIXTURE_EXTENSION, ''));

export async function readFixture(version: string): Promise<ReleaseFixture> {
  return JSON.parse(gunzipSync(await readFile(getFixtureUrl(version))).toString());
}

/** Fails if `version` already has a fixture: a released one must never change. */
export const writeFixture = (version: string, fixture: ReleaseFixture) =>
  writeFile(getFixtureUrl(version), gzipSync(JSON.stringify(fixture)), { flag: 'wx' });

/** Restores a snapshot into a new database and starts a server on it, which migrates it. */
export async function startServerFromSnapshot({ now, sql }: DatabaseSnapshot): Promise<TestServer> {
  const databaseUrl = scratchDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await queryOnce(databaseUrl, sql);
  const frozenClock = { now: () => new Date(now) };
  const server = await startTestServer({ databaseUrl, services: { clock: frozenClock } });
  return {
    ...server,
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}

export async function countRowsByTable(server: TestServer): Promise<Record<string, number>> {
  const tables = await server.query(`select tablename from pg_tables where schemaname = 'public'`);
  const rowCounts: Record<string, number> = {};
  for (const { tablename } of tables) {
    const [{ count }] = await server.query(`select count(*)::int from "${tablename}"`);
    rowCounts[tablename] = count;
  }
  return rowCounts;
}

/** Signs in as `member` and returns the status and body of each of its URLs. */
export async function fetchResponses(server: TestServer, member: Member) {
  const { headers } = (await server.signIn(member.identifier)).as(member.membershipId);
  const responses: Record<string, { status: number; body: unknown }> = {};
  for (const url of member.urls) {
    const response = await fetch(server.url + url, { headers });
    const isJson = response.headers.get('content-type')?.includes('json');
    const text = (await response.text()).replaceAll(TEST_SERVER_ORIGIN, '');
    responses[url] = { status: response.status, body: isJson ? JSON.parse(text) : text };
  }
  return responses;
}
