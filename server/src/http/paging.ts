import { id, searchText, type Page } from '@kursiva/core/contract/fields';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { refuse } from './refuse';

/** The sort key of the previous page's last row. */
export function readCursor<Key>(
  cursor: string | undefined,
  shape: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return refuse('invalid_cursor', { field: 'cursor' });
  }
}

/** `rows` are asked for with `limit + 1`: the spare one shows that another page follows. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

const nameKey = z.tuple([searchText, id]);

/** For a list ordered by name and id. */
export function afterName(table: { name: Column; id: Column }, cursor?: string): SQL | undefined {
  const key = readCursor(cursor, nameKey);
  return key && sql`(${table.name}, ${table.id}) > (${key[0]}, ${key[1]})`;
}

export const toPageByName = <Row extends { name: string; id: string }>(
  rows: Row[],
  limit: number,
) => toPage(rows, limit, (row) => [row.name, row.id]);
