import { expect, test } from 'vitest';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';

const server = sharedServer();

async function schoolWithLesson() {
  const school = await createSchool(server);
  const teacher = await school.addTeacher();
  const booking = {
    branchId: school.branchId,
    teacherId: teacher.id,
    studentId: (await school.addStudent()).id,
    start: '2027-01-11T10:00',
    durationMin: 60,
    room: 'Salon',
  };
  const {
    lessons: [lesson],
  } = await school.owner.call('createLessons', booking);
  return { ...school, teacher, booking, lesson };
}

test('setting up starts a 60-day trial in Istanbul’s time', async () => {
  const { institution } = await createSchool(server);
  expect(institution).toMatchObject({
    timezone: 'Europe/Istanbul',
    status: 'trial',
    trialEndsAt: expect.stringMatching(/^2027-03-05T09:0/),
  });
});

test('an unknown time zone is refused, and nothing is set up', async () => {
  const user = await server.signIn();
  expect(
    await user.refusal('createInstitution', {
      name: 'Okul',
      branchName: 'Merkez',
      timezone: 'Europe/Ankara',
    }),
  ).toMatchObject({ code: 'unknown_timezone', field: 'timezone' });
  expect((await user.call('getAccount', {})).memberships).toEqual([]);
});

test('a branch needs a name of its own, distinct rooms and hours that run forward', async () => {
  const { owner, branch } = await createSchool(server);
  expect((await owner.refusal('createBranch', { name: 'KADIKÖY' })).code).toBe('branch_name_taken');
  expect(
    (await owner.refusal('createBranch', { name: 'Moda', rooms: ['Salon', 'salon'] })).fields.rooms
      .code,
  ).toBe('room_name_repeated');
  expect((await owner.refusal('updateBranch', { id: branch.id, closesAt: '08:00' })).code).toBe(
    'ends_before_start',
  );
  expect((await owner.call('listBranches', {})).items).toEqual([branch]);
});

test('a renamed room keeps its bookings, and a new room under its old name has none', async () => {
  const { owner, branchId, booking, lesson, addTeacher, addStudent } = await schoolWithLesson();
  const rooms = ['Salon', 'Büyük salon'];
  expect(
    await owner.call('updateBranch', {
      id: branchId,
      rooms,
      renamedRooms: [{ from: 'Salon', to: 'Büyük salon' }],
    }),
  ).toMatchObject({ rooms });
  expect((await owner.call('getLesson', { id: lesson.id })).room).toBe('Büyük salon');

  const others = {
    ...booking,
    teacherId: (await addTeacher('Mert Kaya')).id,
    studentId: (await addStudent('Ada')).id,
  };
  expect(
    (await owner.call('checkLessons', { ...others, room: 'Büyük salon' })).clashes,
  ).toMatchObject([{ kind: 'room' }]);
  expect((await owner.call('checkLessons', others)).clashes).toEqual([]);
});

test('a room is removed only once no lesson is planned in it, and past lessons keep its name', async () => {
  const { owner, branchId, lesson } = await schoolWithLesson();
  expect(await owner.refusal('updateBranch', { id: branchId, rooms: [] })).toMatchObject({
    code: 'room_in_use',
    room: 'Salon',
    lessons: 1,
  });
  server.clock.set('2027-01-12T10:00:00+03:00');
  expect((await owner.call('updateBranch', { id: branchId, rooms: [] })).rooms).toEqual([]);
  expect((await owner.call('getLesson', { id: lesson.id })).room).toBe('Salon');
});

test('a teacher leaves a branch or the school only after handing over, and then loses access', async () => {
  const { owner, teacher, lesson, join, addBranch, addTeacher } = await schoolWithLesson();
  const signedIn = await join('teacher', { personId: teacher.id });
  for (const change of [{ active: false }, { branchIds: [(await addBranch()).id] }]) {
    expect(await owner.refusal('updateTeacher', { id: teacher.id, ...change })).toMatchObject({
      code: 'teacher_has_work',
      lessons: 1,
      groups: 0,
    });
  }
  const colleague = await addTeacher('Mert Kaya');
  await owner.call('rescheduleLesson', { id: lesson.id, teacherId: colleague.id });
  await owner.call('updateTeacher', { id: teacher.id, active: false });
  expect((await owner.call('listTeachers', { active: true })).items).toEqual([colleague]);
  expect((await signedIn.refusal('listStudents', {})).code).toBe('no_membership');
});

test('teachers filter by branch, and a manager learns only of their own branches', async () => {
  const { owner, branchId, addBranch, addTeacher, join } = await createSchool(server);
  const other = await addBranch();
  const shared = await addTeacher('Deniz Aksoy', [branchId, other.id]);
  await addTeacher('Mert Kaya', [other.id]);
  expect((await owner.call('listTeachers', { branchId })).items).toEqual([shared]);
  expect((await (await join('manager')).call('listTeachers', {})).items).toEqual([
    { ...shared, branchIds: [branchId] },
  ]);
});
