import type { Page } from '@playwright/test';
import { createTimetable } from '../server/test/planning/timetable';
import { button, choose, confirmWith, expect, field, shown, test } from './support/test';

async function chooseForLesson(page: Page, title: string, option: string) {
  await page.getByRole('group', { name: title }).getByRole('combobox').click();
  await page.getByRole('radio', { name: option }).click();
}

test('acceptance 8: a fifth member of a group of four is refused with a capacity message', async ({
  page,
  server,
  open,
}) => {
  const { owner, addGroup, addStudent, ipek, bora, nil } = await createTimetable(server);
  const { id } = await addGroup([ipek, bora, nil, await addStudent('Kerem Uçar')], { capacity: 4 });
  await addStudent('Ada Yılmaz');
  await open(owner, '/groups');

  await button(page, /Gitar A/).click();
  await button(page, 'Add a member').click();
  await button(page, 'Add Ada Yılmaz').click();

  await expect(page.getByRole('alert')).toContainText('This group is full: its capacity is 4.');
  expect((await owner.call('getGroup', { id })).memberIds).toHaveLength(4);

  await button(page, 'Raise the capacity').click();
  await field(page, 'Capacity').fill('3');
  await button(page, 'Save').click();
  await expect(shown(page, /has 4 members, so its capacity cannot be lower/)).toBeVisible();
  await field(page, 'Capacity').fill('5');
  await button(page, 'Save').click();
  await expect(shown(page, '1 seat free')).toBeVisible();
});

test('a group is made, scheduled, joined, priced, left and removed', async ({
  page,
  server,
  open,
}) => {
  const { owner, book, lessons } = await createTimetable(server);
  await book('2027-01-12T17:30');
  await open(owner, '/groups');

  await button(page, 'Add a group').click();
  await field(page, 'Group name').fill('Koro');
  await choose(page, 'Teacher', 'Mert Kaya');
  await button(page, 'Create group').click();
  await button(page, 'Plan lessons').click();
  await field(page, 'Start').fill('2027-01-05T17:00');
  await field(page, 'Weekly until').fill('2027-01-19');
  await button(page, 'Save 3 lessons').click();
  await expect(shown(page, 'Every Tuesday')).toBeVisible();

  await button(page, 'Add a member').click();
  await button(page, 'Add İpek Işık').click();
  await expect(shown(page, 'İpek Işık has a lesson: Deniz Aksoy')).toBeVisible();
  await button(page, 'Add Bora Tan').click();
  await field(page, 'Monthly fee').fill('2.000');
  await button(page, 'Save plan').click();
  await expect(shown(page, '₺2.000,00 a month')).toBeVisible();

  await button(page, 'Edit group').click();
  await choose(page, 'Teacher', 'Deniz Aksoy');
  await button(page, 'Save').click();
  await expect(shown(page, 'Deniz Aksoy is teaching: İpek Işık')).toBeVisible();
  await page.getByRole('switch', { name: 'Hand over the future lessons too' }).click();
  await button(page, 'Save').click();

  await button(page, 'Remove Bora Tan from the group').click();
  await confirmWith(page, 'Remove from group');
  await expect(shown(page, 'No members yet')).toBeVisible();
  await button(page, 'Remove group').click();
  await confirmWith(page, 'Remove group');
  await expect(shown(page, 'Add your first group')).toBeVisible();
  expect(await lessons()).toHaveLength(1);
});

test('a sick day sends one lesson to a free colleague and the other into the pool', async ({
  page,
  server,
  open,
}) => {
  const { book, join, lessons, openItems, deniz, mert, bora, nil } = await createTimetable(server);
  await book('2027-01-04T14:00');
  await book('2027-01-04T16:00', { studentId: bora.id });
  await book('2027-01-04T16:30', { studentId: nil.id, teacherId: mert.id });
  await open(await join('manager'), `/teachers/${deniz.id}`);

  await button(page, /Teacher away/).click();
  await field(page, 'Reason').fill('Flu');
  await choose(page, 'For all 2 lessons', 'Mert Kaya');
  await expect(page.getByRole('group', { name: 'Bora Tan' })).toContainText('No colleague is free');
  await expect(shown(page, 'To colleagues: 1 · To the pool: 1')).toBeVisible();

  await book('2027-01-04T19:00', { studentId: nil.id });
  await button(page, 'Confirm absence').click();
  await expect(page.getByRole('alert')).toContainText('nothing was saved');
  await chooseForLesson(page, 'Nil Güneş', 'No change');
  await button(page, 'Confirm absence').click();

  await expect(shown(page, 'Absence saved')).toBeVisible();
  expect((await lessons()).map(({ teacherName, status }) => `${teacherName} ${status}`)).toEqual([
    'Mert Kaya scheduled',
    'Deniz Aksoy cancelled',
    'Mert Kaya scheduled',
    'Deniz Aksoy scheduled',
  ]);
  expect(await openItems()).toMatchObject([{ studentName: 'Bora Tan', reason: 'Flu' }]);
});

test('a leaving teacher’s year is handed over in two choices, and they are deactivated', async ({
  page,
  server,
  open,
}) => {
  const { owner, addGroup, book, deniz, mert, bora, nil } = await createTimetable(server);
  const { id: groupId } = await addGroup([bora]);
  await book('2027-01-05T14:00', { repeatUntil: '2027-12-31' });
  await book('2027-01-06T14:00', { groupId, repeatUntil: '2027-12-31' });
  await book('2027-06-01T14:00', { studentId: nil.id, teacherId: mert.id });
  await open(owner, `/teachers/${deniz.id}`);

  await button(page, /Hand over/).click();
  await choose(page, 'For all 104 lessons', 'Mert Kaya');
  await expect(button(page, 'Hand over')).toBeDisabled();
  await choose(page, 'For the remaining lesson', 'Make-up pool');
  await button(page, 'Hand over').click();
  await confirmWith(page, 'Deactivate');

  await expect(shown(page, 'Teacher deactivated')).toBeVisible();
  expect(await owner.call('getGroup', { id: groupId })).toMatchObject({
    teacherId: mert.id,
    schedule: [{ lessons: 52, teacherName: 'Mert Kaya' }],
  });
});

test('a holiday is corrected, accepted with its lessons cancelled, and taken back', async ({
  page,
  server,
  open,
}) => {
  const { owner, book, openItems } = await createTimetable(server);
  await book('2027-03-12T17:00');
  await book('2027-04-23T17:00');
  await open(owner, '/closed-days');

  await button(page, /Turkey’s public holidays/).click();
  await expect(button(page, 'Close and cancel 1 lesson')).toBeEnabled();
  await button(page, 'Change the dates of Ramazan Bayramı').click();
  await field(page, 'First day').fill('2027-03-09');
  await confirmWith(page, 'Done');
  await expect(button(page, 'Close and cancel 2 lessons')).toBeEnabled();
  await page.getByRole('checkbox', { name: 'Children’s Day' }).click();
  await button(page, 'Close and cancel 1 lesson').click();

  await expect(shown(page, '1 is not closed yet')).toBeVisible();
  expect(await openItems()).toMatchObject([{ reason: 'Ramazan Bayramı' }]);

  await shown(page, '9 – 12 March 2027, first day from 13:00').click();
  await expect(page.getByRole('switch', { name: 'Bring back 1 lesson' })).toBeChecked();
  await confirmWith(page, 'Open these days again');
  await expect(shown(page, '2 are not closed yet')).toBeVisible();
  expect(await openItems()).toEqual([]);

  await button(page, 'Close days').click();
  await field(page, 'First day').fill('2027-04-23');
  await button(page, 'Close and cancel 1 lesson').click();
  await expect(shown(page, 'This field is required.')).toBeVisible();
  await field(page, 'Name').fill('Spring concert');
  await field(page, 'First day closes at').fill('16:00');
  await button(page, 'Close and cancel 1 lesson').click();
  await expect(shown(page, 'Friday, 23 April 2027, from 16:00')).toBeVisible();
  expect(await openItems()).toMatchObject([{ reason: 'Spring concert' }]);
});
