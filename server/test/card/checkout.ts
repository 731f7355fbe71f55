import { afterEach, beforeEach, expect } from 'vitest';
import type { Caller } from '../../../dev/caller';
import { orderOfPayment } from '../../../dev/server/gateway/orderOfPayment';
import { createLog } from '../../src/log';
import { createFamily } from '../messages/family';
import { sharedServer } from '../support/sharedServer';

/** A server with a working bank, whose books must balance after every test. */
export function cardServer() {
  const server = sharedServer({ services: { log: createLog('silent') } });
  beforeEach(
    () => void Object.assign(server.bank, { isDown: false, payerFields: [], handOff: 'url' }),
  );
  afterEach(async () => {
    const [books] = await server.query(`select
      (select coalesce(sum(amount_kurus), 0) from payments where status = 'succeeded' and reversed_at is null) as received,
      (select coalesce(sum(paid_kurus), 0) from charges) + (select coalesce(sum(credit_kurus), 0) from payment_parts) as placed`);
    expect(books.placed).toBe(books.received);
  });

  async function startPayment(payer: Caller, chargeIds: string[], fields = {}) {
    const started = await payer.call('startCardPayment', { chargeIds, ...fields });
    const { paymentId } = started;
    return {
      ...started,
      order: await orderOfPayment(server.services, server.bank, paymentId),
      status: async () => (await payer.call('getPayment', { id: paymentId })).status,
      async decide(result: 'succeeded' | 'failed', notify = true) {
        const response = await fetch(`${server.url}/dev/gateway`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ paymentId, result, notify }),
        });
        expect(response.status).toBe(200);
      },
    };
  }

  /** A signed-in parent who owes an overdue ₺500. */
  async function createDebtor() {
    const family = await createFamily(server);
    const payer = await family.signInParent();
    const chargeIds = [(await family.charge('2027-01-03')).id];
    return {
      ...family,
      payer,
      chargeIds,
      pay: (fields = {}) => startPayment(payer, chargeIds, fields),
      async balance() {
        const balance = await family.owner.call('getBalance', { studentId: family.student.id });
        return { owed: balance.unpaidKurus, credit: balance.creditKurus };
      },
    };
  }

  return { server, startPayment, createDebtor };
}

export const UNPAID = { owed: 50_000, credit: 0 };
export const PAID = { owed: 0, credit: 0 };
