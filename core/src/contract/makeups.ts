import { z } from 'zod';
import { defineEndpoints, defineRefusals, ROLES, STAFF, STAFF_AND_TEACHER } from './endpoint';
import {
  clearable,
  count,
  flag,
  id,
  ids,
  localDateTime,
  name,
  pageFields,
  pageOf,
  reason,
  searchText,
} from './fields';
import { freeSlot } from './freeSlot';
import { lesson, MAKEUP_STATUSES, makeupItem } from './lessonRecords';

/** The items of one lost lesson that stand alike: same make-up, proposal or reason for closing. */
export const poolEntry = z.object({
  /** The first item's. */
  id,
  lostLesson: lesson,
  items: z.tuple([makeupItem], makeupItem),
  /** Free for the lost lesson's teacher and all these students. Sought for open items only. */
  firstFreeSlot: freeSlot.nullable(),
});
export type PoolEntry = z.infer<typeof poolEntry>;

const status = z.enum(MAKEUP_STATUSES);
const filters = { branchId: id.optional(), studentId: id.optional(), lessonId: id.optional() };
const chosenItems = z.object({ itemIds: ids().min(1) });
const changedItems = z.object({ items: z.array(makeupItem) });

export const makeupEndpoints = defineEndpoints({
  listMakeups: {
    method: 'GET',
    path: '/makeups',
    summary: 'Make-up items, oldest first',
    access: ROLES,
    input: z.object({ status: status.optional(), ...filters, ...pageFields }),
    answer: pageOf(makeupItem),
  },
  listMakeupPool: {
    method: 'GET',
    path: '/makeups/pool',
    summary: 'The pool by lost lesson, with first free slots. Closed items come latest first',
    access: STAFF_AND_TEACHER,
    input: z.object({
      status: status.default('open'),
      q: searchText.optional(),
      /** True limits the pool to items with a proposal that awaits approval. */
      proposedOnly: flag.optional(),
      ...filters,
      ...pageFields,
    }),
    answer: pageOf(poolEntry).extend({ counts: z.object({ open: count, scheduled: count }) }),
  },
  grantMakeup: {
    method: 'POST',
    path: '/makeups',
    summary: 'Grant a make-up for an excused absence',
    access: STAFF,
    creates: true,
    input: z.object({ lessonId: id, studentId: id, reason }),
    answer: makeupItem,
  },
  closeMakeups: {
    method: 'POST',
    path: '/makeups/close',
    summary: 'Close open items without a lesson',
    access: STAFF,
    input: chosenItems.extend({ reason }),
    answer: changedItems,
  },
  reopenMakeups: {
    method: 'POST',
    path: '/makeups/reopen',
    summary: 'Reopen items that were closed without a lesson',
    access: STAFF,
    input: chosenItems,
    answer: changedItems,
  },
  proposeMakeup: {
    method: 'POST',
    path: '/makeups/propose',
    summary: 'Propose a time and room for open items of one lesson. It holds no slot',
    access: ['teacher'],
    input: chosenItems.extend({ start: localDateTime, room: clearable(name) }),
    answer: changedItems,
  },
  approveProposal: {
    method: 'POST',
    path: '/makeups/approve',
    summary: 'Book the proposed make-up; with `start`, only if that is still the proposal',
    access: STAFF,
    creates: true,
    input: chosenItems.extend({ start: localDateTime.optional() }),
    answer: lesson,
  },
  declineProposal: {
    method: 'POST',
    path: '/makeups/decline',
    summary: 'Decline a proposal or, as its teacher, withdraw it. The items stay open',
    access: STAFF_AND_TEACHER,
    input: chosenItems,
    answer: changedItems,
  },
});

export const makeupRefusals = defineRefusals({
  makeup_not_open: {
    status: 409,
    en: 'This make-up has already been scheduled or closed.',
    tr: 'Bu telafi zaten planlanmış ya da kapatılmış.',
  },
  makeup_repeats: {
    status: 400,
    en: 'A make-up lesson does not repeat.',
    tr: 'Telafi dersi her hafta tekrarlanamaz.',
  },
  makeup_items_differ: {
    status: 400,
    en: 'A make-up serves the students of one lost lesson only.',
    tr: 'Bir telafi dersi yalnızca aynı dersi kaçıran öğrenciler için planlanabilir.',
  },
  makeup_in_use: {
    status: 409,
    en: 'A make-up for this lesson is already scheduled or closed. Return it to the pool first.',
    tr: 'Bu dersin telafisi planlanmış ya da kapatılmış. Önce telafiyi havuza geri alın.',
  },
  makeup_not_owed: {
    status: 409,
    en: 'This make-up is no longer waiting in the pool.',
    tr: 'Bu telafi artık havuzda beklemiyor.',
  },
  makeup_needs_excuse: {
    status: 409,
    en: 'A make-up can be granted only for an excused absence.',
    tr: 'Telafi hakkı yalnızca mazeretli öğrenciye verilebilir.',
  },
  makeup_already_granted: {
    status: 409,
    en: 'A make-up has already been granted for this absence.',
    tr: 'Bu devamsızlık için zaten telafi hakkı verilmiş.',
  },
  makeup_not_reopenable: {
    status: 409,
    en: 'Only a make-up that was closed without a lesson can be reopened.',
    tr: 'Yalnızca ders yapılmadan kapatılan bir telafi yeniden açılabilir.',
  },
  proposal_changed: {
    status: 409,
    en: 'This proposal has been changed or withdrawn.',
    tr: 'Bu öneri değiştirilmiş ya da geri çekilmiş.',
  },
  proposal_in_past: {
    status: 409,
    en: 'The proposed time has passed.',
    tr: 'Önerilen saat geçmiş.',
  },
});
