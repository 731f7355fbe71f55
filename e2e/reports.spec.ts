import { readFile } from 'node:fs/promises';
import { withTwoBranches } from '../server/test/reports/twoBranches';
import { button, choose, expect, shown, test } from './support/test';

test('the report follows its branch and period, and is exported as it is shown', async ({
  page,
  school,
  open,
}) => {
  const { owner, ipek, bora, book, mark, charge, collect } = await withTwoBranches(school);
  await collect([await charge(ipek, 125_050, '2026-12-15')], 100_000);
  await charge(ipek, 5_000, '2024-06-01', 'Eski borç');
  await charge(bora, 40_000, '2027-01-15');
  await mark(await book('2027-01-02T10:00'), 'present');
  await mark(await book('2027-01-03T10:00'), 'absent');

  async function downloadWith(label: string) {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, label).click(),
    ]);
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  await open(owner, '/more');
  await shown(page, 'Reports').click();
  await expect(shown(page, '₺1.650,50')).toBeVisible();
  await expect(shown(page, '50%')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Deniz Aksoy · 2 lessons' })).toBeVisible();
  await button(page, 'January 2027: collected ₺1.000,00, due ₺400,00').click();
  await expect(shown(page, '₺400,00')).toBeVisible();

  await choose(page, 'Branch', 'Kadıköy');
  await expect(shown(page, '₺1.250,50')).toBeVisible();
  expect(await downloadWith('Export CSV')).toEqual({
    name: 'kursiva-report-2026-08_2027-01.csv',
    text: expect.stringMatching(
      /^\ufeffInstitution;.*Branch;Kadıköy\r\n.*Total;1250,50;1000,00\r\n/s,
    ),
  });
  expect((await downloadWith('Export payments')).text).toContain('İpek Işık;Kadıköy;Payment;Cash');
  expect((await downloadWith('Export charges')).text).not.toMatch(/Eski borç|Bora/);
  await page.getByRole('switch', { name: 'Whole history' }).click();
  expect((await downloadWith('Export charges')).text).toContain('Eski borç');

  await button(page, 'Period: Last 6 months').click();
  await choose(page, 'Start year', '2024');
  await choose(page, 'Start month', 'January');
  await expect(shown(page, 'A report covers at most 36 months.')).toBeVisible();
  await expect(button(page, 'Show report')).toBeDisabled();
  await choose(page, 'Start month', 'February');
  await button(page, 'Show report').click();
  await expect(page.getByRole('img', { name: /: collected/ })).toHaveCount(36);
  await button(page, 'Figures by month').click();
  await expect(page.getByRole('row', { name: 'June 2024' }).getByRole('cell')).toHaveText([
    '₺50,00',
    '₺0,00',
  ]);
});
