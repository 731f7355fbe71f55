import { DAY_MS } from '@kursiva/core/rules/dates';
import {
  button,
  choose,
  confirmWith,
  expect,
  field,
  heading,
  shown,
  tab,
  test,
} from './support/test';

test('acceptance 9: a manager of one branch sees only its students', async ({
  page,
  school,
  open,
}) => {
  const other = await school.addBranch('Beşiktaş');
  await school.addStudent('İpek Işık');
  await school.addStudent('Bora Tan', other.id);

  await open(await school.join('manager', { branchIds: [school.branchId] }));
  await tab(page, 'Students').click();
  await expect(shown(page, 'İpek Işık')).toBeVisible();
  await expect(shown(page, 'Bora Tan')).toBeHidden();

  await open(school.owner, '/students');
  await expect(shown(page, '2 students')).toBeVisible();
  await field(page, 'Search by name').fill('isik');
  await expect(shown(page, 'Bora Tan')).toBeHidden();
  await expect(shown(page, 'İpek Işık')).toBeVisible();
  await field(page, 'Search by name').fill('');
  await choose(page, 'Branch', 'Beşiktaş');
  await expect(shown(page, 'İpek Işık')).toBeHidden();
  await expect(shown(page, 'Bora Tan')).toBeVisible();
});

test('acceptance 11: a teacher’s student file has no Documents tab', async ({
  page,
  school,
  open,
}) => {
  const [teacher, student] = [await school.addTeacher(), await school.addStudent('İpek Işık')];
  await school.addParent([student.id], { name: 'Aylin Işık' });
  await school.owner.call('createLessons', {
    branchId: school.branchId,
    teacherId: teacher.id,
    studentId: student.id,
    start: '2027-01-05T10:00',
    durationMin: 60,
  });

  await open(await school.join('teacher', { personId: teacher.id }));
  await tab(page, 'Students').click();
  await shown(page, 'İpek Işık').click();
  await expect(page.getByRole('tab')).toHaveText(['Lessons', 'Attendance', 'Parents']);
  await tab(page, 'Parents').click();
  await expect(button(page, 'Call Aylin Işık')).toBeVisible();
  await expect(button(page, /Edit|Add|Invite|More actions/)).toHaveCount(0);

  await page.goto(`/students/${student.id}/documents`);
  await expect(page.getByRole('tab')).toHaveText(['Lessons', 'Attendance', 'Parents']);
});

test('acceptance 12: after the trial a new lesson is refused and "Trial ended" is shown', async ({
  page,
  server,
  school,
  open,
}) => {
  const [teacher, student] = [await school.addTeacher(), await school.addStudent()];
  await open(
    school.owner,
    `/lessons/edit?teacherId=${teacher.id}&studentId=${student.id}&start=2027-03-15T10:00`,
  );

  // The trial ends as the save is on its way. Any sooner, and the app would not send it.
  await page.route('**/api/lessons', (route) => {
    server.clock.advance(61 * DAY_MS);
    return route.fallback();
  });
  const saved = page.waitForResponse('**/api/lessons');
  await button(page, 'Save lesson').click();
  expect(await (await saved).json()).toMatchObject({ code: 'trial_ended' });
  await expect(button(page, /Trial ended — contact us.*destek@kursiva.example/)).toBeVisible();
  await expect(button(page, 'Save lesson')).toBeDisabled();

  await page.goto('/students');
  await expect(shown(page, student.name)).toBeVisible();
  await expect(shown(page, 'Trial ended — contact us')).toBeVisible();
});

test('the owner edits rooms, adds a teacher, and invites, moves and revokes a manager', async ({
  page,
  server,
  school,
  open,
}) => {
  const section = (name: string) => page.getByRole('radio', { name }).click();
  await open(school.owner, '/more');
  await shown(page, 'Staff and branches').click();

  await section('Branches');
  await button(page, 'Add a branch').click();
  await field(page, 'Branch name').fill('kadıköy');
  await button(page, 'Save').click();
  await expect(shown(page, 'Another branch has this name.')).toBeVisible();
  await field(page, 'Branch name').fill('Beşiktaş');
  await button(page, 'Save').click();
  await shown(page, 'Kadıköy').click();
  await field(page, 'Room 1').fill('Piyano A');
  await button(page, 'Remove room 2').click();
  await button(page, 'Add a room').click();
  await field(page, 'Room 3').fill('Atölye');
  await button(page, 'Save').click();
  await expect(shown(page, /Piyano A, Salon, Atölye/)).toBeVisible();

  await section('Teachers');
  await button(page, 'Add a teacher').click();
  await field(page, 'Full name').fill('Mert Kaya');
  await page.getByRole('checkbox', { name: 'Beşiktaş' }).click();
  await button(page, 'Save').click();
  await button(page, 'Deactivate').click();
  await confirmWith(page, 'Deactivate');
  await expect(button(page, 'Activate')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Mert Kaya.*Inactive/)).toBeVisible();

  await section('Managers');
  await button(page, 'Invite a manager').click();
  await field(page, 'Full name').fill('Ece Şahin');
  await field(page, 'Mobile number').fill('0532 111 22 33');
  await page.getByRole('checkbox', { name: 'Beşiktaş' }).click();
  await button(page, 'Invite').click();
  const manager = await server.signIn(
    'ece@example.com',
    await shown(page, /^[A-Z\d]{8}$/).innerText(),
  );
  await page.getByRole('checkbox', { name: 'Kadıköy' }).click();
  await button(page, 'Save').click();
  await button(page, /Ece Şahin.*Beşiktaş, Kadıköy.*Joined/).click();
  await expect(shown(page, 'ece@example.com')).toBeVisible();
  await button(page, 'Revoke').click();
  await confirmWith(page, 'Revoke');
  await expect(shown(page, 'No branch managers yet')).toBeVisible();
  expect(await manager.refusal('listStudents', {})).toMatchObject({ code: 'no_membership' });
});

test('a sibling is enrolled, linked to the known parent, and both are invited', async ({
  page,
  server,
  school,
  open,
}) => {
  const elder = await school.addStudent('İpek Işık');
  await school.addParent([elder.id], { name: 'Aylin Işık', phone: '+905321112244' });
  await open(school.owner, '/students');
  await button(page, 'New student').click();
  await field(page, 'Full name').fill('<b>Defne</b> Işık');
  await button(page, 'Save').click();
  await expect(heading(page, '<b>Defne</b> Işık')).toBeVisible();

  await button(page, 'Add a parent').click();
  await field(page, 'Full name').fill('Aylin');
  await field(page, 'Mobile number').fill('0(532) 111 22 44');
  await button(page, 'Save').click();
  await confirmWith(page, 'Link');

  const code = shown(page, /^[A-Z\d]{8}$/);
  await page
    .getByRole('group', { name: 'Aylin Işık' })
    .getByRole('button', { name: 'Invite' })
    .click();
  const firstCode = await code.innerText();
  await confirmWith(page, 'Resend');
  await expect(code).not.toHaveText(firstCode);
  const parent = await server.signIn(undefined, await code.innerText());
  expect(await parent.call('listStudents', {})).toMatchObject({ total: 2 });
  await confirmWith(page, 'Close');

  await button(page, 'Invite').click();
  await field(page, 'Mobile number').fill('532 111 22 55');
  await confirmWith(page, 'Invite');
  await expect(code).toBeVisible();
  await confirmWith(page, 'Close');

  await button(page, 'Edit parent').click();
  await button(page, 'Remove from this student').click();
  await confirmWith(page, 'Remove');
  await expect(shown(page, 'No parents yet')).toBeVisible();
  expect(await parent.call('listStudents', {})).toMatchObject({ total: 1 });
});

test('a student leaves after a preview, comes back, and is deleted', async ({
  page,
  school,
  open,
}) => {
  const { owner, branchId } = school;
  const { id: studentId } = await school.addStudent('İpek Işık');
  const { id: teacherId } = await school.addTeacher();
  await owner.call('createLessons', {
    branchId,
    teacherId,
    studentId,
    start: '2027-01-05T10:00',
    durationMin: 60,
    repeatUntil: '2027-01-26',
  });
  await owner.call('createPlan', {
    studentId,
    type: 'fixed',
    amountKurus: 100_000,
    instalments: 3,
    firstDue: '2027-01-01',
  });

  await open(owner, '/students');
  await button(page, /İpek Işık.*₺333,34.*Overdue/).click();
  await button(page, 'More actions').click();
  await confirmWith(page, 'End enrolment');
  await expect(shown(page, 'Future lessons removed').locator('..')).toContainText('4');
  await expect(shown(page, '2 instalments not yet due, ₺666,66 unpaid')).toBeVisible();
  await page.getByRole('radio', { name: 'Void' }).click();
  await button(page, 'End enrolment').click();
  await expect(shown(page, 'This student has left')).toBeVisible();

  const charges = await owner.call('listCharges', { studentId });
  expect(charges.items.map(({ status }) => status)).toEqual(['overdue', 'void', 'void']);
  expect(await owner.call('listLessons', { from: '2027-01-04', to: '2027-01-31' })).toMatchObject({
    items: [],
  });

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Left' }).click();
  await shown(page, 'İpek Işık').click();
  await button(page, 'Enrol again').click();
  await expect(shown(page, 'This student has left')).toBeHidden();

  await button(page, 'More actions').click();
  await confirmWith(page, 'Delete student');
  await button(page, 'Delete student').click();
  await expect(shown(page, /Left unpaid: ₺333,34/)).toBeVisible();
  await confirmWith(page, 'Delete');
  await expect(heading(page, 'Students')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('İpek');
  expect(await owner.refusal('getStudent', { id: studentId })).toMatchObject({ code: 'not_found' });
});
