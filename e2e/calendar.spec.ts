import { button, choose, confirmWith, expect, field, shown, test } from './support/test';

const booking =
  (school, teacher, student) =>
  (start, more = {}) =>
    school.owner.call('createLessons', {
      branchId: school.branchId,
      teacherId: teacher.id,
      studentId: student.id,
      start,
      durationMin: 60,
      ...more,
    });

async function startsOf(school, student) {
  const { items } = await school.owner.call('listLessons', {
    from: '2027-01-04',
    to: '2027-02-14',
    studentId: student.id,
  });
  return items.map(({ start }) => start.slice(5, 16));
}

const radio = (page, name) => page.getByRole('radio', { name });

test('acceptance 2: a teacher’s clash is listed and blocks saving', async ({
  page,
  school,
  open,
}) => {
  const teacher = await school.addTeacher('Deniz Aksoy');
  const ela = await school.addStudent('Ela Demir');
  const bookIpek = booking(school, teacher, await school.addStudent('İpek Işık'));
  await bookIpek('2027-01-04T10:00');

  await open(school.owner, '/calendar');
  await button(page, 'Plan a lesson: Deniz Aksoy, 11:00').click();
  await choose(page, 'Student', 'Ela Demir');
  await expect(shown(page, 'No clashes')).toBeVisible();

  await field(page, 'Start').fill('2027-01-04T10:30');
  await expect(shown(page, 'Mon 4 Jan · 10:00 – 11:00')).toBeVisible();
  await expect(shown(page, 'Deniz Aksoy is teaching: İpek Işık')).toBeVisible();
  await expect(button(page, 'Save lesson')).toBeDisabled();

  await test.step('a slot that is taken after the check is refused on saving', async () => {
    await field(page, 'Start').fill('2027-01-04T12:00');
    await expect(shown(page, 'No clashes')).toBeVisible();
    await bookIpek('2027-01-04T12:30');
    await button(page, 'Save lesson').click();
    await expect(shown(page, 'Mon 4 Jan · 12:30 – 13:30')).toBeVisible();
    await expect(button(page, 'Save lesson')).toBeDisabled();
  });
  expect(await startsOf(school, ela)).toEqual([]);
});

test('a series skips closed and clashing dates, or takes a time that is free every week', async ({
  page,
  school,
  open,
}) => {
  const teacher = await school.addTeacher('Deniz Aksoy');
  const ela = await school.addStudent('Ela Demir');
  const bora = await school.addStudent('Bora Tan');
  await booking(school, teacher, await school.addStudent('İpek Işık'))('2027-01-11T10:30');
  await school.owner.call('createClosedDays', {
    days: [{ name: 'Yarıyıl tatili', firstDay: '2027-01-18', lastDay: '2027-01-24' }],
  });
  const planFourWeeks = async (name, slot) => {
    await button(page, `Plan a lesson: Deniz Aksoy, ${slot}`).click();
    await choose(page, 'Student', name);
    await radio(page, '4 weeks').click();
  };

  await open(school.owner, '/calendar');
  await planFourWeeks('Ela Demir', '10:00');
  await expect(shown(page, '1 of 3 lessons clashes')).toBeVisible();
  await expect(shown(page, '18 Jan · Yarıyıl tatili')).toBeVisible();
  await button(page, 'Skip this date').click();
  await button(page, 'Save 2 lessons').click();
  await expect(button(page, /^Ela Demir, Monday 10:00 – 11:00/)).toBeVisible();
  expect(await startsOf(school, ela)).toEqual(['01-04T10:00', '01-25T10:00']);

  await planFourWeeks('Bora Tan', '09:30');
  await expect(shown(page, '2 of 3 lessons clash')).toBeVisible();
  await page
    .getByRole('group', { name: 'Free every week' })
    .getByRole('button', { name: 'Mon 11:30' })
    .click();
  await button(page, 'Save 3 lessons').click();
  await expect(shown(page, '3 lessons saved')).toBeVisible();
  expect(await startsOf(school, bora)).toEqual(['01-04T11:30', '01-11T11:30', '01-25T11:30']);
});

test('a lesson and those following it are rescheduled from the teacher’s week', async ({
  page,
  school,
  open,
}) => {
  const student = await school.addStudent('İpek Işık');
  const book = booking(school, await school.addTeacher('Deniz Aksoy'), student);
  const { lessons } = await book('2027-01-04T10:00', { repeatUntil: '2027-01-25' });
  await school.owner.call('cancelLesson', { id: lessons[2].id, reason: 'Okul gezisi' });

  await open(school.owner, '/calendar');
  await button(page, 'Filter').click();
  await choose(page, 'Teacher', 'Deniz Aksoy');
  await confirmWith(page, 'Show calendar');
  await button(page, 'Next week').click();
  await expect(button(page, 'Mon 11, 1 lesson')).toBeVisible();
  await button(page, /^İpek Işık, Monday 10:00/).click();
  await button(page, 'Reschedule').click();
  await radio(page, 'This and following').click();
  await field(page, 'Start').fill('2027-01-12T16:00');
  await button(page, 'Save 2 lessons').click();
  await expect(shown(page, '2 lessons saved')).toBeVisible();
  expect(await startsOf(school, student)).toEqual([
    '01-04T10:00',
    '01-12T16:00',
    '01-18T10:00',
    '01-26T16:00',
  ]);

  await test.step('the cancelled week can be found, and its slot is free', async () => {
    await expect(button(page, 'Reschedule')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Next week').click();
    await expect(button(page, 'Plan a lesson: Monday, 18 January, 10:00')).toBeVisible();
    await button(page, '1 cancelled').click();
    await expect(shown(page, 'Deniz Aksoy · Okul gezisi')).toBeVisible();
  });
});

test('a student with two plans is asked which one bills the lesson', async ({
  page,
  school,
  open,
}) => {
  await school.addTeacher('Deniz Aksoy');
  const { id: studentId } = await school.addStudent('İpek Işık');
  for (const [label, amountKurus] of Object.entries({ Piyano: 85_000, İngilizce: 60_000 })) {
    await school.owner.call('createPlan', {
      studentId,
      type: 'hourly',
      label,
      amountKurus,
      firstDue: '2027-01-04',
    });
  }

  await open(school.owner, `/lessons/edit?studentId=${studentId}`);
  await expect(shown(page, 'Choose the pricing plan first')).toBeVisible();
  await choose(page, 'Pricing plan', 'Piyano');
  await field(page, 'Duration').fill('50');
  await button(page, 'Save lesson').click();
  await expect(shown(page, 'Lesson saved')).toBeVisible();

  const { items } = await school.owner.call('listLessons', {
    from: '2027-01-04',
    to: '2027-01-04',
  });
  await school.owner.call('markAttendance', {
    id: items[0].id,
    marks: [{ studentId, mark: 'present' }],
  });
  expect((await school.owner.call('listCharges', { studentId })).items).toMatchObject([
    { amountKurus: 70_833 },
  ]);
});

test.describe('on a phone set to Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('17:00 is shown and saved as 17:00 in Istanbul', async ({ page, school, open }) => {
    await school.addTeacher('Deniz Aksoy');
    await school.addStudent('İpek Işık');

    await open(school.owner, '/calendar');
    await expect(shown(page, 'Tap a time slot to plan a lesson')).toBeVisible();
    await button(page, 'Plan a lesson').click();
    await choose(page, 'Student', 'İpek Işık');
    await field(page, 'Start').fill('2027-02-01T17:00');
    await button(page, 'Save lesson').click();

    await expect(button(page, /^İpek Işık, Monday 17:00 – 18:00/)).toBeInViewport();
    const { items } = await school.owner.call('listLessons', {
      from: '2027-02-01',
      to: '2027-02-01',
    });
    expect(items).toMatchObject([{ start: '2027-02-01T17:00:00+03:00' }]);
  });
});
