import { MINUTE_MS } from '@kursiva/core/rules/dates';
import { expect, test } from 'vitest';
import type { Caller } from '../../../dev/caller';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';
import { asFile, consentingStudent, pdfOf } from './files';

const server = sharedServer();
const file = asFile(pdfOf('rapor'));

async function archive(kind: 'contract' | 'health' = 'contract') {
  const school = await createSchool(server);
  const student = await consentingStudent(school);
  const { id } = await school.owner.call('uploadDocument', { id: student.id, kind }, file);
  return { ...school, studentId: student.id, document: { id } };
}

/** How every endpoint of the archive answers this caller. */
async function statusesFor(caller: Caller, id: string, document: { id: string }) {
  const responses = await Promise.all([
    caller.send('getConsent', { id }),
    caller.send('recordConsent', { id, givenBy: 'Aylin Işık' }),
    caller.send('withdrawConsent', { id }),
    caller.send('listDocuments', { id }),
    caller.send('uploadDocument', { id, kind: 'other' }, file),
    caller.send('listArchiveEvents', { id }),
    caller.send('getDocument', document),
    caller.send('getDocumentFile', document),
    caller.send('deleteDocument', document),
  ]);
  return [...new Set(responses.map(({ status }) => status))];
}

test('only the owner and the managers of the student’s branch reach a document', async () => {
  const { owner, join, studentId, document, ...school } = await archive();
  const otherBranch = await school.addBranch();
  const manager = await join('manager');
  const otherManager = await join('manager', { branchIds: [otherBranch.id] });
  for (const caller of [
    await join('teacher', { personId: (await school.addTeacher()).id }),
    await join('parent', { personId: (await school.addParent([studentId])).id }),
    await join('student', { personId: studentId }),
  ]) {
    expect(await statusesFor(caller, studentId, document)).toEqual([403]);
  }
  expect(await statusesFor(server.nobody, studentId, document)).toEqual([401]);
  expect(await statusesFor(otherManager, studentId, document)).toEqual([404]);
  expect(await statusesFor((await createSchool(server)).owner, studentId, document)).toEqual([404]);
  expect((await manager.send('getDocumentFile', document)).status).toBe(200);

  await owner.call('updateStudent', { id: studentId, branchId: otherBranch.id });
  expect(await statusesFor(manager, studentId, document)).toEqual([404]);
  expect((await otherManager.send('getDocumentFile', document)).status).toBe(200);
});

test('a health document opens for 15 minutes after a fresh code, on that device alone', async () => {
  const { owner, studentId, document } = await archive('health');
  expect((await owner.refusal('getDocumentFile', document)).code).toBe('fresh_code_required');

  const { sentTo } = await owner.call('requestConfirmation', {});
  await owner.call('confirmSignIn', { code: server.outbox.latestCode(sentTo) });
  const otherDevice = await server.signIn(sentTo);
  expect((await otherDevice.refusal('getDocumentFile', document)).code).toBe('fresh_code_required');

  server.clock.advance(14 * MINUTE_MS);
  expect((await owner.send('getDocumentFile', document)).status).toBe(200);
  server.clock.advance(MINUTE_MS);
  expect((await owner.refusal('getDocumentFile', document)).code).toBe('fresh_code_required');

  const { items } = await owner.call('listArchiveEvents', {
    id: studentId,
    documentId: document.id,
  });
  expect(items.map(({ action }) => action)).toEqual(['opened', 'uploaded']);
});

test('the record says who uploaded, opened and deleted, and forgets the name', async () => {
  const { owner, join, studentId, document } = await archive();
  const manager = await join('manager');
  await manager.call('updateAccount', { name: 'Burak Yıldız' });
  await (await manager.send('getDocumentFile', document)).arrayBuffer();
  await manager.call('deleteDocument', document);

  const { items } = await owner.call('listArchiveEvents', {
    id: studentId,
    documentId: document.id,
  });
  expect(items.map(({ action, byName }) => [action, byName])).toEqual([
    ['deleted', 'Burak Yıldız'],
    ['opened', 'Burak Yıldız'],
    ['uploaded', 'Selin Aydın'],
  ]);
  expect(items[0]?.document).toMatchObject({ kind: 'contract', name: '' });
  expect((await owner.call('listDocuments', { id: studentId })).items).toEqual([]);
  expect((await owner.refusal('deleteDocument', document)).code).toBe('not_found');
  expect(
    await server.query('select from document_parts where document_id = $1', [document.id]),
  ).toEqual([]);
});

test.each(['listDocuments', 'listArchiveEvents'] as const)(
  '%s comes in pages that join up',
  async (list) => {
    const { owner, studentId: id } = await archive();
    await owner.call('uploadDocument', { id, kind: 'id' }, file);
    await owner.call('uploadDocument', { id, kind: 'other' }, file);
    const first = await owner.call(list, { id, limit: 2 });
    const second = await owner.call(list, { id, limit: 2, cursor: first.nextCursor ?? undefined });
    expect([...first.items, ...second.items]).toEqual((await owner.call(list, { id })).items);
    expect(second.nextCursor).toBeNull();
  },
);

test('after the trial a document can be opened, but not added', async () => {
  const { owner, institution, studentId, document } = await archive();
  await server.query('update institutions set trial_ends_at = created_at where id = $1', [
    institution.id,
  ]);
  expect((await owner.send('getDocumentFile', document)).status).toBe(200);
  expect((await owner.refusal('uploadDocument', { id: studentId, kind: 'id' }, file)).code).toBe(
    'trial_ended',
  );
});
