import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { dumpOf } from '../support/dump';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';

const server = sharedServer();

/** On 12 January: one lesson done, one cancelled, two to come, a group seat, and ₺600 of the first ₺1.000 unpaid. */
async function busyStudent(name, birthDate = null) {
  const school = await createSchool(server);
  const { owner, branchId } = school;
  const teacherId = (await school.addTeacher()).id;
  const student = await owner.call(
    'createStudent',
    { name, branchId, birthDate },
    { idempotencyKey: 'enrol' },
  );
  const studentId = student.id;

  await owner.call('createPlan', {
    studentId,
    type: 'fixed',
    amountKurus: 300_000,
    instalments: 3,
    firstDue: '2027-01-05',
    label: `${name} piyano`,
  });
  const slot = { branchId, teacherId, studentId, start: '2027-01-04T17:00', durationMin: 60 };
  const { lessons } = await owner.call('createLessons', { ...slot, repeatUntil: '2027-01-25' });
  const group = await owner.call('createGroup', {
    name: 'Gitar A',
    branchId,
    teacherId,
    capacity: 1,
  });
  await owner.call('addGroupMember', { id: group.id, studentId });

  server.clock.set('2027-01-12T10:00:00+03:00');
  await owner.call('markAttendance', {
    id: lessons[0].id,
    marks: [{ studentId, mark: 'present' }],
  });
  await owner.call('cancelLesson', { id: lessons[1].id, reason: `${name} hasta` });
  const [charge] = (await owner.call('listCharges', { studentId })).items;
  await owner.call('createPayment', {
    chargeIds: [charge.id],
    amountKurus: 40_000,
    method: 'cash',
  });
  return { ...school, studentId, group, charge, slot };
}

test('the preview tells what leaving does, and changes nothing', async () => {
  const { owner, studentId, group } = await busyStudent('Ada Yılmaz');
  const expected = {
    lessonsRemoved: 2,
    groupsLeft: ['Gitar A'],
    plansEnded: 1,
    makeupsClosed: 1,
    arrearsKurus: 60_000,
    instalmentsNotDue: 2,
    instalmentsNotDueKurus: 200_000,
  };
  expect(await owner.call('previewLeaving', { id: studentId })).toEqual(expected);
  expect(await owner.call('previewLeaving', { id: studentId })).toEqual(expected);
  expect((await owner.call('getGroup', { id: group.id })).memberIds).toEqual([studentId]);
});

test.each([
  ['void', 60_000],
  ['keep', 260_000],
])(
  'leaving with "%s" leaves %i kuruş owed, and nothing planned',
  async (instalmentsNotDue, unpaidKurus) => {
    const { owner, studentId, group, slot } = await busyStudent('Ada Yılmaz');
    expect(await owner.call('letStudentLeave', { id: studentId, instalmentsNotDue })).toMatchObject(
      { active: false, overdueKurus: 60_000 },
    );

    expect(await owner.call('getBalance', { studentId })).toMatchObject({ unpaidKurus });
    expect(
      (await owner.call('listStudentLessons', { id: studentId, when: 'upcoming' })).items,
    ).toEqual([]);
    expect((await owner.call('listMakeups', { status: 'open' })).items).toEqual([]);
    expect((await owner.call('getGroup', { id: group.id })).memberIds).toEqual([]);
    expect((await owner.call('listStudents', { active: false })).total).toBe(1);

    const later = { ...slot, start: '2027-02-01T17:00' };
    expect((await owner.refusal('createLessons', later)).code).toBe('student_left');
    await owner.call('updateStudent', { id: studentId, active: true });
    expect((await owner.call('createLessons', later)).lessons).toHaveLength(1);
  },
);

test('a deleted student leaves no personal detail in a dump, and the totals stand', async () => {
  const { owner, studentId, charge, addStudent, addParent, join } = await busyStudent(
    'Zümrüt Karabekiroğlu',
    '2014-03-17',
  );
  const sibling = await addStudent('Can Er');
  const onlyTheirs = await addParent([studentId], {
    name: 'Nurşen Tuzcu',
    phone: '0532 987 65 43',
  });
  const shared = await addParent([studentId, sibling.id], { name: 'Hakan Er' });
  const signedIn = await join('parent', { personId: onlyTheirs.id, targetPhone: onlyTheirs.phone });
  await join('student', { personId: studentId, targetPhone: '0532 987 65 44' });
  await owner.call('sendReminder', { id: charge.id });
  await owner.call('recordConsent', { id: studentId, givenBy: onlyTheirs.name });
  const pdf = await readFile(new URL('../../../dev/demo/contract.pdf', import.meta.url));
  const document = await owner.call(
    'uploadDocument',
    { id: studentId, kind: 'health' },
    { file: new File([pdf], 'Zümrüt raporu.pdf') },
  );
  await server.sweep();

  const personalDetails = /Zümrüt|zumrut|Karabekir|2014-03-17|Nurşen|Tuzcu|532987654[34]/;
  const totals = () =>
    Promise.all([
      owner.call('getCollectionsSummary', {}),
      owner.call('getReport', { from: '2027-01', to: '2027-03' }),
    ]);
  await owner.call('letStudentLeave', { id: studentId, instalmentsNotDue: 'keep' });
  const [dumpBefore, totalsBefore] = [await dumpOf(server.databaseUrl), await totals()];
  expect(dumpBefore).toMatch(personalDetails);

  await owner.call('deleteStudent', { id: studentId });

  const dump = await dumpOf(server.databaseUrl);
  expect(dump.split('\n').filter((line) => personalDetails.test(line))).toEqual([]);
  expect(dumpBefore.length - dump.length).toBeGreaterThan(2 * pdf.length);
  expect(await totals()).toEqual(totalsBefore);
  expect(await owner.call('getCharge', { id: charge.id })).toMatchObject({
    studentName: '',
    paidKurus: 40_000,
  });
  expect((await owner.call('listParents', { studentId: sibling.id })).items).toMatchObject([
    { id: shared.id, studentIds: [sibling.id] },
  ]);
  expect((await owner.refusal('getStudent', { id: studentId })).status).toBe(404);
  expect((await owner.refusal('getDocument', { id: document.id })).status).toBe(404);
  expect((await signedIn.refusal('listStudents', {})).code).toBe('no_membership');
});
