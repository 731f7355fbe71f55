import { z } from 'zod';
import { defineEndpoints, defineRefusals } from './endpoint';
import { clearable, id, ids, kurus, moment, name, nothing, reason, typedAs } from './fields';

export const PAYER_FIELDS = ['email', 'address', 'city', 'nationalId'] as const;
export type PayerField = (typeof PAYER_FIELDS)[number];

/** What a gateway may ask about the payer. Kursiva passes it on and does not store it. */
export const payerDetails = z.object({
  email: clearable(
    typedAs((typed) => z.email().safeParse(typed.toLowerCase()).data, 'invalid_payer_email'),
  ),
  address: clearable(reason),
  city: clearable(name),
  nationalId: clearable(
    typedAs((typed) => /^[1-9]\d{10}$/.exec(typed.replace(/\s/g, ''))?.[0], 'invalid_national_id'),
  ),
});

export const RETURN_TARGETS = ['app', 'web'] as const;

/** The screen that shows a payment's result. */
export const cardResultPath = (paymentId: string) => `/pay/${paymentId}`;
export const cardResultAppLink = (paymentId: string) => `kursiva:/${cardResultPath(paymentId)}`;

export const cardPaymentEndpoints = defineEndpoints({
  getCardOptions: {
    method: 'GET',
    path: '/payments/online',
    summary: 'Whether cards are taken, what the gateway asks, and the parent’s unanswered payments',
    access: ['parent'],
    input: nothing,
    answer: z.object({
      cardSetUp: z.boolean(),
      payerFields: z.array(z.enum(PAYER_FIELDS)),
      awaiting: z.array(
        z.object({
          paymentId: id,
          amountKurus: kurus,
          chargeIds: z.array(id),
          createdAt: moment,
          /** The 3D Secure page, for as long as it lasts. */
          url: z.string().nullable(),
        }),
      ),
    }),
  },
  startCardPayment: {
    method: 'POST',
    path: '/payments/online',
    summary: 'Start paying what is owed on these charges; `url` is the 3D Secure page',
    access: ['parent'],
    creates: true,
    input: payerDetails.extend({
      chargeIds: ids().min(1),
      /** The total that the payer saw. If another is owed by now, the payment is refused. */
      expectedKurus: kurus.optional(),
      /** Where the browser goes afterwards: the phone app's link, or the web build. */
      returnTo: z.enum(RETURN_TARGETS).default('web'),
    }),
    answer: z.object({ paymentId: id, url: z.string(), amountKurus: kurus }),
  },
});

export const cardPaymentRefusals = defineRefusals({
  card_not_set_up: {
    status: 409,
    en: 'Card payment is not set up at this institution.',
    tr: 'Bu kurumda kartla ödeme kurulmamış.',
  },
  card_total_changed: {
    status: 409,
    en: 'What you owe has changed to {{remainingKurus}}. Check the total and try again.',
    tr: 'Kalan borç değişti: {{remainingKurus}}. Toplamı kontrol edip yeniden deneyin.',
  },
  gateway_unavailable: {
    status: 424,
    en: 'The bank cannot be reached. Nothing was charged. Try again in a few minutes.',
    tr: 'Bankaya ulaşılamıyor. Kartınızdan çekim yapılmadı. Birkaç dakika sonra yeniden deneyin.',
  },
  too_many_card_payments: {
    status: 429,
    en: 'You can start {{limit}} card payments in an hour. Try again later.',
    tr: 'Bir saatte en fazla {{limit}} kartla ödeme başlatabilirsiniz. Daha sonra yeniden deneyin.',
  },
  invalid_payer_email: {
    status: 400,
    en: 'Enter an e-mail address such as name@example.com.',
    tr: 'ad@example.com gibi bir e-posta adresi girin.',
  },
  invalid_national_id: {
    status: 400,
    en: 'Enter the 11 digits of the national ID number.',
    tr: '11 haneli T.C. kimlik numarasını girin.',
  },
});
