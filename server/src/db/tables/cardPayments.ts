import { RETURN_TARGETS } from '@kursiva/core/contract/cardPayments';
import { sql } from 'drizzle-orm';
import { index, json, pgTable, text } from 'drizzle-orm/pg-core';
import type { PaymentPage } from '../../ports/cardGateway';
import { instant, kurus } from '../columns';
import { institutionId } from './institution';
import { paymentId } from './payments';

/** The gateway's side of an online payment. */
export const cardOrders = pgTable(
  'card_orders',
  {
    id: text().primaryKey(),
    paymentId: paymentId().notNull().unique('card_orders_payment'),
    institutionId: institutionId(),
    amountKurus: kurus().notNull(),
    token: text(),
    /** It may hold the payer's details, so it is dropped once it is of no use. */
    page: json().$type<PaymentPage>(),
    returnTo: text({ enum: RETURN_TARGETS }).notNull(),
    /** When the sweep next asks the gateway. Null once nothing more is expected. */
    askAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('card_orders_by_token').using('hash', table.token),
    index('card_orders_open')
      .on(table.askAt)
      .where(sql`${table.askAt} is not null`),
  ],
);
