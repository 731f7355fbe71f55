import { z } from 'zod';
import { closedDayEndpoints } from './closedDays';
import { defineEndpoints, defineRefusals, STAFF, STAFF_AND_TEACHER } from './endpoint';
import { ids, localDateTime } from './fields';
import { freeSlot } from './freeSlot';
import { lessonChange, newLessons } from './lessons';
import { teacherAwayEndpoints } from './teacherAway';

const slotOffers = z.object({
  /** Best first. For a series, each is free in every week. */
  slots: z.array(freeSlot),
  /** The branch's rooms that are free at the time asked for. */
  freeRooms: z.array(z.string()),
});
export type SlotOffers = z.infer<typeof slotOffers>;

export const planningEndpoints = defineEndpoints({
  findFreeSlots: {
    method: 'POST',
    path: '/lessons/free-slots',
    summary: 'Free times near the one asked for, for a new lesson or series',
    access: STAFF,
    readOnly: true,
    input: newLessons,
    answer: slotOffers,
  },
  findRescheduleSlots: {
    method: 'POST',
    path: '/lessons/:id/free-slots',
    summary: 'Free times to move a lesson to, alone or with those that follow it',
    access: STAFF,
    readOnly: true,
    input: lessonChange,
    answer: slotOffers,
  },
  findMakeupSlots: {
    method: 'POST',
    path: '/makeups/free-slots',
    summary: 'Free times for one make-up of these items, with the lost lesson’s teacher and length',
    access: STAFF_AND_TEACHER,
    readOnly: true,
    input: z.object({ makeupItemIds: ids().min(1), start: localDateTime.optional() }),
    answer: slotOffers,
  },
  ...closedDayEndpoints,
  ...teacherAwayEndpoints,
});

export const planningRefusals = defineRefusals({
  period_too_long: {
    status: 400,
    en: 'Choose at most 366 days.',
    tr: 'En fazla 366 gün seçin.',
  },
  too_many_lessons_at_once: {
    status: 400,
    en: 'These days hold more than {{limit}} lessons. Choose fewer days.',
    tr: 'Bu günlerdeki ders sayısı {{limit}} sınırını aşıyor. Daha az gün seçin.',
  },
  lesson_named_twice: {
    status: 400,
    en: 'Make one choice for each lesson.',
    tr: 'Her ders için tek bir seçim yapın.',
  },
  only_owner_closes_all: {
    status: 403,
    en: 'Only the owner can close or open all branches at once.',
    tr: 'Tüm şubeleri birden yalnızca kurum sahibi tatil edebilir veya açabilir.',
  },
  already_closed: {
    status: 409,
    en: 'These days are already closed: {{name}}.',
    tr: 'Bu günler zaten tatil: {{name}}.',
  },
  preview_outdated: {
    status: 409,
    en: 'The timetable differs from the preview, so nothing was saved. Check the lessons and confirm again.',
    tr: 'Ders programı önizlemeden farklı olduğu için hiçbir şey kaydedilmedi. Dersleri kontrol edip yeniden onaylayın.',
  },
});
