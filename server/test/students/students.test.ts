import { expect, test } from 'vitest';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';

const server = sharedServer();

const namesIn = (page) => page.items.map((student) => student.name);

test('search ignores case, Turkish letters and word order, and takes no wildcards', async () => {
  const { owner, addStudent } = await createSchool(server);
  for (const name of ['İpek Işık', 'Ada Yılmaz', '<b>Ada</b> %100']) await addStudent(name);
  for (const q of ['ipek', 'isik', 'IŞIK', ' ışık  İP'])
    expect(namesIn(await owner.call('listStudents', { q }))).toEqual(['İpek Işık']);
  expect(namesIn(await owner.call('listStudents', { q: '%' }))).toEqual(['<b>Ada</b> %100']);
  expect(namesIn(await owner.call('listStudents', { q: '_' }))).toEqual([]);
});

test('pages follow the Turkish alphabet, and lose no namesake', async () => {
  const { owner, addStudent } = await createSchool(server);
  const sorted = ['Can', 'Can', 'Can', 'Çağrı', 'Irmak', 'İpek', 'Ömer', 'Zeynep'];
  for (const name of sorted.toReversed()) await addStudent(name);
  const seen = [];
  let cursor;
  do {
    const page = await owner.call('listStudents', { limit: 2, cursor });
    expect(page.total).toBe(8);
    seen.push(...namesIn(page));
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen).toEqual(sorted);
  expect((await owner.refusal('listStudents', { cursor: 'broken' })).code).toBe('invalid_cursor');
});

test('a manager and the branch filter see one branch', async () => {
  const school = await createSchool(server);
  const other = await school.addBranch();
  const here = await school.addStudent('Ada');
  const there = await school.addStudent('Bora', other.id);
  const manager = await school.join('manager');
  expect(namesIn(await manager.call('listStudents', {}))).toEqual(['Ada']);
  expect(namesIn(await school.owner.call('listStudents', { branchId: other.id }))).toEqual([
    'Bora',
  ]);
  expect((await manager.refusal('getStudent', { id: there.id })).status).toBe(404);
  expect((await manager.refusal('updateStudent', { id: here.id, branchId: other.id })).status).toBe(
    404,
  );
});

test('a renamed student is found by the new name, and a birth date can be cleared', async () => {
  const { owner, branchId } = await createSchool(server);
  const { id } = await owner.call('createStudent', {
    name: 'Ada',
    branchId,
    birthDate: '2015-02-01',
  });
  expect(await owner.call('updateStudent', { id, name: 'Şule' })).toMatchObject({
    birthDate: '2015-02-01',
  });
  expect(namesIn(await owner.call('listStudents', { q: 'sule' }))).toEqual(['Şule']);
  expect(await owner.call('updateStudent', { id, birthDate: '' })).toMatchObject({
    birthDate: null,
  });
});
