import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { readdir, readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import drizzleConfig from '../../drizzle.config';
import { entries } from '../../migrations/meta/_journal.json';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

// Drizzle silently skips a migration whose timestamp is not after that of the last applied one.
test('journal timestamps increase strictly', () => {
  const outOfOrder = entries.filter(
    (entry, index) => index > 0 && entry.when <= entries[index - 1].when,
  );
  expect(outOfOrder).toEqual([]);
});

test('the journal lists every SQL file, in file name order', async () => {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const sqlFileNames = fileNames.filter((fileName) => fileName.endsWith('.sql')).sort();
  expect(entries.map(({ tag }) => `${tag}.sql`)).toEqual(sqlFileNames);
});

test('the table definitions need no further migration', async () => {
  const [lastPrefix] = entries.at(-1).tag.split('_');
  const snapshotUrl = new URL(`meta/${lastPrefix}_snapshot.json`, MIGRATIONS_DIRECTORY);
  const migratedSchema = JSON.parse(await readFile(snapshotUrl, 'utf8'));

  const tableModules = import.meta.glob('../../src/db/tables/*.ts', { eager: true });
  const tables = Object.assign({}, ...Object.values(tableModules));
  const definedSchema = generateDrizzleJson(tables, undefined, undefined, drizzleConfig.casing);

  expect(await generateMigration(migratedSchema, definedSchema)).toEqual([]);
});
