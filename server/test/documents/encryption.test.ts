import { expect, onTestFinished, test } from 'vitest';
import { DEV_ENVIRONMENT } from '../../../dev/server/environment';
import { createLog } from '../../src/log';
import { readSettings } from '../../src/settings';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';
import { startTestServer } from '../support/testServer';
import { asFile, consentingStudent, pdfOf } from './files';

const OLD_KEY = DEV_ENVIRONMENT.DOCUMENT_KEYS;
const NEW_KEY = 'fedcba9876543210'.repeat(4);
const SECRET = 'tani: astim';
const content = pdfOf(SECRET, 600_000);

const logged: string[] = [];
const log = createLog('debug', { write: (line) => logged.push(line) });
const server = sharedServer({ services: { log } });

async function archive() {
  const school = await createSchool(server);
  const studentId = (await consentingStudent(school)).id;
  const options = { ...asFile(content, 'alerji-raporu.pdf'), idempotencyKey: 'first' };
  const { id } = await school.owner.call(
    'uploadDocument',
    { id: studentId, kind: 'other' },
    options,
  );
  return { owner: school.owner, studentId, document: { id } };
}

async function serverWithKeys(...keys: string[]) {
  const environment = { DOCUMENT_KEYS: keys.join(', ') };
  const started = await startTestServer({
    databaseUrl: server.databaseUrl,
    environment,
    services: { log },
  });
  onTestFinished(() => started.stop());
  return started;
}

/** Every row of every table, as a plain dump writes it. */
async function dump() {
  const tables = await server.query(`select tablename from pg_tables where schemaname = 'public'`);
  const rows = await server.query(
    tables.map(({ tablename }) => `select line::text from "${tablename}" line`).join(' union all '),
  );
  return rows.map(({ line }) => line).join('\n');
}

test('neither the database nor the log holds a document in the clear, or its key', async () => {
  const { owner, document } = await archive();
  await (await owner.send('getDocumentFile', document)).arrayBuffer();

  const everything = await dump();
  expect(everything.length).toBeGreaterThan(2 * content.length);
  for (const clear of [SECRET, Buffer.from(SECRET).toString('hex'), OLD_KEY]) {
    expect(everything.includes(clear), clear).toBe(false);
  }
  expect(logged.join()).toContain('/documents/:id/file');
  expect(logged.join()).not.toMatch(/astim|alerji/);

  await owner.call('deleteDocument', document);
  expect((await dump()).includes('alerji')).toBe(false);
});

test('a file whose stored parts were swapped does not open', async () => {
  const { owner, document } = await archive();
  await server.query(
    `update document_parts set sealed = (select sealed from document_parts where document_id = $1 and position > 0 limit 1)
     where document_id = $1 and position = 0`,
    [document.id],
  );
  expect((await owner.refusal('getDocumentFile', document)).code).toBe('server_error');
});

test('a file that has lost its end never arrives as if it were whole', async () => {
  const { owner, document } = await archive();
  await server.query('delete from document_parts where document_id = $1 and position > 500000', [
    document.id,
  ]);
  await expect(
    owner.send('getDocumentFile', document).then((response) => response.arrayBuffer()),
  ).rejects.toThrow();
});

test('the sweep moves documents to a new key, after which the old one can go', async () => {
  const { owner, document } = await archive();
  const opensAt = async ({ url }: { url: string }) =>
    content.equals(
      Buffer.from(await (await owner.at(url).send('getDocumentFile', document)).arrayBuffer()),
    );
  const withBoth = await serverWithKeys(NEW_KEY, OLD_KEY);
  const withNew = await serverWithKeys(NEW_KEY);
  expect(await opensAt(withBoth)).toBe(true);
  expect((await owner.at(withNew.url).refusal('getDocumentFile', document)).code).toBe(
    'document_key_missing',
  );

  await Promise.all([withBoth.sweep(), withBoth.sweep()]);
  expect(await opensAt(withNew)).toBe(true);
  expect((await owner.refusal('getDocumentFile', document)).code).toBe('document_key_missing');
});

test.each([undefined, 'secret', '0'.repeat(64), `${NEW_KEY},short`])(
  'the server does not start with the keys %s',
  (DOCUMENT_KEYS) => {
    const environment = { ...DEV_ENVIRONMENT, DATABASE_URL: server.databaseUrl, DOCUMENT_KEYS };
    expect(() => readSettings(environment)).toThrow('Set DOCUMENT_KEYS');
  },
);
