import type { PayerField } from '@kursiva/core/contract/cardPayments';
import { MINUTE_MS } from '@kursiva/core/rules/dates';
import type { CardOrder, CardResult } from '@kursiva/server/ports/cardGateway';
import type { Clock } from '@kursiva/server/ports/clock';
import { createHmac } from 'node:crypto';

export interface BankOrder extends CardOrder {
  institutionId: string;
  placedAt: Date;
  result?: CardResult;
}

/** Stands in for a card gateway's own servers. It keeps its orders in memory. */
export class TestBank {
  readonly orders = new Map<string, BankOrder>();
  isDown = false;
  payerFields: PayerField[] = [];
  /** Real gateways hand the payer over in each of these ways. */
  handOff: 'url' | 'form' | 'html' = 'url';

  constructor(private readonly clock: Clock) {}

  place(institutionId: string, order: CardOrder): void {
    this.requireUp();
    this.orders.set(order.orderId, { ...order, institutionId, placedAt: this.clock.now() });
  }

  /** An order that nobody has decided on fails when its page expires. */
  resultOf(orderId: string): CardResult | undefined {
    this.requireUp();
    const order = this.orders.get(orderId);
    const hasExpired =
      order && this.clock.now().getTime() - order.placedAt.getTime() > 30 * MINUTE_MS;
    return order?.result ?? (hasExpired ? { status: 'failed' } : undefined);
  }

  decide(order: BankOrder, status: CardResult['status'], chargedKurus = order.amountKurus): void {
    const reference = `TB-${order.orderId.slice(0, 8)}`;
    order.result = status === 'succeeded' ? { status, chargedKurus, reference } : { status };
  }

  /** Each institution has a key of its own. */
  sign(institutionId: string, body: string | Buffer): string {
    return createHmac('sha256', `test bank key of ${institutionId}`).update(body).digest('hex');
  }

  /** The signed request that tells of an order's present result. */
  noticeOf({ institutionId, orderId, result }: BankOrder) {
    const body = JSON.stringify({ orderId, ...result });
    const headers = {
      'Content-Type': 'application/json',
      'X-Signature': this.sign(institutionId, body),
    };
    return { method: 'POST', headers, body };
  }

  /** Sends the notice over HTTP, and gives Kursiva's reply. */
  async notify(order: BankOrder): Promise<string> {
    return (await fetch(order.noticeUrl, this.noticeOf(order))).text();
  }

  private requireUp(): void {
    if (this.isDown) throw new Error('The test bank is down');
  }
}
