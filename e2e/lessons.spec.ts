import type { Page } from '@playwright/test';
import { createTimetable } from '../server/test/lessons/timetable';
import { button, confirmWith, cutOffServer, expect, field, shown, test } from './support/test';

const markOf = (page: Page, student: string, name: string) =>
  page.getByRole('radiogroup', { name: student }).getByRole('radio', { name });

test('acceptance 3: cancelling a lesson with a reason puts one open item in the pool', async ({
  page,
  server,
  open,
}) => {
  const school = await createTimetable(server);
  await school.book({ start: '2027-01-04T15:00' });
  await open(school.owner);

  await button(page, /15:00.*İpek Işık/).click();
  await button(page, 'Cancel lesson').click();
  await confirmWith(page, 'Cancel lesson');
  await expect(shown(page, 'This field is required.')).toBeVisible();
  await field(page, 'Reason').fill('Piano is being tuned');
  await confirmWith(page, 'Cancel lesson');
  await expect(shown(page, 'This lesson was cancelled')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /Make-up pool/).click();
  await expect(page.getByRole('radio', { name: 'Open 1' })).toBeChecked();
  await expect(page.getByRole('group', { name: 'İpek Işık' })).toContainText(
    'Piano is being tuned',
  );
  expect(await school.items()).toMatchObject([{ studentId: school.ipek.id, status: 'open' }]);
});

test('a teacher marks three lessons offline across a reload, and sees the one refusal', async ({
  page,
  server,
  open,
}) => {
  const school = await createTimetable(server);
  const lessons = [];
  for (const [index, student] of [school.ipek, school.ada, school.bora].entries()) {
    lessons.push(await school.book({ studentId: student.id, start: `2027-01-04T1${index}:00` }));
  }
  server.clock.set('2027-01-04T14:00:00+03:00');
  await open(await school.join('teacher', { personId: school.deniz.id }));
  await expect(button(page, /12:00.*Bora Tan/).first()).toBeVisible();

  const reconnect = await cutOffServer(page);
  for (const { title } of lessons) {
    await button(page, new RegExp(`:00.*${title}`))
      .first()
      .click();
    await markOf(page, title, 'Present').click();
    await expect(markOf(page, title, 'Present')).toBeChecked();
    await button(page, 'Back').click();
  }
  await school.cancel(lessons[1]!);
  await page.reload();
  await expect(shown(page, '3 marks are waiting to be sent')).toBeVisible();

  await reconnect();
  await button(page, /1 mark was not saved/).click();
  await expect(page.getByRole('dialog')).toContainText(/Ada Yılmaz.*This lesson was cancelled/);
  await confirmWith(page, 'Got it');
  await expect(shown(page, /waiting to be sent|not saved/)).toHaveCount(0);
  const stored = await school.calendar({ from: '2027-01-04', to: '2027-01-04' });
  expect(stored.map(({ status }) => status)).toEqual(['done', 'cancelled', 'done']);
});

test('staff take back a granted make-up, a mark, a cancellation and a series', async ({
  page,
  server,
  open,
}) => {
  const school = await createTimetable(server);
  const [, lesson] = await school.bookSeries();
  await open(school.owner, `/lessons/${lesson.id}`);

  await markOf(page, 'İpek Işık', 'Excused').click();
  await confirmWith(page, 'Mark anyway');
  await button(page, 'Grant a make-up').click();
  await confirmWith(page, 'School exam');
  await confirmWith(page, 'Add to the pool');
  await expect(shown(page, 'Not scheduled yet')).toBeVisible();
  await markOf(page, 'İpek Işık', 'Excused').click();
  await confirmWith(page, 'Change the mark');
  await expect(shown(page, 'Not scheduled yet')).toBeHidden();

  await button(page, 'Cancel lesson').click();
  await confirmWith(page, 'Bad weather');
  await confirmWith(page, 'Cancel lesson');
  await button(page, 'Undo cancellation').click();
  await expect(shown(page, 'Scheduled')).toBeVisible();

  await button(page, /Remove lesson/).click();
  await page.getByRole('radio', { name: 'This and following' }).click();
  await confirmWith(page, 'Remove 3 lessons');
  await expect(shown(page, '3 lessons removed')).toBeVisible();
  expect(await school.calendar()).toHaveLength(1);
  expect(await school.items()).toEqual([]);
});
