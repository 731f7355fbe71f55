import { DESK_METHODS } from '@kursiva/core/contract/charges';
import type { Lesson, Mark } from '@kursiva/core/contract/lessonRecords';
import { daysBetween, MINUTE_MS, type LocalDate } from '@kursiva/core/rules/dates';
import { createHash } from 'node:crypto';
import type { Caller } from '../caller';
import { CANCEL_REASONS, inTurn } from './cast';

/** A number from 0 to 99 that depends only on its subject. */
const chance = (...subject: unknown[]) =>
  createHash('sha256').update(subject.join()).digest().readUInt16BE() % 100;

function markFor(name: string, daysAgo: number): Mark {
  const luck = chance('mark', name, daysAgo);
  if (luck < 7) return 'absent';
  return luck < 11 ? 'excused' : 'present';
}

async function holdLesson(
  staff: Caller,
  { id, title, roster }: Lesson,
  daysAgo: number,
): Promise<void> {
  const luck = chance('lesson', title, daysAgo);
  if (luck < 5) {
    await staff.call('cancelLesson', {
      id,
      reason: inTurn(CANCEL_REASONS, roster.length > 1 ? 0 : luck),
    });
  } else if (daysAgo !== 1 || luck > 40) {
    await staff.call('markAttendance', {
      id,
      marks: roster.map(({ studentId, name }) => ({ studentId, mark: markFor(name, daysAgo) })),
    });
  }
}

/** Books the oldest waiting make-up in its first free slot. */
export async function bookOldestMakeup(staff: Caller, olderThanDays: number): Promise<void> {
  const [entry] = (await staff.call('listMakeupPool', { status: 'open', limit: 1 })).items;
  if (!entry?.firstFreeSlot || entry.items[0].ageDays < olderThanDays) return;
  const { branchId, teacherId, durationMin } = entry.lostLesson;
  await staff.call('createLessons', {
    branchId,
    teacherId,
    durationMin,
    ...entry.firstFreeSlot,
    makeupItemIds: entry.items.map((item) => item.id),
  });
}

/** Most families pay within days of the due date, some take weeks, and now and then one pays a part. */
async function collectFees(staff: Caller, date: LocalDate, daysAgo: number): Promise<void> {
  const { items } = await staff.call('listCollections', {
    status: 'unpaid',
    dueTo: date,
    limit: 200,
  });
  for (const { charge, chargeIds, amountKurus, paidKurus } of items) {
    const habit = chance('habit', charge.studentName);
    const daysLate =
      (habit < 14 || charge.studentName.startsWith('Çağrı') ? 33 : habit % 4) +
      (paidKurus > 0 ? 12 : 0);
    if (daysBetween(charge.dueDate, date) < daysLate) continue;
    const paysPart =
      paidKurus === 0 && amountKurus > 100_000 && chance('part', charge.studentName, daysAgo) < 8;
    await staff.call('createPayment', {
      chargeIds,
      amountKurus: paysPart ? 100_000 : amountKurus - paidKurus,
      method: inTurn(DESK_METHODS, habit),
    });
  }
}

/** What the desk does on one day, up to `now`. */
export async function playDay(
  staff: Caller,
  date: LocalDate,
  daysAgo: number,
  now: Date,
): Promise<void> {
  for (const lesson of (await staff.call('listLessons', { from: date, to: date })).items) {
    const hasEnded = Date.parse(lesson.start) + lesson.durationMin * MINUTE_MS <= now.getTime();
    if (hasEnded && lesson.status === 'scheduled') await holdLesson(staff, lesson, daysAgo);
  }
  await bookOldestMakeup(staff, 20);
  await collectFees(staff, date, daysAgo);
}
