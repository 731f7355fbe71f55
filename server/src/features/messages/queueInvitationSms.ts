import type { Role } from '@kursiva/core/contract/endpoint';
import { DAY_MS } from '@kursiva/core/rules/dates';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { smsMessages } from '../../db/tables/messages';
import { parentLinks, students } from '../../db/tables/students';
import { queueSms, subjectsOf } from './sms/queueSms';
import { invitationText } from './sms/texts';
import { withdrawSms } from './sms/withdrawSms';

/** Stands for the code in the stored text. The real one is read from the invitation when sending. */
export const CODE_MASK = '••••••••';

interface Invitation {
  invitationId: string;
  phone: string;
  code: string;
  link: string;
  role: Role;
  personId: string | null;
}

async function studentsConcerned({ db }: InstitutionContext, { role, personId }: Invitation) {
  if (!personId || role === 'teacher') return [];
  const children = db
    .select({ id: parentLinks.studentId })
    .from(parentLinks)
    .where(eq(parentLinks.parentId, personId));
  return db
    .select({ studentId: students.id, branchId: students.branchId })
    .from(students)
    .where(role === 'student' ? eq(students.id, personId) : inArray(students.id, children));
}

export async function queueInvitationSms(
  context: InstitutionContext,
  invitation: Invitation,
): Promise<void> {
  const { db, services, institution, now } = context;
  const { invitationId, phone, code, link, role, personId } = invitation;
  if (!services.sms) return;
  await withdrawSms(
    db,
    and(
      eq(smsMessages.institutionId, institution.id),
      isNotNull(smsMessages.nextTryAt),
      eq(smsMessages.invitationId, invitationId),
    ),
  );
  await queueSms(context, [
    {
      parentId: role === 'parent' ? personId : null,
      phone,
      kind: 'invite',
      topic: 'invitation',
      invitationId,
      ...subjectsOf(await studentsConcerned(context, invitation)),
      body: invitationText(institution, CODE_MASK, link.replaceAll(code, CODE_MASK)),
      nextTryAt: now,
      expiresAt: new Date(now.getTime() + DAY_MS),
    },
  ]);
}
