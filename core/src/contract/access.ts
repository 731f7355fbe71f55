import { z } from 'zod';
import { readTypedPhone } from '../rules/phone';
import { defineEndpoints, defineRefusals, OWNER, STAFF } from './endpoint';
import {
  clearable,
  id,
  ids,
  language,
  moment,
  name,
  nothing,
  pageFields,
  pageOf,
  phone,
  typedAs,
} from './fields';
import { membership } from './membership';

/** An e-mail address in lower case, or a phone number in E.164. */
const identifier = typedAs(
  (typed) =>
    typed.includes('@')
      ? z.email().safeParse(typed.replace(/\s/g, '').replace(/İ/g, 'i').toLowerCase()).data
      : readTypedPhone(typed),
  'invalid_identifier',
);

const oneTimeCode = typedAs(
  (typed) => /^\d{6}$/.exec(typed.replace(/[\s-]/g, ''))?.[0],
  'code_malformed',
);

const inviteCode = typedAs(
  (typed) => /^[A-Z\d]{8}$/.exec(typed.replace(/[\s-]/g, '').toUpperCase())?.[0],
  'invite_code_malformed',
);

export const user = z.object({
  id,
  identifier: z.string(),
  name: z.string().nullable(),
  /** Null while the user follows the device. */
  language: language.nullable(),
  deletionRequested: z.boolean(),
});
export type User = z.infer<typeof user>;

export const account = z.object({
  user,
  memberships: z.array(membership),
  service: z.object({ contactEmail: z.string(), smsAvailable: z.boolean() }),
});
export type Account = z.infer<typeof account>;

export const INVITED_ROLES = ['manager', 'teacher', 'parent', 'student'] as const;

export const invitation = z.object({
  id,
  institutionId: id,
  role: z.enum(INVITED_ROLES),
  name: z.string().nullable(),
  targetPhone: z.string(),
  personId: id.nullable(),
  branchIds: z.array(id),
  /** The code and its link are given only while they can be used. */
  code: z.string().nullable(),
  link: z.string().nullable(),
  expiresAt: moment,
  status: z.enum(['sent', 'accepted', 'expired']),
  /** The e-mail address or phone number that accepted. */
  acceptedBy: z.string().nullable(),
});
export type Invitation = z.infer<typeof invitation>;

const codeSent = z.object({ sentTo: z.string() });

export const accessEndpoints = defineEndpoints({
  requestCode: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Send a sign-in code to an e-mail address or a phone',
    access: 'public',
    input: z.object({ identifier, language: language.default('tr') }),
    answer: codeSent,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Exchange a sign-in code for a token, accepting an invitation on the way',
    access: 'public',
    input: z.object({ identifier, code: oneTimeCode, inviteCode: clearable(inviteCode) }),
    answer: account.extend({ token: z.string(), joinedMembershipId: id.nullable() }),
  },
  requestConfirmation: {
    method: 'POST',
    path: '/auth/confirmation/request',
    summary: 'Send the signed-in user a fresh code, as health documents ask',
    access: 'user',
    input: z.object({ language: language.default('tr') }),
    answer: codeSent,
  },
  confirmSignIn: {
    method: 'POST',
    path: '/auth/confirmation/verify',
    summary: 'Confirm this sign-in for 15 minutes with the fresh code',
    access: 'user',
    input: z.object({ code: oneTimeCode }),
    answer: nothing,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this token',
    access: 'user',
    input: nothing,
    answer: nothing,
  },
  getAccount: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their memberships',
    access: 'user',
    input: nothing,
    answer: account,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change one’s own name or language',
    access: 'user',
    input: z.object({ name: name.optional(), language: language.nullish() }),
    answer: account,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete one’s own account; an owner’s request is recorded for the operator',
    access: 'user',
    input: nothing,
    answer: z.object({ outcome: z.enum(['deleted', 'requested']) }),
  },
  withdrawAccountDeletion: {
    method: 'DELETE',
    path: '/me/deletion-request',
    summary: 'Take back an owner’s request to delete their account',
    access: 'user',
    input: nothing,
    answer: account,
  },
  listInvitations: {
    method: 'GET',
    path: '/invitations',
    summary: 'Invitations by role, by person, or for a student and their parents',
    access: STAFF,
    input: z.object({
      role: z.enum(INVITED_ROLES).optional(),
      personId: id.optional(),
      studentId: id.optional(),
      ...pageFields,
    }),
    answer: pageOf(invitation),
  },
  createInvitation: {
    method: 'POST',
    path: '/invitations',
    summary: 'Invite a manager, teacher, parent or student',
    access: STAFF,
    creates: true,
    input: z
      .object({
        role: z.enum(INVITED_ROLES),
        targetPhone: phone,
        personId: id.nullish(),
        branchIds: ids().optional(),
        name: clearable(name),
      })
      .refine((input) => input.role === 'manager' || input.personId, {
        path: ['personId'],
        error: 'required',
      })
      .refine((input) => input.role !== 'manager' || input.branchIds?.length, {
        path: ['branchIds'],
        error: 'required',
      }),
    answer: invitation,
  },
  acceptInvitation: {
    method: 'POST',
    path: '/invitations/accept',
    summary: 'Join an institution with an invite code',
    access: 'user',
    input: z.object({ code: inviteCode }),
    answer: membership,
  },
  assignManagerBranches: {
    method: 'PATCH',
    path: '/invitations/:id',
    summary: 'Change a manager’s branches, before or after they accept',
    access: OWNER,
    input: z.object({ id, branchIds: ids().min(1) }),
    answer: invitation,
  },
  resendInvitation: {
    method: 'POST',
    path: '/invitations/:id/resend',
    summary: 'Replace an invitation’s code and send it again',
    access: STAFF,
    input: z.object({ id }),
    answer: invitation,
  },
  revokeInvitation: {
    method: 'DELETE',
    path: '/invitations/:id',
    summary: 'Revoke an invitation, and the membership that it gave',
    access: STAFF,
    input: z.object({ id }),
    answer: nothing,
  },
});

export const accessRefusals = defineRefusals({
  invalid_identifier: {
    status: 400,
    en: 'Enter an e-mail address or a mobile number.',
    tr: 'Bir e-posta adresi veya cep telefonu numarası girin.',
  },
  code_malformed: { status: 400, en: 'The code has 6 digits.', tr: 'Doğrulama kodu 6 hanelidir.' },
  code_wrong: {
    status: 400,
    en: 'This code is not right. Check it and try again.',
    tr: 'Bu kod doğru değil. Kontrol edip yeniden deneyin.',
  },
  code_expired: {
    status: 400,
    en: 'This code is no longer valid. Ask for a new one.',
    tr: 'Bu kod artık geçerli değil. Yeni bir kod isteyin.',
  },
  too_many_code_tries: {
    status: 429,
    en: 'A code allows {{limit}} tries. Ask for a new one.',
    tr: 'Bir kod en fazla {{limit}} kez denenebilir. Yeni bir kod isteyin.',
  },
  too_many_code_requests: {
    status: 429,
    en: 'The limit of {{limit}} codes is reached. Try again in {{minutes}} min.',
    tr: '{{limit}} kod sınırına ulaşıldı. {{minutes}} dakika sonra yeniden deneyin.',
  },
  sms_sign_in_unavailable: {
    status: 409,
    en: 'Sign-in by SMS is not set up. Use your e-mail address.',
    tr: 'SMS ile giriş kurulu değil. E-posta adresinizi kullanın.',
  },
  sms_sign_in_cap_reached: {
    status: 429,
    en: 'Today’s limit for codes by SMS is reached. Use your e-mail address, or try tomorrow.',
    tr: 'SMS ile gönderilen kodlarda günlük sınıra ulaşıldı. E-posta adresinizi kullanın veya yarın deneyin.',
  },
  code_not_sent: {
    status: 424,
    en: 'The code could not be sent. Check the address and try again.',
    tr: 'Kod gönderilemedi. Bilgilerinizi kontrol edip yeniden deneyin.',
  },
  invite_code_malformed: {
    status: 400,
    en: 'An invite code has 8 letters and digits.',
    tr: 'Davet kodu 8 harf ve rakamdan oluşur.',
  },
  invitation_unknown: {
    status: 404,
    en: 'This invite code is not right. Check it and try again.',
    tr: 'Bu davet kodu doğru değil. Kontrol edip yeniden deneyin.',
  },
  invitation_expired: {
    status: 410,
    en: 'Invitation expired, ask for a new one',
    tr: 'Davetin süresi doldu, yeni bir davet isteyin',
  },
  invitation_used: {
    status: 409,
    en: 'This invitation has already been used.',
    tr: 'Bu davet daha önce kullanılmış.',
  },
  too_many_invite_tries: {
    status: 429,
    en: 'The limit of {{limit}} wrong invite codes is reached. Try again in {{minutes}} min.',
    tr: '{{limit}} hatalı davet kodu sınırına ulaşıldı. {{minutes}} dakika sonra yeniden deneyin.',
  },
  invited_teacher_inactive: {
    status: 409,
    en: 'Activate this teacher before you invite them.',
    tr: 'Davet etmeden önce bu öğretmeni etkinleştirin.',
  },
  already_member: {
    status: 409,
    en: 'You already have this membership.',
    tr: 'Bu üyeliğe zaten sahipsiniz.',
  },
});
