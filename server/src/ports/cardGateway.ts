import type { PayerField } from '@kursiva/core/contract/cardPayments';
import type { Language } from '@kursiva/core/rules/language';
import type { IncomingHttpHeaders } from 'node:http';

export interface CardOrder {
  /** 20 letters and digits, new for each attempt. */
  orderId: string;
  amountKurus: number;
  institutionName: string;
  language: Language;
  /** Has each field that the adapter names in `payerFields`. */
  payer: { id: string; name: string; phone: string | null; ip: string } & Partial<
    Record<PayerField, string>
  >;
  /** Where the payer's browser goes afterwards, by GET or POST, whatever the result. */
  returnUrl: string;
  /** Where the gateway sends its notices. It is the same for all of an institution's orders. */
  noticeUrl: string;
}

/** An address to go to, a form to post, or the gateway's own HTML, which must lead on by itself. */
export type PaymentPage =
  { url: string } | { form: { action: string; fields: Record<string, string> } } | { html: string };

export interface GatewayRequest {
  from: 'browser' | 'gateway';
  method: string;
  headers: IncomingHttpHeaders;
  query: URLSearchParams;
  /** Byte for byte as it came, so that a signature over it can be checked. */
  body: Buffer;
  ip: string;
}

export type CardResult =
  { status: 'succeeded'; chargedKurus: number; reference: string } | { status: 'failed' };

export interface Receipt {
  /** Only what the adapter has verified, by a signature or by asking the gateway. */
  outcome?: CardResult & { orderId: string };
  /** What the gateway expects to hear. It is sent once the outcome is committed, and never to a browser. */
  reply: { status: number; contentType: string; body: string };
}

/** One institution's account at a card gateway. Each method may throw when the gateway is down. */
export interface CardGateway {
  payerFields: readonly PayerField[];
  /** `token` is kept with the order, for gateways that name a payment by a token of their own. */
  start(order: CardOrder): Promise<{ page: PaymentPage; token?: string }>;
  /** Anyone can send this request: it comes with no sign-in. */
  receive(
    request: GatewayRequest,
    findOrderId: (token: string) => Promise<string | undefined>,
  ): Promise<Receipt>;
  query(order: {
    orderId: string;
    token: string | null;
  }): Promise<CardResult | { status: 'pending' }>;
}
