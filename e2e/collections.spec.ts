import type { Page } from '@playwright/test';
import type { School } from '../server/test/support/school';
import { button, choose, confirmWith, expect, field, shown, test } from './support/test';

const card = (page: Page, name: string) => page.getByRole('group', { name });
const chip = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const sheet = (page: Page) => page.getByRole('dialog');

const collect = (page: Page, name: string) =>
  card(page, name).getByRole('button', { name: 'Collect', exact: true }).click();

const addCharge = ({ owner }: School, studentId: string, charge = {}) =>
  owner.call('createCharge', {
    studentId,
    description: 'Nota kitabı',
    amountKurus: 50_000,
    dueDate: '2027-01-15',
    ...charge,
  });

/** Lessons of 50 minutes at ₺850 an hour, which cost ₺708,33 each. */
async function attendHourlyLessons(school: School, studentId: string, starts: string[]) {
  const { owner, branchId } = school;
  const teacherId = (await school.addTeacher()).id;
  await owner.call('createPlan', {
    studentId,
    type: 'hourly',
    amountKurus: 85_000,
    firstDue: '2027-01-01',
  });
  for (const start of starts) {
    const { lessons } = await owner.call('createLessons', {
      branchId,
      teacherId,
      studentId,
      start,
      durationMin: 50,
    });
    for (const { id } of lessons)
      await owner.call('markAttendance', { id, marks: [{ studentId, mark: 'present' }] });
  }
}

test('acceptance 7: a pending ₺500 charge is collected in cash, reads Paid and leaves the unpaid list', async ({
  page,
  school,
  open,
}) => {
  await addCharge(school, (await school.addStudent('Çağrı Öztürk')).id);
  await open(school.owner, '/collections');
  await expect(card(page, 'Çağrı Öztürk')).toContainText('Pending');

  await collect(page, 'Çağrı Öztürk');
  await confirmWith(page, 'Collect ₺500,00');

  await expect(shown(page, 'Nothing is waiting to be collected')).toBeVisible();
  await expect(shown(page, '100%')).toBeVisible();
  await chip(page, 'Paid').click();
  await expect(card(page, 'Çağrı Öztürk')).toContainText('Paid');
  expect((await school.owner.call('listPayments', {})).items).toMatchObject([
    { amountKurus: 50_000, method: 'cash' },
  ]);
});

test('a partial payment leaves the rest, and more than is owed is refused beside the amount', async ({
  page,
  school,
  open,
}) => {
  const student = await school.addStudent('İpek Işık');
  const charge = await addCharge(school, student.id, {
    amountKurus: 300_000,
    dueDate: '2027-01-01',
  });
  await addCharge(school, (await school.addStudent('Nil Güneş')).id);
  await open(school.owner, '/collections');
  await field(page, 'Search by student').pressSequentially('isik');
  await expect(card(page, 'Nil Güneş')).toBeHidden();
  await expect(card(page, 'İpek Işık')).toContainText('3 days late');

  await collect(page, 'İpek Işık');
  await field(page, 'Amount').fill('1,500');
  await confirmWith(page, 'Collect');
  await expect(sheet(page).getByRole('alert')).toContainText('could mark thousands or kuruş');
  await field(page, 'Amount').fill('3.000,01');
  await confirmWith(page, 'Collect');
  await expect(sheet(page).getByRole('alert')).toContainText('What is left: ₺3.000,00');
  await expect(field(page, 'Amount')).toHaveAttribute('aria-invalid', 'true');

  await field(page, 'Amount').fill('1.200,5 TL');
  await expect(shown(page, '₺1.799,50 will still be owed.')).toBeVisible();
  await choose(page, 'Payment method', 'Transfer');
  await confirmWith(page, 'Collect ₺1.200,50');
  await expect(card(page, 'İpek Işık')).toContainText('₺1.200,50 paid');

  await test.step('another desk is quicker', async () => {
    await collect(page, 'İpek Işık');
    await expect(sheet(page).getByRole('combobox')).toContainText('Transfer');
    await school.owner.call('createPayment', {
      chargeIds: [charge.id],
      amountKurus: 100_000,
      method: 'cash',
    });
    await confirmWith(page, 'Collect ₺1.799,50');
    await confirmWith(page, 'Enter what is left: ₺799,50');
    await confirmWith(page, 'Collect ₺799,50');
    await expect(shown(page, 'No charge here matches this search')).toBeVisible();
  });

  await button(page, 'Clear the search').click();
  await button(page, 'Day’s payments').click();
  await expect(shown(page, '₺3.000,00')).toBeVisible();
  await expect(shown(page, '₺2.000,00')).toBeVisible();
});

test('a one-off charge shows on its day in the receivables calendar, and is collected with another', async ({
  page,
  school,
  open,
}) => {
  await addCharge(school, (await school.addStudent('İpek Işık')).id);
  await open(school.owner, '/collections');
  await button(page, 'Add a charge').click();
  await choose(page, 'Student', 'İpek Işık');
  await field(page, 'What it is for').fill('Sınav ücreti');
  await field(page, 'Amount').fill('1.250');
  await field(page, 'Due date').fill('2027-02-10');
  await confirmWith(page, 'Add the charge');

  await button(page, 'Receivables').click();
  await chip(page, 'Months ahead').click();
  await button(page, /February 2027.*₺1\.250,00/).click();
  await chip(page, /10 February · Pending · ₺1\.250,00/).click();
  await collect(page, 'Sınav ücreti');
  await button(page, /1 more unpaid charge/).click();
  await page.getByRole('checkbox', { name: 'Nota kitabı' }).click();
  await confirmWith(page, 'Collect ₺1.750,00');

  await expect(chip(page, /10 February · Paid/)).toBeVisible();
  expect((await school.owner.call('listPayments', {})).items).toMatchObject([
    { amountKurus: 175_000 },
  ]);
});

test('a mark corrected after payment becomes credit, which is paid back in part and then used', async ({
  page,
  school,
  open,
}) => {
  const studentId = (await school.addStudent('İpek Işık')).id;
  await attendHourlyLessons(school, studentId, ['2027-01-02T10:00', '2027-01-03T10:00']);
  await addCharge(school, studentId);
  await open(school.owner, '/collections');

  await collect(page, '2 lessons in January');
  await confirmWith(page, 'Collect ₺1.416,66');

  await chip(page, 'Paid').click();
  await button(page, /2 lessons in January/).click();
  await button(page, /Lesson on 3 Jan/).click();
  await button(page, 'Open lesson').click();
  await chip(page, 'Excused').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'Void')).toBeVisible();
  await button(page, /Payment became credit.*₺708,33/).click();
  await button(page, /Credit.*₺708,33/).click();

  await button(page, 'Pay back').click();
  await field(page, 'Amount').fill('208,33');
  await confirmWith(page, 'Record the pay-back');
  await button(page, 'Use credit').click();
  await confirmWith(page, 'Use ₺500,00');
  await expect(shown(page, 'No student has credit')).toBeVisible();
  expect(await school.owner.call('getBalance', { studentId })).toMatchObject({
    unpaidKurus: 0,
    creditKurus: 0,
  });

  await chip(page, 'Pay-backs').click();
  await button(page, 'Undo').click();
  await confirmWith(page, 'Undo the pay-back');
  await expect(shown(page, 'Undone')).toBeVisible();
  await chip(page, 'Held').click();
  await expect(card(page, 'İpek Işık')).toContainText('₺208,33');
});

test('a reversed payment is owed again, and the parent sees that without the reason', async ({
  page,
  school,
  open,
}) => {
  const student = await school.addStudent('İpek Işık');
  const parent = await school.join('parent', {
    personId: (await school.addParent([student.id])).id,
  });
  const charge = await addCharge(school, student.id);
  await school.owner.call('createPayment', {
    chargeIds: [charge.id],
    amountKurus: 50_000,
    method: 'cash',
  });

  await open(school.owner, '/collections/day');
  await button(page, /İpek Işık.*Cash/).click();
  await button(page, 'Reverse').click();
  await confirmWith(page, 'Reverse the payment');
  await expect(sheet(page).getByRole('alert')).toHaveText('This field is required.');
  await confirmWith(page, 'Wrong student');
  await confirmWith(page, 'Reverse the payment');
  await expect(shown(page, 'Reversed')).toBeVisible();
  await button(page, /Nota kitabı/).click();
  await expect(shown(page, 'Pending')).toBeVisible();
  await expect(button(page, /Payment reversed.*Selin Aydın.*Wrong student/)).toBeVisible();

  await open(parent, '/payments', 'tr');
  await expect(button(page, 'Kartla öde')).toBeVisible();
  await button(page, /Nota kitabı.*son ödeme 15 Oca/).click();
  await expect(button(page, /Ödeme geri alındı/)).not.toContainText('Wrong student');

  await open(school.owner, `/charges/${charge.id}`);
  await button(page, 'Void').click();
  await field(page, 'Reason').fill('Kitap iade edildi');
  await confirmWith(page, 'Void the charge');
  await expect(shown(page, 'Voided')).toBeVisible();
  await expect(button(page, 'Collect')).toBeHidden();
});
