import type { LocalDate } from '@kursiva/core/rules/dates';
import { zoneOf, type Zone } from '@kursiva/core/rules/zone';
import { eq } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database, Db } from './db/connect';
import { found } from './db/queries';
import type { Scope } from './db/scope';
import { institutions } from './db/tables/institution';
import { inLockedTransaction } from './db/transaction';
import type { CardGateway } from './ports/cardGateway';
import type { Clock } from './ports/clock';
import type { Mailer } from './ports/mailer';
import type { SmsSender } from './ports/sms';
import type { Settings } from './settings';

/** What an entry point hands in. A provider that is left out is reported as not set up. */
export interface Services {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  sms?: SmsSender;
  cardGateway?: (institutionId: string) => CardGateway | undefined;
  settings: Settings;
  log: Logger;
}

export interface Context {
  services: Services;
  /** The transaction in a write, the pool in a read. */
  db: Db;
  now: Date;
}

export type InstitutionRow = typeof institutions.$inferSelect;

export interface InstitutionContext extends Context {
  institution: InstitutionRow;
  zone: Zone;
  today: LocalDate;
  /** Null when the sweep, a gateway or the operator acts. */
  userId: string | null;
}

export interface RequestContext extends Context {
  /** The caller's IP address. */
  address: string;
}

export interface UserContext extends RequestContext {
  userId: string;
  signIn: { id: string; confirmedUntil: Date | null };
}

export interface MemberContext extends UserContext, InstitutionContext {
  userId: string;
  scope: Scope;
}

export function localTimeIn(institution: InstitutionRow, now: Date) {
  const zone = zoneOf(institution.timezone);
  return { institution, now, zone, today: zone.dateOf(now) };
}

/** A write that no member asked for, under the same lock as theirs. */
export function inInstitution<Result>(
  services: Services,
  institutionId: string,
  work: (context: InstitutionContext) => Promise<Result>,
): Promise<Result> {
  return inLockedTransaction(services.db.$client, institutionId, async (db) => {
    const institution = found(
      await db.select().from(institutions).where(eq(institutions.id, institutionId)),
    );
    return work({ services, db, userId: null, ...localTimeIn(institution, services.clock.now()) });
  });
}
