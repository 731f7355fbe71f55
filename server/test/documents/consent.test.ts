import { expect, test } from 'vitest';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';
import { asFile, consentingStudent, pdfOf } from './files';

const server = sharedServer();

test('consent starts unset, and records its day, its giver and who wrote it down', async () => {
  const { owner, addStudent } = await createSchool(server);
  const { id } = await addStudent();
  expect(await owner.call('getConsent', { id })).toMatchObject({
    kvkkConsentAt: null,
    givenBy: null,
    recordedByName: null,
  });

  const today = await owner.call('recordConsent', { id, givenBy: '  Aylin   Işık ' });
  expect(today).toMatchObject({ givenBy: 'Aylin Işık', recordedByName: 'Selin Aydın' });
  expect(today.kvkkConsentAt).toMatch(/^2027-01-04T09:/);

  const corrected = await owner.call('recordConsent', {
    id,
    givenBy: 'Murat Işık',
    givenOn: '2026-09-01',
  });
  expect(corrected).toMatchObject({
    givenBy: 'Murat Işık',
    kvkkConsentAt: '2026-09-01T00:00:00+03:00',
  });
  expect((await owner.call('getStudent', { id })).kvkkConsentAt).toBe('2026-09-01T00:00:00+03:00');
});

test('a consent date is in the future by the institution’s calendar', async () => {
  const { owner, addStudent } = await createSchool(server);
  const consent = { id: (await addStudent()).id, givenBy: 'Aylin Işık', givenOn: '2027-01-05' };
  expect(await owner.refusal('recordConsent', consent)).toMatchObject({
    code: 'consent_in_future',
    field: 'givenOn',
  });

  server.clock.set('2027-01-04T21:30:00Z');
  expect((await owner.call('recordConsent', consent)).kvkkConsentAt).toMatch(/^2027-01-05T00:3/);
});

test('withdrawing consent erases that student’s documents and blocks uploads', async () => {
  const school = await createSchool(server);
  const { owner } = school;
  const [{ id }, sibling] = [
    await consentingStudent(school),
    await consentingStudent(school, 'Can Işık'),
  ];
  const file = asFile(pdfOf('sözleşme'));
  const erased = await owner.call('uploadDocument', { id, kind: 'contract' }, file);
  const kept = await owner.call('uploadDocument', { id: sibling.id, kind: 'contract' }, file);
  expect((await owner.call('getConsent', { id })).documentCount).toBe(1);

  expect(await owner.call('withdrawConsent', { id })).toMatchObject({
    kvkkConsentAt: null,
    documentCount: 0,
  });
  await owner.call('withdrawConsent', { id });

  expect(await server.query('select distinct document_id from document_parts')).toEqual([
    { document_id: kept.id },
  ]);
  expect((await owner.refusal('getDocumentFile', erased)).code).toBe('not_found');
  expect((await owner.refusal('uploadDocument', { id, kind: 'id' }, file)).code).toBe(
    'consent_required',
  );
  const { items } = await owner.call('listArchiveEvents', { id });
  expect(items.map(({ action }) => action)).toEqual([
    'deleted',
    'consent_withdrawn',
    'uploaded',
    'consent_recorded',
  ]);
});
