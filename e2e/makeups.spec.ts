import type { Page } from '@playwright/test';
import { createTimetable } from '../server/test/lessons/timetable';
import { button, confirmWith, expect, field, shown, tab, test } from './support/test';

const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const chip = (page: Page, name: string) => page.getByRole('radio', { name });

test('acceptance 4: a make-up that is scheduled and then marked done reads closed', async ({
  page,
  server,
  open,
}) => {
  const school = await createTimetable(server);
  await school.lose({ room: 'Salon' });
  await open(school.owner, '/makeups');

  await button(page, 'Schedule').click();
  await button(page, 'Save lesson').click();
  await chip(page, 'Scheduled 1').click();
  await expect(card(page, 'İpek Işık')).toContainText('Make-up lesson');
  await button(page, 'More actions').click();
  await button(page, /Make-up lesson/).click();
  await button(page, 'Mark present').click();
  await confirmWith(page, 'Mark anyway');
  await expect(shown(page, 'Done')).toBeVisible();

  await button(page, 'Back').click();
  await chip(page, 'Closed').click();
  await expect(card(page, 'İpek Işık')).toContainText(/Closed.*Made up/);
  expect(await school.items()).toMatchObject([{ status: 'closed' }]);
});

test('a group’s make-up is one lesson for those who can come, and the other item is closed', async ({
  page,
  server,
  open,
}) => {
  const school = await createTimetable(server);
  await school.lose({ groupId: (await school.addGroup()).id });
  await open(school.owner, '/makeups');

  await card(page, 'Gitar B · 3 students').getByRole('button', { name: 'Schedule' }).click();
  await page.getByRole('checkbox', { name: 'Bora Tan' }).click();
  await button(page, 'Save lesson').click();
  await card(page, 'Gitar B · Bora Tan').getByRole('button', { name: 'More actions' }).click();
  await confirmWith(page, 'Close without a lesson');
  await field(page, 'Reason').fill('Away all month');
  await confirmWith(page, 'Close make-up');
  await expect(shown(page, 'No make-up is waiting for a date')).toBeVisible();

  await chip(page, 'Scheduled 2').click();
  await expect(card(page, 'Gitar B · 2 students')).toBeVisible();
  const [ada, bora, ipek] = await school.items();
  expect(ada?.newLessonId).toBe(ipek?.newLessonId);
  expect(bora).toMatchObject({ status: 'closed', closedReason: 'Away all month' });
});

test('a teacher proposes a free time, and a manager approves it in one tap', async ({
  page,
  server,
  open,
}) => {
  const school = await createTimetable(server);
  await school.lose({ room: 'Salon' });
  await open(await school.join('teacher', { personId: school.deniz.id }));

  await tab(page, 'Make-ups').click();
  await button(page, 'Propose').click();
  await page.getByRole('radiogroup', { name: 'Free times' }).getByRole('radio').nth(1).click();
  await confirmWith(page, 'Send proposal');
  await expect(card(page, 'İpek Işık')).toContainText('Awaiting approval');
  const [proposed] = await school.items();

  await open(await school.join('manager'), '/makeups');
  await expect(card(page, 'İpek Işık')).toContainText('Deniz Aksoy proposed');
  await button(page, 'Approve').click();
  await expect(chip(page, 'Scheduled 1')).toBeVisible();
  expect(await school.items()).toMatchObject([{ newLessonStart: proposed?.proposal?.start }]);
});
