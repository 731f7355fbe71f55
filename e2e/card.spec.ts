import type { Locator } from '@playwright/test';
import { createFamily } from '../server/test/messages/family';
import { button, confirmWith, expect, field, shown, tab, test as base } from './support/test';

/** The app is open at the home of a parent who owes an overdue ₺500. */
const test = base.extend<{ family: Awaited<ReturnType<typeof createFamily>> }>({
  family: [
    async ({ server, open }, provide) => {
      const family = await createFamily(server);
      await family.charge('2027-01-03');
      await open(await family.signInParent());
      await provide(family);
      Object.assign(server.bank, { payerFields: [], handOff: 'url' });
    },
    { auto: true },
  ],
});

async function windowOpenedBy(control: Locator) {
  const opening = control.page().waitForEvent('popup');
  await control.click();
  return opening;
}

test('acceptance 10: a parent pays an overdue charge by card', async ({ page, family }) => {
  await button(page, 'Pay').click();
  const bank = await windowOpenedBy(button(page, 'Pay ₺500,00'));
  await expect(bank.getByRole('heading')).toHaveText('₺500,00');

  await button(bank, 'Approve').click();

  await expect(shown(page, 'Success')).toBeVisible();
  await expect.poll(() => bank.isClosed()).toBe(true);
  expect((await family.owner.call('listCharges', {})).items).toMatchObject([{ status: 'paid' }]);
  expect((await family.owner.call('listPayments', {})).items).toMatchObject([
    { method: 'online', status: 'succeeded', amountKurus: 50_000 },
  ]);
  await button(page, 'Done').click();
  await expect(shown(page, '₺0,00')).toBeVisible();
});

test('a decline changes nothing, and a second try pays for two children', async ({
  page,
  server,
  family,
}) => {
  server.bank.handOff = 'form';
  await family.charge('2027-02-01', 30_000, (await family.addSibling()).id);
  const statuses = async () =>
    (await family.owner.call('listCharges', {})).items.map(({ status }) => status);
  await page.goto('/pay');

  await button(await windowOpenedBy(button(page, 'Pay ₺500,00')), 'Decline').click();
  await expect(shown(page, 'Failed')).toBeVisible();
  expect(await statuses()).toEqual(['overdue', 'pending']);

  await button(page, 'Try again').click();
  await page.getByRole('group', { name: 'Can Işık' }).getByRole('checkbox').click();
  await button(await windowOpenedBy(button(page, 'Pay ₺800,00')), 'Approve').click();
  await expect(shown(page, 'Success')).toBeVisible();
  expect(await statuses()).toEqual(['paid', 'paid']);
});

test('a return without confirmation waits, across a restart, until the server has asked', async ({
  page,
  server,
}) => {
  server.bank.handOff = 'html';
  await button(page, 'Pay').click();
  const bank = await windowOpenedBy(button(page, 'Pay ₺500,00'));
  await bank.getByRole('combobox').selectOption('lose');
  await Promise.all([bank.waitForEvent('close'), button(bank, 'Approve').click()]);
  await expect(page.getByRole('heading', { name: 'Awaiting confirmation' })).toBeVisible();

  await page.goto('/pay');
  await button(page, 'Pay ₺500,00').click();
  await expect(shown(page, 'Pay again?')).toBeVisible();
  await confirmWith(page, 'Cancel');
  await button(page, 'Back').click();
  await tab(page, 'Payments').click();
  await button(page, /^Awaiting confirmation/).click();

  await server.sweep();
  await expect(shown(page, 'Success')).toBeVisible();
});

test('the bank’s questions are asked first, and a blocked window gives way to this tab', async ({
  page,
  server,
}) => {
  server.bank.payerFields = ['email', 'nationalId'];
  await page.addInitScript(() => {
    const open = window.open;
    window.open = (url, name) => (name === '_self' ? open(url, name) : null);
  });
  await page.goto('/pay');
  await button(page, 'Pay ₺500,00').click();
  await field(page, 'National ID number').fill('123');
  await confirmWith(page, 'Pay ₺500,00');
  await expect(shown(page, 'Enter the 11 digits of the national ID number.')).toBeVisible();

  await field(page, 'National ID number').fill('11111111110');
  await confirmWith(page, 'Pay ₺500,00');
  await button(page, 'Approve').click();

  await expect(shown(page, 'Success')).toBeVisible();
});
