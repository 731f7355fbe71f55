import { bigint, customType, date, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Has no default: every time comes from the injected clock. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const localDate = () => date({ mode: 'string' });

export const kurus = () => bigint({ mode: 'number' });

/** Text that sorts as a Turkish reader expects. */
export const sortedName = customType<{ data: string }>({
  dataType: () => 'text COLLATE "tr-x-icu"',
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const timeRange = customType<{ data: string }>({ dataType: () => 'tstzrange' });
