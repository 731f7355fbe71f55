import type { Locator, Page } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { button, expect, heading, shown, tab, test } from './support/test';

const MAX_TAB_PRESSES = 40;

/** Presses Tab until `target` has the focus. */
async function tabTo(page: Page, target: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

async function openCollectSheet(page: Page) {
  await button(page, 'Collect').press('Enter');
  const sheet = page.getByRole('dialog', { name: 'İpek Işık' });
  await expect(sheet).toBeVisible();
  return sheet;
}

test.use({ viewport: { width: 1280, height: 800 } });

test.beforeEach(async ({ page, school, open }) => {
  const student = await school.addStudent('İpek Işık');
  await school.owner.call('createCharge', {
    studentId: student.id,
    description: 'Piano method',
    amountKurus: 45_000,
    dueDate: '2027-01-04',
  });
  await open(school.owner, '/collections');
  await expect(shown(page, 'İpek Işık')).toBeVisible();
});

test('Tab follows the menu from the top, with a visible focus ring', async ({ page }) => {
  for (const name of ['Dashboard', 'Calendar', 'Students']) {
    await page.keyboard.press('Tab');
    await expect(tab(page, name)).toBeFocused();
    await expect(tab(page, name)).toHaveCSS('outline-style', 'auto');
  }
});

test('a charge is collected with Tab, Enter and Space alone', async ({ page, school }) => {
  await tabTo(page, button(page, 'Collect'));
  await page.keyboard.press('Enter');
  await tabTo(page, page.getByRole('combobox', { name: 'Method' }));
  await page.keyboard.press('Space');
  await tabTo(page, page.getByRole('radio', { name: 'Transfer' }));
  await page.keyboard.press('Space');
  await tabTo(page, button(page, 'Collect ₺450,00'));
  await page.keyboard.press('Enter');

  await expect(page.getByRole('dialog')).toBeHidden();
  const { items } = await school.owner.call('listPayments', {});
  expect(items).toMatchObject([{ method: 'transfer', amountKurus: 45_000 }]);
});

test('Escape closes a select, then its sheet, and the focus returns to each opener', async ({
  page,
}) => {
  const sheet = await openCollectSheet(page);
  const select = page.getByRole('combobox', { name: 'Method' });
  await select.press('Enter');
  await expect(page.getByRole('radio', { name: 'Cash' })).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(select).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(button(page, 'Collect')).toBeFocused();
});

test('a searchable select takes typing at once, and returns the focus after a choice', async ({
  page,
}) => {
  await page.goto('/lessons/edit');
  const select = page.getByRole('combobox', { name: 'Student' });
  await select.press('Enter');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('ipek');

  await tabTo(page, page.getByRole('radio', { name: 'İpek Işık' }));
  await page.keyboard.press('Enter');
  await expect(select).toContainText('İpek Işık');
  await expect(select).toBeFocused();
});

test('Escape dismisses a confirmation without confirming it', async ({ page }) => {
  await page.goto('/account');
  await button(page, 'Sign out').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Sign out')).toBeFocused();
});

test("the browser's back button closes an open sheet with its screen", async ({ page }) => {
  await shown(page, 'İpek Işık').click();
  await expect(heading(page, 'Piano method')).toBeVisible();
  const sheet = await openCollectSheet(page);

  await page.goBack();
  await expect(sheet).toBeHidden();
  await expect(heading(page, 'Collections')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Piano method')).toBeVisible();
});

test('axe finds no serious violation in a list or a sheet', async ({ page }) => {
  expect(await findAxeViolations(page)).toEqual([]);
  await openCollectSheet(page);
  expect(await findAxeViolations(page)).toEqual([]);
});
