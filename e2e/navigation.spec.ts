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

test('a link outlasts signing in and a reload, and has a way back', async ({
  page,
  server,
  school,
}) => {
  const student = await school.addStudent('İpek Işık');
  const { user } = await school.owner.call('getAccount', {});
  await page.goto(`/students/${student.id}/parents`);
  await signInOnScreen(page, server, user.identifier);
  await expect(shown(page, 'No parents yet')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'İpek Işık')).toBeVisible();
  await expect(tab(page, 'Dashboard')).toBeHidden();

  await button(page, 'Back').click();
  await tab(page, 'Students').click();
  await button(page, 'New student').click();
  await field(page, 'Full name').fill('Ada');
  await page.goBack();
  await confirmWith(page, 'Keep editing');
  await expect(field(page, 'Full name')).toHaveValue('Ada');
  await expect(page).toHaveURL('/students/edit');
  await button(page, 'Back').click();
  await confirmWith(page, 'Discard');
  await expect(page).toHaveURL('/students');
  await page.goBack();
  await expect(heading(page, /^Hello/)).toBeVisible();
});

test('on a desk the menu stands beside every screen and lists what More holds', async ({
  page,
  school,
  open,
}) => {
  await school.addTeacher('Deniz Aksoy');
  await page.setViewportSize({ width: 1280, height: 800 });
  await open(school.owner);
  await tab(page, 'Staff and branches').click();
  await expect(tab(page, 'More')).toBeHidden();
  await shown(page, 'Deniz Aksoy').click();
  await expect(tab(page, 'Staff and branches')).toHaveAttribute('aria-selected', 'true');
  await tab(page, 'Settings').click();
  await expect(page).toHaveURL('/settings');
  await tab(page, 'Students').click();
  await expect(page).toHaveURL('/students');
  await expect(heading(page, 'Students')).toBeVisible();
});

test('the desktop menu marks the section of a deep link', async ({ page, school, open }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await open(school.owner, '/collections/receivables');
  await expect(tab(page, 'Collections')).toHaveAttribute('aria-selected', 'true');
});

test('offline shows saved data across a reload, disables writes and recovers by itself', async ({
  page,
  school,
  open,
}) => {
  await school.addStudent('İpek Işık');
  await open(school.owner, '/students');
  await expect(shown(page, 'İpek Işık')).toBeVisible();
  await expect(page.getByRole('combobox', { name: 'Branch' })).toContainText('Kadıköy');

  const restore = await cutOffServer(page);
  await page.reload();
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(shown(page, 'İpek Işık')).toBeVisible();
  await button(page, 'New student').click();
  await field(page, 'Full name').fill('Ada Yılmaz');
  await expect(button(page, 'Save')).toBeDisabled();

  await restore();
  await expect(shown(page, 'Offline')).toBeHidden();
  await button(page, 'Save').click();
  await expect(heading(page, 'Ada Yılmaz')).toBeVisible();
});
