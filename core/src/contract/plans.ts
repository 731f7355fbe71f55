import { z } from 'zod';
import { LARGEST_PACKAGE, MOST_INSTALMENTS, PLAN_TYPES } from '../rules/pricing';
import { chargeOrigin } from './charges';
import { defineEndpoints, defineRefusals, STAFF, STAFF_AND_FAMILY } from './endpoint';
import {
  amountKurus,
  clearable,
  computedDate,
  count,
  id,
  ids,
  kurus,
  localDate,
  moment,
  name,
  nothing,
  pageFields,
  pageOf,
} from './fields';

export const plan = z.object({
  id,
  studentId: id,
  groupId: id.nullable(),
  groupName: z.string().nullable(),
  type: z.enum(PLAN_TYPES),
  label: z.string().nullable(),
  /** Per hour, per package, in all, or per month. */
  amountKurus: kurus,
  packageSize: count.nullable(),
  instalments: count,
  firstDue: localDate,
  firstMonthKurus: kurus.nullable(),
  endedOn: computedDate.nullable(),
  /** Takes new lessons: it has not ended, nor is it a last package that is used up. */
  live: z.boolean(),
  /** The running package: `used` of `packageSize`. */
  packageUse: z.object({ number: count, used: count, renews: z.boolean() }).nullable(),
  countedLessons: count,
  /** Of its charges that are not void. */
  chargedKurus: kurus,
  paidKurus: kurus,
});
export type Plan = z.infer<typeof plan>;

const planTerms = z
  .object({
    studentId: id,
    type: z.enum(PLAN_TYPES),
    amountKurus,
    firstDue: localDate,
    groupId: id.nullish(),
    packageSize: z.int().min(1).max(LARGEST_PACKAGE).nullish(),
    instalments: z.int().min(1).max(MOST_INSTALMENTS).default(1),
    /** A lower first month, for a late joiner. */
    firstMonthKurus: amountKurus.nullish(),
    label: clearable(name),
    /**
     * About a live plan for the same kind of lesson: it `ends` today, or `keeps_lessons` that are
     * planned and have no plan chosen. Left out, those have two plans that fit, and so none.
     */
    otherPlan: z.enum(['keeps_lessons', 'ends']).optional(),
  })
  .superRefine((terms, context) => {
    const refuseIf = (isWrong: unknown, field: string, message: string) => {
      if (isWrong) context.addIssue({ code: 'custom', path: [field], message });
    };
    const { type, instalments, firstMonthKurus } = terms;
    refuseIf(type === 'package' && !terms.packageSize, 'packageSize', 'required');
    refuseIf(type !== 'package' && terms.packageSize, 'packageSize', 'not_for_plan_type');
    refuseIf(type !== 'fixed' && instalments > 1, 'instalments', 'not_for_plan_type');
    refuseIf(
      terms.amountKurus > 0 && terms.amountKurus < instalments,
      'instalments',
      'instalment_too_small',
    );
    refuseIf(type === 'monthly' && !terms.groupId, 'groupId', 'monthly_needs_group');
    refuseIf(type !== 'monthly' && firstMonthKurus, 'firstMonthKurus', 'not_for_plan_type');
    refuseIf((firstMonthKurus ?? 0) > terms.amountKurus, 'firstMonthKurus', 'first_month_higher');
  });

export const LESSON_PRICINGS = ['unpriced', 'free', 'priced'] as const;

/** A student's place at a done lesson that counts, and how it is paid for. */
export const pricedLesson = z.object({
  lessonId: id,
  studentId: id,
  studentName: z.string(),
  start: moment,
  durationMin: count,
  teacherName: z.string(),
  groupId: id.nullable(),
  groupName: z.string().nullable(),
});
export type PricedLesson = z.infer<typeof pricedLesson>;

export const planEndpoints = defineEndpoints({
  listPlans: {
    method: 'GET',
    path: '/plans',
    summary: 'A student’s plans, newest first',
    access: STAFF_AND_FAMILY,
    input: z.object({ studentId: id, ...pageFields }),
    answer: pageOf(plan),
  },
  previewPlan: {
    method: 'POST',
    path: '/plans/preview',
    summary: 'The charges that a plan would start with',
    access: STAFF,
    readOnly: true,
    input: planTerms,
    answer: z.object({
      charges: z.array(
        z.object({
          origin: chargeOrigin,
          amountKurus: kurus,
          dueDate: computedDate,
          /** A month that is charged when it begins. */
          later: z.boolean(),
        }),
      ),
    }),
  },
  createPlan: {
    method: 'POST',
    path: '/plans',
    summary: 'Give a student a pricing plan; its charges follow by themselves',
    access: STAFF,
    creates: true,
    input: planTerms,
    answer: plan,
  },
  updatePlan: {
    method: 'PATCH',
    path: '/plans/:id',
    summary: 'Change the label, the price of charges to come, or whether a package renews',
    access: STAFF,
    input: z.object({
      id,
      label: clearable(name),
      amountKurus: amountKurus.optional(),
      renews: z.boolean().optional(),
    }),
    answer: plan,
  },
  endPlan: {
    method: 'POST',
    path: '/plans/:id/end',
    summary: 'End a plan today; all up to here stays owed',
    access: STAFF,
    input: z.object({ id }),
    answer: plan,
  },
  resumePlan: {
    method: 'POST',
    path: '/plans/:id/resume',
    summary: 'Take an ended plan up again from today',
    access: STAFF,
    input: z.object({ id }),
    answer: plan,
  },
  removePlan: {
    method: 'DELETE',
    path: '/plans/:id',
    summary: 'Remove a plan made by mistake: its charges become void and its lessons not priced',
    access: STAFF,
    input: z.object({ id }),
    answer: nothing,
  },
  listLessonPricing: {
    method: 'GET',
    path: '/lesson-pricing',
    summary: 'Done lessons that are not priced, free, or under a plan, newest first',
    access: STAFF,
    input: z.object({
      pricing: z.enum(LESSON_PRICINGS).default('unpriced'),
      studentId: id.optional(),
      planId: id.optional(),
      branchId: id.optional(),
      ...pageFields,
    }),
    answer: pageOf(pricedLesson),
  },
  priceLessons: {
    method: 'PUT',
    path: '/lesson-pricing',
    summary: 'Put a student’s done lessons under a plan, mark them free, or undo either',
    access: STAFF,
    input: z
      .object({
        studentId: id,
        lessonIds: ids().min(1),
        pricing: z.enum(LESSON_PRICINGS),
        planId: id.optional(),
      })
      .refine(({ pricing, planId }) => (pricing === 'priced') === (planId !== undefined), {
        path: ['planId'],
        error: 'invalid_value',
      }),
    answer: nothing,
  },
});

export const planRefusals = defineRefusals({
  not_for_plan_type: {
    status: 400,
    en: 'This does not apply to this type of plan.',
    tr: 'Bu alan bu plan türünde kullanılmaz.',
  },
  instalment_too_small: {
    status: 400,
    en: 'Each instalment must be at least ₺0,01. Choose fewer.',
    tr: 'Her taksit en az ₺0,01 olmalıdır. Daha az taksit seçin.',
  },
  monthly_needs_group: {
    status: 400,
    en: 'Choose the group that this monthly fee is for.',
    tr: 'Aylık aidatın hangi grup için olduğunu seçin.',
  },
  first_month_higher: {
    status: 400,
    en: 'The first month cannot cost more than the others.',
    tr: 'İlk ayın tutarı diğer aylardan yüksek olamaz.',
  },
  first_due_too_old: {
    status: 400,
    en: 'A monthly fee can start at most {{limit}} months back.',
    tr: 'Aylık aidat en fazla {{limit}} ay geriden başlatılabilir.',
  },
  plan_needs_membership: {
    status: 409,
    en: 'The student is not in this group. Add them to it first.',
    tr: 'Öğrenci bu grupta değil. Önce gruba ekleyin.',
  },
  group_has_plan: {
    status: 409,
    en: 'The student already has a plan for this group. Change or end that one first.',
    tr: 'Öğrencinin bu grup için zaten bir planı var. Önce o planı değiştirin ya da bitirin.',
  },
  plan_ended: {
    status: 409,
    en: 'This plan has ended. Resume it or choose another.',
    tr: 'Bu plan bitmiş. Planı sürdürün ya da başka bir plan seçin.',
  },
  fixed_price_issued: {
    status: 409,
    en: 'All instalments of a fixed fee are issued, so its price cannot change. Remove the plan and make a new one.',
    tr: 'Sabit ücretin tüm taksitleri oluşturulduğu için fiyatı değişemez. Planı kaldırıp yenisini oluşturun.',
  },
  plan_does_not_fit: {
    status: 409,
    en: 'A group lesson needs a plan for that group, and a private lesson one without a group.',
    tr: 'Grup dersi için o grubun planını, özel ders için grupsuz bir plan seçin.',
  },
  package_has_no_room: {
    status: 409,
    en: 'This package does not renew. Lessons left in it: {{left}}.',
    tr: 'Bu paket yenilenmiyor. Pakette kalan ders: {{left}}.',
  },
});
