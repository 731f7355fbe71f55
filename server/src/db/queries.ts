import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { refuse } from '../http/refuse';
import type { Db } from './connect';

type ArrayType = 'uuid' | 'text' | 'date' | 'timestamptz' | 'int' | 'bigint' | 'boolean';

/**
 * A list as one parameter, so that the statement's text is the same for any length. The subquery
 * hides the length from the planner, which would otherwise replan the statement on every call.
 */
export function arrayOf(type: ArrayType, values: readonly unknown[]): SQL {
  const arrayType = sql.raw(`${type}[]`);
  // Without the outer cast, `any(...)` would read the subquery as a set of rows.
  return sql`(select ${sql.param(values)}::${arrayType})::${arrayType}`;
}

export const isAnyOf = (column: SQLWrapper, ids: readonly string[]): SQL =>
  sql`${column} = any(${arrayOf('uuid', ids)})`;

export const totalOf = (amount: SQLWrapper, where: SQL = sql`true`) =>
  sql`coalesce(sum(${amount}) filter (where ${where}), 0)`.mapWith(Number);

export const countOf = (where: SQL) => sql`count(*) filter (where ${where})`.mapWith(Number);

/** Builds a query with placeholders once per pool or connection, and not on every request. */
export function prepareOnce<Prepared>(
  name: string,
  buildQuery: (db: Db) => { prepare(name: string): Prepared },
): (db: Db) => Prepared {
  const preparedByDb = new WeakMap<Db, Prepared>();
  return (db) => {
    const prepared = preparedByDb.get(db) ?? buildQuery(db).prepare(name);
    preparedByDb.set(db, prepared);
    return prepared;
  };
}

/** The row that a query by id found. No row, as for anything out of scope, is a 404. */
export function found<Row>(rows: readonly Row[], field?: string): Row {
  return rows[0] ?? refuse('not_found', { field });
}
