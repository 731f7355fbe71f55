export interface Sms {
  /** Kursiva's own id for this message. */
  id: string;
  /** In E.164. */
  to: string;
  text: string;
  /** Providers send one-time codes by a faster route. */
  isSignInCode: boolean;
}

/**
 * `rejected` means that the message surely did not go out, so it may be tried again. After
 * `unknown`, or a thrown error, it may have, so it is not sent a second time.
 */
export type SmsOutcome = 'accepted' | 'rejected' | 'unknown';

export interface SmsSender {
  send(sms: Sms): Promise<SmsOutcome>;
}
