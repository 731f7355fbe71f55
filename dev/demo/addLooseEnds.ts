import { at, plusDays, type LocalDate } from '@kursiva/core/rules/dates';
import { readFile } from 'node:fs/promises';
import type { Caller } from '../caller';
import { inTurn } from './cast';
import type { OpenedSchool } from './openSchool';
import { bookOldestMakeup } from './playDay';

/** The rarer things, so that every screen has something to show. */
export async function addLooseEnds(
  owner: Caller,
  teacher: Caller,
  school: OpenedSchool,
  today: LocalDate,
): Promise<void> {
  await addScheduleChanges(owner, teacher, school, today);
  await addMoneyCorrections(owner, school, today);
  await addDocuments(owner, school);
}

async function addScheduleChanges(
  owner: Caller,
  teacher: Caller,
  { students }: OpenedSchool,
  today: LocalDate,
) {
  await bookOldestMakeup(owner, 0);

  const upcoming = await owner.call('listStudentLessons', {
    id: inTurn(students, 0).id,
    when: 'upcoming',
  });
  const { id } = inTurn(
    upcoming.items.filter((lesson) => lesson.seriesId),
    0,
  );
  await owner.call('cancelLesson', { id, reason: 'Okul gezisi' });
  const { items, firstFreeSlot } = inTurn(
    (await teacher.call('listMakeupPool', { status: 'open', lessonId: id })).items,
    0,
  );
  if (firstFreeSlot)
    await teacher.call('proposeMakeup', { itemIds: [items[0].id], ...firstFreeSlot });

  const closedOn = plusDays(today, 24);
  const closing = {
    branchId: inTurn(students, students.length - 1).branchId,
    days: [{ name: 'Bina bakımı', firstDay: closedOn, lastDay: closedOn }],
  };
  const { lessons } = await owner.call('previewClosedDays', closing);
  await owner.call('createClosedDays', {
    ...closing,
    lessonIds: lessons.map((lesson) => lesson.id),
  });
}

async function addMoneyCorrections(
  owner: Caller,
  { students, teachers, branches }: OpenedSchool,
  today: LocalDate,
) {
  async function sellBook(studentId: string) {
    const charge = await owner.call('createCharge', {
      studentId,
      description: 'Nota kitabı',
      amountKurus: 45_000,
      dueDate: today,
    });
    const payment = await owner.call('createPayment', {
      chargeIds: [charge.id],
      amountKurus: charge.amountKurus,
      method: 'cash',
    });
    return { charge, payment };
  }
  await owner.call('voidCharge', {
    id: (await sellBook(inTurn(students, 1).id)).charge.id,
    reason: 'Kitap iade edildi',
  });
  await owner.call('reversePayment', {
    id: (await sellBook(inTurn(students, 2).id)).payment.id,
    reason: 'Yanlış öğrenciye girildi',
  });

  // A trial lesson, held before any plan, waits as "Not priced".
  const branchId = branches[0].id;
  const { id: studentId } = await owner.call('createStudent', { name: 'Aras Bilgin', branchId });
  const { lessons } = await owner.call('createLessons', {
    branchId,
    studentId,
    teacherId: inTurn(teachers, 1).id,
    start: at(plusDays(today, -2), '08:15'),
    durationMin: 30,
  });
  await owner.call('markAttendance', {
    id: inTurn(lessons, 0).id,
    marks: [{ studentId, mark: 'present' }],
  });

  const overdue = await owner.call('listCharges', { status: 'overdue' });
  const reminded = overdue.items.findLast((charge) => !charge.reminderBlock);
  if (reminded) await owner.call('sendReminder', { id: reminded.id });
}

async function addDocuments(owner: Caller, { students, parents }: OpenedSchool) {
  const contract = await readFile(new URL('contract.pdf', import.meta.url));
  for (const [serial, { id }] of students.slice(0, 8).entries()) {
    await owner.call('recordConsent', { id, givenBy: inTurn(parents, serial).name });
    await owner.call(
      'uploadDocument',
      { id, kind: 'contract' },
      { file: new File([contract], 'Kayıt sözleşmesi.pdf') },
    );
  }
  const report = await readFile(new URL('healthReport.png', import.meta.url));
  await owner.call(
    'uploadDocument',
    { id: inTurn(students, 0).id, kind: 'health' },
    { file: new File([report], 'Sağlık raporu.png') },
  );
}
