import type { Page } from '@playwright/test';
import { withTwoBranches } from '../server/test/reports/twoBranches';
import { button, choose, expect, field, heading, shown, tab, test } from './support/test';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

test('a new owner is led through rooms, a teacher and a student to a first lesson', async ({
  page,
  server,
  open,
}) => {
  const owner = await server.signIn();
  await owner.call('createInstitution', {
    name: 'Nota',
    branchName: 'Moda',
    ownerName: 'Selin Aydın',
  });
  await open(owner);
  await expect(heading(page, 'Hello, Selin')).toBeVisible();
  await expect(shown(page, 'Add a teacher and a student first')).toBeVisible();

  await button(page, /Add your rooms/).click();
  await field(page, 'Room 1').fill('Piyano 1');
  await button(page, 'Save').click();
  await expect(shown(page, '1 of 4')).toBeVisible();

  for (const [step, name] of [
    [/Add your first teacher/, 'Deniz Aksoy'],
    [/Add your first student/, 'İpek Işık'],
  ] as const) {
    await button(page, step).click();
    await field(page, 'Full name').fill(name);
    await button(page, 'Save').click();
    await expect(heading(page, name)).toBeVisible();
    await button(page, 'Back').click();
  }
  await expect(shown(page, '3 of 4')).toBeVisible();

  await button(page, /Plan your first lesson/).click();
  await choose(page, 'Student', 'İpek Işık');
  await choose(page, 'Teacher', 'Deniz Aksoy');
  await field(page, 'Start').fill('2027-01-04T15:00');
  await button(page, 'Save lesson').click();

  await expect(button(page, /15:00.*İpek Işık.*Deniz Aksoy/)).toBeVisible();
  await expect(heading(page, 'Today’s lessons')).toBeVisible();
  await expect(heading(page, 'First steps')).toBeHidden();
});

test('each figure of the dashboard opens its list, and follows the branch filter', async ({
  page,
  school,
  open,
}) => {
  const { owner, ipek, bora, book, bookBora, cancel, charge, collect } =
    await withTwoBranches(school);
  await collect([await charge(bora, 30_000, '2027-01-04')], 30_000);
  await charge(ipek, 90_000, '2027-01-02');
  await cancel(await book('2027-01-05T10:00'));
  await book('2027-01-02T11:00');
  await bookBora('2027-01-04T16:00');
  await open(owner);

  for (const [figure, title, listed] of [
    [/Collected this month.*₺300,00.*25%.*Expected ₺1.200,00/, 'Collections', 'Bora Tan'],
    [/Overdue.*₺900,00.*1 student/, 'Collections', 'İpek Işık'],
    [/Make-up pool.*1 lesson.*Added today/, 'Make-up pool', 'İpek Işık'],
    [/1 lesson still unmarked/, /unmarked/i, 'İpek Işık'],
    ['2 students', 'Students', 'İpek Işık'],
    [/16:00.*Bora Tan/, 'Bora Tan', '16:00 – 17:00'],
  ] as const) {
    await button(page, figure).click();
    await expect(heading(page, title)).toBeVisible();
    await expect(shown(page, listed)).toBeVisible();
    await page.goBack();
  }

  await choose(page, 'Branch', 'Kadıköy');
  await expect(button(page, '1 student')).toBeVisible();
  await expect(shown(page, 'No lessons today')).toBeVisible();
});

test('teacher, parent and student each find their own part at home, in one request', async ({
  page,
  school,
  open,
}) => {
  const { deniz, ipek, bora, book, bookBora, cancel, charge, mark } = await withTwoBranches(school);
  await mark(await book('2026-12-21T10:00'), 'present');
  await mark(await book('2026-12-22T10:00'), 'absent');
  await cancel(await book('2026-12-28T10:00'));
  await book('2026-12-29T11:00');
  await book('2027-01-04T15:00');
  await book('2027-01-07T17:00');
  await bookBora('2027-01-05T12:00');
  await charge(ipek, 90_000, '2027-01-02');
  const asked: string[] = [];
  page.on('request', (request) =>
    asked.push(...(request.url().match(/(?<=\/api\/)(?!me$|health$).*/) ?? [])),
  );

  await open(await school.join('teacher', { personId: deniz.id }));
  await expect(button(page, /Next lesson · Today.*15:00 – 16:00.*İpek Işık/)).toBeVisible();
  await expect(heading(page, 'Thursday, 7 January')).toBeVisible();
  await expect(button(page, /11:00.*29 Dec.*İpek Işık/)).toBeVisible();
  await expect(button(page, /Make-ups.*1 lesson.*Propose a time/)).toBeVisible();
  await expect(shown(page, 'Bora Tan')).toBeHidden();
  expect(asked.splice(0)).toEqual(['home/teacher']);

  await open(await school.join('student', { personId: ipek.id }));
  await expect(button(page, /15:00.*Today/)).toBeVisible();
  await expect(button(page, /Kitap.*₺900,00.*Overdue/)).toBeVisible();
  await expect(button(page, /^Pay/)).toBeHidden();
  expect(asked.splice(0)).toEqual(['home/student']);

  const parent = await school.addParent([ipek.id, bora.id]);
  await open(await school.join('parent', { personId: parent.id }));
  await expect(button(page, /12:00.*Tomorrow.*Mert Kaya/)).toBeVisible();
  await radio(page, 'İpek').click();
  await expect(shown(page, '₺900,00')).toBeVisible();
  await expect(button(page, /^Pay/)).toBeVisible();
  await expect(button(page, /1 make-up lesson owed/)).toBeVisible();
  expect(asked.splice(0)).toEqual(['home/parent']);

  await button(page, /50%.*1 present · 1 absent/).click();
  await expect(radio(page, 'İpek')).toBeChecked();
  await expect(button(page, /Tue 22 Dec.*Absent/)).toBeVisible();
  await radio(page, 'Schedule').click();
  await expect(button(page, /17:00.*Thursday, 7 January/)).toBeVisible();
  await tab(page, 'Payments').click();
  await expect(button(page, /Kitap.*₺900,00/)).toBeVisible();
});
