import type { Page } from '@playwright/test';
import { asFile, consentingStudent, pdfOf, PNG, TEN_MB } from '../server/test/documents/files';
import { button, confirmWith, expect, field, shown, tab, test } from './support/test';

async function pick(
  page: Page,
  source: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles(file);
}

async function uploadAs(page: Page, kind: string) {
  await page.getByRole('radio', { name: kind, exact: true }).click();
  await confirmWith(page, 'Upload');
}

const pdf = (name: string, buffer: Buffer) => ({ name, mimeType: 'application/pdf', buffer });

/** The hardest photo to compress: a square of pure noise. */
async function noisyPhoto(page: Page) {
  const address = await page.evaluate(() => {
    const image = new ImageData(2400, 2400);
    for (let at = 0; at < image.data.length; at++)
      image.data[at] = at % 4 === 3 ? 255 : Math.random() * 256;
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 2400 });
    canvas.getContext('2d')?.putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 1);
  });
  return Buffer.from(address.slice(address.indexOf(',')), 'base64');
}

test('consent is recorded, and a file with a Turkish name is uploaded, viewed and deleted', async ({
  page,
  school,
  open,
}) => {
  const name = 'Öğrenci sözleşmesi – ışık.pdf';
  const content = pdfOf('madde');
  const student = await school.addStudent();
  await school.addParent([student.id]);
  await open(school.owner, `/students/${student.id}/documents`);

  await button(page, 'Go to Consent').click();
  await button(page, 'Record consent').click();
  await confirmWith(page, 'Aylin Işık');
  await field(page, 'Consent date').fill('2026-09-01');
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByRole('checkbox').click();
  await confirmWith(page, 'Save');
  await expect(shown(page, '1 September 2026')).toBeVisible();
  await expect(shown(page, 'Selin Aydın')).toBeVisible();

  await tab(page, 'Documents').click();
  await pick(page, 'Choose a file', pdf('sayfa.pdf', Buffer.from('<html></html>')));
  await uploadAs(page, 'Other');
  await expect(shown(page, 'This file is not a PDF, JPG or PNG.')).toBeVisible();
  await confirmWith(page, 'Close');
  await button(page, 'Discard').click();

  await pick(page, 'Choose a file', pdf(name, content));
  await uploadAs(page, 'Contract');
  await button(page, new RegExp(name)).click();
  const address = String(await page.getByTitle(name).getAttribute('src'));
  expect(await page.evaluate(async (blob) => (await fetch(blob)).text(), address)).toBe(
    content.toString(),
  );
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('sözleşmesi');

  await button(page, 'Delete the document').click();
  await confirmWith(page, 'Delete');
  await expect(shown(page, 'No documents yet')).toBeVisible();
  await button(page, /Access log/).click();
  await expect(shown(page, /^(Deleted|Opened|Uploaded|Recorded)$/)).toHaveText([
    'Deleted',
    'Opened',
    'Uploaded',
    'Recorded',
  ]);
});

test('a photographed health report is shrunk, opens with a fresh code, and goes with the consent', async ({
  page,
  server,
  school,
  open,
}) => {
  const { id } = await consentingStudent(school);
  await school.owner.call('uploadDocument', { id, kind: 'id' }, asFile(PNG, 'kimlik.png'));
  await open(school.owner, `/students/${id}/documents`);

  const buffer = await noisyPhoto(page);
  expect(buffer.length).toBeGreaterThan(TEN_MB);
  await pick(page, 'Take a photo', { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer });
  await uploadAs(page, 'Health report');

  await button(page, /Health report/).click();
  await button(page, 'Send a code').click();
  await expect(field(page, 'One-time code')).toBeVisible();
  const { user } = await school.owner.call('getAccount', {});
  await field(page, 'One-time code').fill(server.outbox.latestCode(user.identifier));
  await button(page, 'Open the document').click();
  await expect(page.getByAltText('Health report')).toHaveJSProperty('naturalWidth', 2400);

  await button(page, 'Back').click();
  await tab(page, 'Consent').click();
  await button(page, 'Withdraw consent').click();
  await expect(page.getByRole('dialog')).toContainText('2 documents will be erased for good');
  await confirmWith(page, 'Withdraw and erase');
  await expect(shown(page, 'No consent is on record')).toBeVisible();
  expect((await school.owner.call('listDocuments', { id })).items).toEqual([]);
});
