import { sql, type SQL } from 'drizzle-orm';
import type { InstitutionContext } from '../../../context';

// Each is a subquery of membership ids, for a lateral join. Nobody at work is told what they did themselves.

export const staffOf = ({ institution, userId }: InstitutionContext, branchId: SQL): SQL => sql`
  select staff.id from memberships staff
  where staff.institution_id = ${institution.id} and staff.role in ('owner', 'manager')
    and (staff.role = 'owner' or ${branchId} = any(staff.branch_ids))
    and staff.user_id is distinct from ${userId}::uuid`;

export const teacherOf = ({ userId }: InstitutionContext, teacherId: SQL): SQL => sql`
  select teacher.id from memberships teacher
  where teacher.person_id = ${teacherId} and teacher.user_id is distinct from ${userId}::uuid`;

export const familyOf = (studentId: SQL): SQL => sql`
  select family.id from memberships family
  where family.person_id = any(
    array(select link.parent_id from parent_links link where link.student_id = ${studentId}) || ${studentId})`;
