import type { Page } from '@playwright/test';
import { openDesk } from '../server/test/billing/desk';
import { button, confirmWith, expect, field, shown, test } from './support/test';

const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const card = (page: Page, name: string) => page.getByRole('group', { name });

test('acceptance 5: ₺1.000 in three instalments is ₺333,34, ₺333,33 and ₺333,33, a month apart', async ({
  page,
  server,
  open,
}) => {
  const desk = await openDesk(server);
  await open(desk.owner, `/students/${desk.studentId}/plan`);
  await button(page, 'New plan').click();
  await radio(page, 'Fixed').click();

  await field(page, 'Total fee').fill('1,000');
  await button(page, 'Save plan').click();
  await expect(shown(page, /This comma could mark thousands or kuruş/).first()).toBeVisible();

  await field(page, 'Total fee').fill('1.000 TL');
  await field(page, 'Instalments').fill('3');
  await field(page, 'First due date').fill('2027-01-31');
  await expect(card(page, 'Preview of the charges')).toContainText(
    /31\sJan.*₺333,34.*28\sFeb.*₺333,33.*31\sMar.*₺333,33/,
  );
  await button(page, 'Save plan').click();

  await expect(card(page, 'Instalment 1/3')).toContainText(/due 31\sJan.*₺333,34/);
  await expect(card(page, 'Instalment 2/3')).toContainText(/due 28\sFeb.*₺333,33/);
  await expect(card(page, 'Instalment 3/3')).toContainText(/due 31\sMar.*₺333,33/);

  await button(page, 'Collect several').click();
  await confirmWith(page, 'Collect ₺1.000,00');
  await button(page, /Statement/).click();
  await expect(button(page, /^Payment/)).toContainText(/-₺1\.000,00.*balance ₺0,00/);
  expect(await desk.ledger()).toEqual([
    '2027-01-31 33334 paid',
    '2027-02-28 33333 paid',
    '2027-03-31 33333 paid',
  ]);
});

test('a package runs out and renews at a new price, until it is told not to', async ({
  page,
  server,
  open,
}) => {
  const desk = await openDesk(server);
  await desk.plan({ type: 'package', packageSize: 2, amountKurus: 160_000, label: 'Piano' });
  await desk.hold('2027-01-02T10:00');
  await open(desk.owner, `/students/${desk.studentId}/plan`);
  await button(page, /Piano.*1 of 2 used/).click();

  await button(page, 'Change price').click();
  await field(page, 'Package price').fill('1800');
  await confirmWith(page, 'Save');
  await expect(shown(page, '₺1.800,00 for 2 lessons')).toBeVisible();

  await desk.hold('2027-01-03T10:00');
  await page.reload();
  const renewal = button(page, /2-lesson package.*10 Jan.*₺1\.800,00/);
  await expect(renewal).toContainText('Pending');

  await page.getByRole('switch', { name: 'Do not renew' }).click();
  await confirmWith(page, 'Do not renew');
  await expect(renewal).toContainText('Void');
  await expect(shown(page, '2 of 2 used')).toBeVisible();

  await button(page, 'End plan').click();
  await confirmWith(page, 'End plan');
  await button(page, 'Resume plan').click();
  await confirmWith(page, 'Resume plan');
  await page.getByRole('switch', { name: 'Do not renew', checked: true }).click();
  await expect(renewal).toContainText('Pending');
});

test('lessons that are not priced are marked free or given a plan, and a wrong plan is removed', async ({
  page,
  server,
  open,
}) => {
  const desk = await openDesk(server);
  await desk.hold('2026-12-28T10:00');
  await desk.hold('2027-01-02T10:00', { durationMin: 50 });
  await open(desk.owner, '/collections');
  await button(page, /Not priced/).click();

  await button(page, /İpek Işık.*2 lessons/).click();
  await page.getByRole('checkbox', { name: '2 Jan' }).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Free' }).click();
  await confirmWith(page, 'Mark 1 lesson free');

  await button(page, /İpek Işık.*1 lesson/).click();
  await confirmWith(page, 'New plan');
  await field(page, 'Price per hour').fill('850');
  await button(page, 'Save plan').click();
  await button(page, /İpek Işık.*1 lesson/).click();
  await expect(shown(page, '₺708,33 will be charged.')).toBeVisible();
  await confirmWith(page, 'Price 1 lesson');
  await expect(shown(page, 'Every done lesson is priced')).toBeVisible();
  expect(await desk.ledger()).toEqual(['2027-01-31 70833 pending']);

  await radio(page, 'Free').click();
  await button(page, /İpek Işık.*28 Dec/).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Not priced' }).click();
  await confirmWith(page, 'Mark as not priced');
  await expect(shown(page, 'No lesson is marked free')).toBeVisible();

  await page.goto(`/students/${desk.studentId}/plan`);
  await button(page, /Hourly plan/).click();
  await button(page, 'Remove plan').click();
  await confirmWith(page, 'Remove plan');
  await expect(shown(page, '2 lessons are not priced')).toBeVisible();
});
