import { createFamily } from '../server/test/messages/family';
import { button, expect, field, shown, tab, test } from './support/test';

test('acceptance 6: an overdue charge gets one SMS reminder in 24 hours', async ({
  page,
  server,
  open,
}) => {
  const { owner, charge, addStudent, texts, log } = await createFamily(server);
  await charge('2027-01-03');
  await open(owner);
  await tab(page, 'Collections').click();
  await expect(page.getByRole('button', { name: /İpek Işık.*Overdue/ })).toBeVisible();

  await button(page, 'SMS reminder').click();

  await expect(button(page, /^Sent 09:\d\d$/)).toBeDisabled();
  await server.sweep();
  expect(texts()).toEqual([expect.stringContaining('500,00 TL')]);
  expect(await log()).toMatchObject([{ kind: 'overdue', status: 'sent' }]);

  await charge('2027-01-03', 10_000, (await addStudent('Ada Yılmaz')).id);
  await page.reload();
  await expect(button(page, /^Sent 09:\d\d$/)).toBeDisabled();
  await expect(button(page, 'SMS reminder')).toBeDisabled();
  await expect(shown(page, 'No parent has a phone number.')).toBeVisible();
});

test('the owner retimes a reminder, and finds its failure in the SMS log', async ({
  page,
  server,
  open,
}) => {
  const { owner, charge, lesson } = await createFamily(server);
  await charge('2027-01-09');
  await lesson('2027-01-04T17:00');
  await open(owner, '/settings/reminders');
  await expect(shown(page, /ders hatırlatması: 5 Ocak Salı 17:00/)).toBeVisible();

  await page.getByRole('switch', { name: 'Lesson reminders' }).click();
  await field(page, 'Days before the due date').fill('5');
  await button(page, 'Save').click();
  await expect(shown(page, /Son ödeme tarihi: 9 Ocak 2027/)).toBeVisible();

  server.outbox.smsOutcome = 'rejected';
  await server.sweep();
  await button(page, /SMS log/).click();
  await page.getByRole('radio', { name: 'Failed' }).click();
  await expect(shown(page, /İpek Işık için 500,00 TL/)).toBeVisible();
  await expect(shown(page, /Next try: Today 09:3\d/)).toHaveCount(1);
});

test('the desk is told when a reminder fails, and can send it again', async ({
  page,
  server,
  open,
}) => {
  const { owner, charge } = await createFamily(server);
  await charge('2027-01-03');
  await open(owner, '/collections');
  server.outbox.smsOutcome = 'rejected';

  await Promise.all([
    page.waitForResponse(/charges\/.*\/sms$/),
    button(page, 'SMS reminder').click(),
  ]);
  await server.sweep();

  await expect(shown(page, 'The reminder could not be sent. See the SMS log.')).toBeVisible();
  await expect(button(page, 'SMS reminder')).toBeEnabled();
});

test('a parent opens a cancelled lesson from the bell', async ({ page, server, open }) => {
  const { owner, charge, lesson, signInParent } = await createFamily(server);
  const parent = await signInParent();
  await charge('2027-01-07');
  await owner.call('cancelLesson', { id: (await lesson('2027-01-08T17:00')).id, reason: 'Kar' });
  await server.sweep();
  await open(parent);

  await button(page, 'Notifications (2)').click();
  await button(page, /^Lesson cancelled, İpek Işık/).click();
  await expect(page).toHaveURL(/\/lessons\/[\w-]{36}$/);
  await button(page, 'Back').click();
  await expect(shown(page, '1 unread')).toBeVisible();
  await button(page, 'Mark all as read').click();
  await expect(shown(page, 'You are up to date')).toBeVisible();
});
