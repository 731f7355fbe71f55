import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { beforeEach, expect, test } from 'vitest';
import type { Caller } from '../../../dev/caller';
import { createSchool, type School } from '../support/school';
import { sharedServer } from '../support/sharedServer';
import { asFile, consentingStudent, JPEG, pdfOf, PNG, TEN_MB } from './files';

const server = sharedServer();
let school: School;
let owner: Caller;
let contract: { id: string; kind: 'contract' };

beforeEach(async () => {
  await server.query('delete from documents');
  school = await createSchool(server);
  owner = school.owner;
  contract = { id: (await consentingStudent(school)).id, kind: 'contract' };
});

const storedRows = () =>
  server.query('select id from documents union all select document_id from document_parts');

/** An upload of which only the beginning has been sent. */
function beginUpload(studentId: string) {
  const upload = request(`${server.url}/api/students/${studentId}/documents`, {
    method: 'POST',
    headers: { ...owner.headers, 'Content-Type': 'multipart/form-data; boundary=part' },
  });
  upload.on('error', () => undefined);
  upload.write('--part\r\nContent-Disposition: form-data; name="kind"\r\n\r\ncontract\r\n');
  upload.write(
    '--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7\n',
  );
  return { upload, answer: async () => json((await once(upload, 'response'))[0]) };
}

test('a file with a Turkish name comes back byte for byte, and uncached', async () => {
  const content = Buffer.concat([pdfOf('sözleşme'), randomBytes(700_000)]);
  const name = 'İpek Işık – öğrenci sözleşmesi.pdf';
  // A Mac hands file names over with their accents as separate characters.
  const document = await owner.call(
    'uploadDocument',
    contract,
    asFile(content, name.normalize('NFD')),
  );
  expect(document).toMatchObject({
    name,
    type: 'application/pdf',
    sizeBytes: 702_000,
    uploadedByName: 'Selin Aydın',
  });

  const response = await owner.send('getDocumentFile', { id: document.id });
  expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-type': 'application/pdf',
    'x-content-type-options': 'nosniff',
  });
  expect(response.headers.get('content-disposition')).toContain(encodeURIComponent(name));
});

test.each([
  [PNG, 'image/png', 'kimlik.png'],
  [JPEG, 'image/jpeg', 'kimlik.jpg'],
])('the bytes decide the type, whatever the name says (%#)', async (content, type, fileName) => {
  const { id } = await owner.call('uploadDocument', contract, asFile(content, 'kimlik.pdf'));
  const { headers } = await owner.send('getDocumentFile', { id });
  expect(headers.get('content-type')).toBe(type);
  expect(headers.get('content-disposition')).toContain(fileName);
});

test('a PDF with blank lines before its header is accepted', async () => {
  const content = Buffer.concat([Buffer.from('\r\n\r\n'), pdfOf('rapor')]);
  const document = await owner.call('uploadDocument', contract, asFile(content));
  expect(document.type).toBe('application/pdf');
});

test('a given name replaces the file’s, and a very long file name is shortened', async () => {
  const file = asFile(pdfOf('a'), `${'ş'.repeat(200)}.pdf`);
  expect(
    (await owner.call('uploadDocument', { ...contract, name: '2026/27 kaydı' }, file)).name,
  ).toBe('2026/27 kaydı');
  expect((await owner.call('uploadDocument', contract, file)).name).toBe('ş'.repeat(120));
});

test('exactly 10 MB is accepted', async () => {
  const content = pdfOf('on megabayt', TEN_MB);
  const { id } = await owner.call('uploadDocument', contract, asFile(content));
  const response = await owner.send('getDocumentFile', { id });
  expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test.each([
  ['one byte over 10 MB', () => pdfOf('a', TEN_MB + 1), 413, 'file_too_large'],
  ['a file far over 10 MB', () => pdfOf('a', 2 * TEN_MB), 413, 'file_too_large'],
  ['an empty file', () => '', 400, 'file_empty'],
  ['an HTML file named .pdf', () => '<!doctype html><p>%PDF-1.7</p>', 415, 'file_type_unsupported'],
  ['a GIF', () => 'GIF89a\x01\x00\x01\x00', 415, 'file_type_unsupported'],
  ['a Word file cut short', () => 'PK\x03\x04\x14\x00', 415, 'file_type_unsupported'],
])('%s is refused and leaves nothing behind', async (_, content, status, code) => {
  expect(await owner.refusal('uploadDocument', contract, asFile(content()))).toMatchObject({
    status,
    code,
    field: 'file',
  });
  expect(await storedRows()).toEqual([]);
});

test('a form without its file or its kind says which is missing', async () => {
  expect((await owner.refusal('uploadDocument', contract)).code).toBe('file_missing');
  const kindless = await owner.refusal('uploadDocument', { id: contract.id } as never, asFile(PNG));
  expect(kindless.fields).toEqual({ kind: { code: 'required' } });
});

test('no consent, or a student out of reach, is refused before the file has arrived', async () => {
  const withoutConsent = await school.addStudent('Can Işık');
  for (const [studentId, code] of [
    [withoutConsent.id, 'consent_required'],
    [randomUUID(), 'not_found'],
  ] as const) {
    const { upload, answer } = beginUpload(studentId);
    expect(await answer()).toMatchObject({ code });
    upload.destroy();
  }
});

test('a form that breaks off is refused', async () => {
  const { upload, answer } = beginUpload(contract.id);
  upload.end();
  expect(await answer()).toMatchObject({ code: 'malformed_request' });
  expect(await storedRows()).toEqual([]);
});

test('stalled uploads hold up no other institution, and free their turns when they break', async () => {
  const stalled = Array.from({ length: 6 }, () => beginUpload(contract.id).upload);
  const other = await createSchool(server);
  await other.owner.call(
    'uploadDocument',
    { id: (await consentingStudent(other)).id, kind: 'id' },
    asFile(PNG),
  );

  for (const upload of stalled) upload.destroy();
  await Promise.all(
    Array.from({ length: 10 }, () => owner.call('uploadDocument', contract, asFile(PNG))),
  );
  expect((await owner.call('listDocuments', { id: contract.id })).items).toHaveLength(10);
});

test('a repeated upload is stored once, and its key is refused for other bytes', async () => {
  const idempotencyKey = randomUUID();
  const first = await owner.call('uploadDocument', contract, {
    ...asFile(pdfOf('bir')),
    idempotencyKey,
  });
  expect(
    await owner.call('uploadDocument', contract, { ...asFile(pdfOf('bir')), idempotencyKey }),
  ).toEqual(first);
  const other = await owner.refusal('uploadDocument', contract, {
    ...asFile(pdfOf('iki')),
    idempotencyKey,
  });
  expect(other.code).toBe('idempotency_conflict');
  expect((await owner.call('listDocuments', { id: contract.id })).items).toEqual([first]);
});
