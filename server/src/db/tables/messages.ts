import {
  NOTIFICATION_KINDS,
  SMS_FAILURES,
  SMS_KINDS,
  SMS_STATUSES,
} from '@kursiva/core/contract/messages';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, kurus, localDate, primaryId } from '../columns';
import { memberships } from './access';
import { charges } from './billing';
import { institutionId } from './institution';
import { lessonId } from './lessons';
import { parents, studentId } from './students';

export const LESSON_TOPICS = ['upcoming', 'cancelled', 'moved', 'restored'] as const;
export type LessonTopic = (typeof LESSON_TOPICS)[number];

export const CHARGE_TOPICS = ['automatic_reminder', 'manual_reminder'] as const;
export type ChargeTopic = (typeof CHARGE_TOPICS)[number];

/** By lesson id, the start that the parent knows, in milliseconds: for a move, the former one. */
export type KnownStarts = Record<string, number>;

/** Orders rows that were written in the same instant. */
const position = () => bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity();

export const smsMessages = pgTable(
  'sms_messages',
  {
    id: primaryId(),
    position: position(),
    institutionId: institutionId(),
    /** A manager reads it only if all of these are theirs. Empty: the owner alone does. */
    branchIds: uuid().array().notNull(),
    studentIds: uuid().array().notNull(),
    parentId: uuid().references(() => parents.id, { onDelete: 'cascade' }),
    phone: text().notNull(),
    kind: text({ enum: SMS_KINDS }).notNull(),
    topic: text({ enum: [...LESSON_TOPICS, ...CHARGE_TOPICS, 'invitation'] }).notNull(),
    knownStarts: jsonb().$type<KnownStarts>(),
    invitationId: uuid(),
    body: text().notNull(),
    status: text({ enum: SMS_STATUSES }).notNull().default('queued'),
    failure: text({ enum: SMS_FAILURES }),
    tries: integer().notNull().default(0),
    /** Cleared before the provider is called, so that a crash cannot send it twice. */
    nextTryAt: instant(),
    /** Set while the provider has it. */
    claimedAt: instant(),
    /** From then on it would be stale. */
    expiresAt: instant().notNull(),
    sentAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('sms_by_age').on(table.institutionId, table.position),
    index('sms_by_status').on(table.institutionId, table.status, table.position),
    index('sms_by_kind').on(table.institutionId, table.kind, table.position),
    index('sms_by_parent').on(table.parentId),
    index('sms_by_student').using('gin', table.studentIds),
    index('sms_waiting')
      .on(table.institutionId, table.nextTryAt)
      .where(sql`${table.nextTryAt} is not null`),
    index('sms_claimed')
      .on(table.claimedAt)
      .where(sql`${table.claimedAt} is not null`),
  ],
);

/** The charges that a reminder is about. */
export const smsCharges = pgTable(
  'sms_charges',
  {
    messageId: uuid()
      .notNull()
      .references(() => smsMessages.id, { onDelete: 'cascade' }),
    chargeId: uuid()
      .notNull()
      .references(() => charges.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ name: 'sms_charges_key', columns: [table.messageId, table.chargeId] }),
    index('sms_charges_by_charge').on(table.chargeId),
  ],
);

/** How many messages an institution handed to the provider on the last day that it sent any. */
export const smsUsage = pgTable('sms_usage', {
  institutionId: institutionId().primaryKey(),
  day: localDate().notNull(),
  sent: integer().notNull(),
});

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    position: position(),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    count: integer().notNull().default(1),
    branchId: uuid().notNull(),
    studentId: studentId(),
    lessonId: lessonId(),
    start: instant(),
    chargeId: uuid(),
    dueDate: localDate(),
    paymentId: uuid(),
    amountKurus: kurus(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index('notifications_by_age').on(table.membershipId, table.position),
    index('notifications_unread')
      .on(table.membershipId)
      .where(sql`${table.readAt} is null`),
    index('notifications_by_student').on(table.studentId),
    index('notifications_by_lesson')
      .on(table.lessonId)
      .where(sql`${table.lessonId} is not null`),
    index('notifications_by_payment')
      .on(table.paymentId)
      .where(sql`${table.paymentId} is not null`),
  ],
);
