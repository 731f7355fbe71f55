import { INVITED_ROLES } from '@kursiva/core/contract/access';
import { ROLES } from '@kursiva/core/contract/endpoint';
import { LANGUAGES } from '@kursiva/core/rules/language';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant, primaryId } from '../columns';
import { institutionId } from './institution';

/** A deleted account keeps an empty row, so that what it marked or collected still has an author. */
export const users = pgTable('users', {
  id: primaryId(),
  identifier: text().unique('users_identifier'),
  name: text(),
  language: text({ enum: LANGUAGES }),
  deletionRequestedAt: instant(),
  createdAt: instant().notNull(),
});

export const userId = () => uuid().references(() => users.id);

export const signIns = pgTable(
  'sign_ins',
  {
    id: primaryId(),
    userId: userId().notNull(),
    expiresAt: instant().notNull(),
    /** Until when a fresh one-time code vouches for this sign-in. */
    confirmedUntil: instant(),
  },
  (table) => [
    index('sign_ins_by_user').on(table.userId),
    index('sign_ins_by_expiry').on(table.expiresAt),
  ],
);

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    identifier: text().notNull(),
    purpose: text({ enum: ['sign_in', 'confirmation'] }).notNull(),
    codeHash: bytes().notNull(),
    tries: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ name: 'one_time_codes_key', columns: [table.identifier, table.purpose] }),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    id: primaryId(),
    userId: userId().notNull(),
    institutionId: institutionId(),
    role: text({ enum: ROLES }).notNull(),
    /** A manager's branches. A teacher's are on the teacher. */
    branchIds: uuid().array().notNull(),
    personId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('memberships_by_user').on(table.userId),
    index('memberships_by_role').on(table.institutionId, table.role),
    index('memberships_by_person').on(table.personId),
  ],
);

export const invitations = pgTable(
  'invitations',
  {
    id: primaryId(),
    institutionId: institutionId(),
    role: text({ enum: INVITED_ROLES }).notNull(),
    /** A manager's name. The other roles have a person, who has the name. */
    name: text(),
    targetPhone: text().notNull(),
    personId: uuid(),
    branchIds: uuid().array().notNull(),
    code: text().notNull().unique('invitations_code'),
    expiresAt: instant().notNull(),
    /** Set by accepting. */
    membershipId: uuid().references(() => memberships.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('invitations_by_role').on(table.institutionId, table.role, table.createdAt),
    index('invitations_by_person').on(table.personId),
    index('invitations_by_membership').on(table.membershipId),
  ],
);
