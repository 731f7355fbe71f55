import { z } from 'zod';
import { INSTITUTION_STATUSES } from '../rules/trial';
import { ROLES } from './endpoint';
import { id, language, moment } from './fields';

export const institution = z.object({
  id,
  name: z.string(),
  timezone: z.string(),
  /** The language of the institution's SMS. */
  language,
  trialEndsAt: moment,
  status: z.enum(INSTITUTION_STATUSES),
});
export type Institution = z.infer<typeof institution>;

export const membership = z.object({
  id,
  userId: id,
  institutionId: id,
  role: z.enum(ROLES),
  /** A manager's or a teacher's branches. Empty for the other roles. */
  branchIds: z.array(id),
  /** The teacher, parent or student that this member is. */
  personId: id.nullable(),
  personName: z.string().nullable(),
  institution,
});
export type Membership = z.infer<typeof membership>;
