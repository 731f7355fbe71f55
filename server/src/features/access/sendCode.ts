import type { Language } from '@kursiva/core/rules/language';
import { LIMITS } from '@kursiva/core/rules/limits';
import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../../context';
import { refuse } from '../../http/refuse';
import { issueCode, type CodePurpose } from './oneTimeCodes';
import { countAttempt, type RateLimit } from './rateLimit';

const PER_ADDRESS: RateLimit = {
  name: 'codes-by-address',
  limit: 200,
  windowMinutes: 60,
  refusal: 'too_many_code_requests',
};
const PER_IDENTIFIER: RateLimit = {
  name: 'codes-by-identifier',
  limit: 5,
  windowMinutes: 15,
  refusal: 'too_many_code_requests',
};
const BY_SMS = {
  name: 'codes-by-sms',
  windowMinutes: 24 * 60,
  bucketMinutes: 24 * 60,
  refusal: 'sms_sign_in_cap_reached',
} as const;

const WORDS = {
  tr: {
    subject: 'Kursiva doğrulama kodunuz',
    text: (code: string) =>
      `Kursiva doğrulama kodunuz: ${code}. ${LIMITS.codeMinutes} dakika geçerlidir. Kimseyle paylaşmayın.`,
  },
  en: {
    subject: 'Your Kursiva code',
    text: (code: string) =>
      `Your Kursiva code is ${code}. It is valid for ${LIMITS.codeMinutes} minutes. Do not share it.`,
  },
};

/** Goes straight to the provider and is never stored as a message. It does not look the user up, so it cannot reveal one. */
export async function sendCode(
  context: RequestContext,
  purpose: CodePurpose,
  to: string,
  language: Language,
): Promise<{ sentTo: string }> {
  const { mailer, settings, log } = context.services;
  const sms = to.includes('@')
    ? undefined
    : (context.services.sms ?? refuse('sms_sign_in_unavailable', { field: 'identifier' }));

  await countAttempt(context, PER_ADDRESS, context.address);
  await countAttempt(context, PER_IDENTIFIER, `${purpose} ${to}`);
  if (sms)
    await countAttempt(context, { ...BY_SMS, limit: settings.SMS_SIGN_IN_DAILY_CAP }, 'everyone');

  const text = WORDS[language].text(await issueCode(context, purpose, to));
  const delivery = sms
    ? sms.send({ id: randomUUID(), to, text, isSignInCode: true })
    : mailer.send({ to, subject: WORDS[language].subject, text });
  const outcome = await delivery.catch((error: unknown) => {
    log.error({ err: error }, 'a one-time code was not sent');
    return 'rejected';
  });
  if (outcome === 'rejected') refuse('code_not_sent');
  return { sentTo: to };
}
