import { DAY_MS } from '@kursiva/core/rules/dates';
import { newPhone } from '../server/test/support/school';
import { signInOnScreen } from './support/signIn';
import {
  button,
  confirmWith,
  cutOffServer,
  expect,
  field,
  heading,
  shown,
  tab,
  test,
} from './support/test';

test('acceptance 1: a new owner completes setup and sees 60 trial days and no students', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await signInOnScreen(page, server, ' New.Owner@Example.com ', 'new.owner@example.com');
  await expect(heading(page, 'Ask your institution for an invitation')).toBeVisible();

  await button(page, 'Set up a new institution').click();
  await button(page, 'Start the trial').click();
  await expect(shown(page, 'This field is required.')).toHaveCount(2);
  await expect(shown(page, 'Europe/Istanbul')).toBeVisible();
  await field(page, 'Institution name').fill('Nota Müzik');
  await field(page, 'First branch').fill('Üsküdar');
  await field(page, 'Your name').fill('Selin Aydın');
  await button(page, 'Start the trial').click();

  await expect(shown(page, 'Trial: 60 days left')).toBeVisible();
  await expect(shown(page, '0 students')).toBeVisible();
  await page.reload();
  await tab(page, 'Students').click();
  await expect(shown(page, 'Add your first student')).toBeVisible();
});

test('each role goes from its invitation link to its own home', async ({
  page,
  server,
  school,
}) => {
  const student = await school.addStudent();
  const family = ['Home', 'Lessons', 'Payments', 'Account'];
  const invitees = [
    { role: 'manager', tabs: ['Dashboard', 'Calendar', 'Students', 'Collections', 'More'] },
    {
      role: 'teacher',
      personId: (await school.addTeacher()).id,
      tabs: ['Home', 'Calendar', 'Students', 'Make-ups', 'Account'],
    },
    { role: 'parent', personId: (await school.addParent([student.id])).id, tabs: family },
    { role: 'student', personId: student.id, tabs: family },
  ] as const;

  for (const { tabs, ...invitee } of invitees) {
    const targetPhone = newPhone();
    const { code } = await school.owner.call('createInvitation', {
      ...invitee,
      targetPhone,
      branchIds: [school.branchId],
    });
    await page.goto(`/invite/${code}`);
    await expect(field(page, 'Invite code (if you have one)')).toHaveValue(String(code));
    await signInOnScreen(page, server, targetPhone.replace('+90', '0 '), targetPhone);

    await expect(heading(page, /^Hello/)).toBeVisible();
    await expect(page.getByRole('tab')).toHaveText(tabs.map((name) => new RegExp(name)));
    await page.goto('/account');
    await button(page, 'Sign out').click();
    await confirmWith(page, 'Sign out');
    await expect(heading(page, 'Sign in')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
      /token|kursiva\.read|Moda/,
    );
  }
});

test('sign-in survives an unreachable server, a wrong code and refused invitations', async ({
  page,
  server,
  school,
}) => {
  const invite = () =>
    school.owner.call('createInvitation', {
      role: 'manager',
      targetPhone: newPhone(),
      branchIds: [school.branchId],
    });
  const [expired, used] = [await invite(), await invite()];
  await server.signIn(undefined, used.code);
  server.clock.advance(8 * DAY_MS);

  await page.goto(`/invite/${expired.code}`);
  const restore = await cutOffServer(page);
  await field(page, 'E-mail or mobile number').fill('late@example.com');
  await button(page, 'Send code').click();
  await expect(shown(page, 'Kursiva cannot be reached right now. Try again.')).toBeVisible();
  await restore();
  await button(page, 'Send code').click();

  await field(page, 'One-time code').waitFor();
  const code = server.outbox.latestCode('late@example.com');
  await field(page, 'One-time code').fill(code === '000000' ? '111111' : '000000');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'This code is not right. Check it and try again.')).toBeVisible();
  await field(page, 'One-time code').fill(code);

  for (const [inviteCode, message] of [
    [expired.code, 'Invitation expired, ask for a new one'],
    [used.code, 'This invitation has already been used.'],
    ['AAAAAAAA', 'This invite code is not right. Check it and try again.'],
  ]) {
    await field(page, 'Invite code (if you have one)').fill(String(inviteCode));
    await button(page, 'Sign in').click();
    await expect(shown(page, String(message))).toBeVisible();
  }
  expect(await page.evaluate(() => localStorage.getItem('kursiva.token'))).toBeNull();
});

test('a teacher accepts a parent’s invitation, switches between the two and deletes the account', async ({
  page,
  school,
  open,
}) => {
  const teacher = await school.join('teacher', { personId: (await school.addTeacher()).id });
  const parent = await school.addParent([(await school.addStudent()).id]);
  const { code } = await school.owner.call('createInvitation', {
    role: 'parent',
    personId: parent.id,
    targetPhone: newPhone(),
  });

  await open(teacher, `/invite/${code}`);
  await button(page, 'Join').click();
  await expect(tab(page, 'Payments')).toBeVisible();
  await tab(page, 'Account').click();
  await button(page, /Teacher · Deniz Aksoy/).click();
  await expect(tab(page, 'Make-ups')).toBeVisible();

  await tab(page, 'Account').click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await tab(page, 'Ana sayfa').click();
  await expect(shown(page, /4 Ocak Pazartesi/)).toBeVisible();
  await page.reload();
  await tab(page, 'Hesap').click();
  await button(page, 'Hesabımı sil').click();
  await expect(shown(page, /2 üyeliğiniz/)).toBeVisible();
  await confirmWith(page, 'Sil');
  await expect(heading(page, 'Giriş yapın')).toBeVisible();
  expect(await teacher.refusal('getAccount', {})).toMatchObject({ code: 'signed_out' });
});
