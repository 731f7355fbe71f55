import type { Mailer } from '@kursiva/server/ports/mailer';
import type { SmsOutcome, SmsSender } from '@kursiva/server/ports/sms';

export interface Delivery {
  to: string;
  text: string;
  isSignInCode: boolean;
}

/** Stands in for the mail server and the SMS provider, and keeps what they were handed. */
export class Outbox {
  readonly delivered: Delivery[] = [];
  smsOutcome: SmsOutcome = 'accepted';
  onDelivery?: (delivery: Delivery) => void;

  readonly mailer: Mailer = {
    send: async ({ to, text }) => this.deliver({ to, text, isSignInCode: true }),
  };

  readonly sms: SmsSender = {
    send: async ({ to, text, isSignInCode }) => {
      if (this.smsOutcome === 'accepted') this.deliver({ to, text, isSignInCode });
      return this.smsOutcome;
    },
  };

  deliveredTo(to: string): Delivery[] {
    return this.delivered.filter((delivery) => delivery.to === to);
  }

  latestCode(to: string): string {
    const code = this.deliveredTo(to)
      .findLast((delivery) => delivery.isSignInCode)
      ?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No code was sent to ${to}`);
    return code;
  }

  private deliver(delivery: Delivery): void {
    this.delivered.push(delivery);
    this.onDelivery?.(delivery);
  }
}
