import type { Parsed } from '@kursiva/core/contract';
import type { LocalDate } from '@kursiva/core/rules/dates';
import { formatLira } from '@kursiva/core/rules/money';
import { stringify } from 'csv-stringify/sync';
import { eq, sql, type SQL } from 'drizzle-orm';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import pLimit from 'p-limit';
import type { MemberContext } from '../../../context';
import type { Db } from '../../../db/connect';
import { found } from '../../../db/queries';
import { users } from '../../../db/tables/access';
import { inSnapshot } from '../../../db/transaction';
import type { FileAnswer } from '../../../http/handler';
import { WORDS, type Words } from './words';

/** Text, a count, hundredths (such as kuruş) or nothing. Only text is guarded against formulas. */
export type Cell = string | number | bigint | null;

export type Columns<Row> = [heading: string, cellOf: (row: Row) => Cell][];

const ROWS_AT_ONCE = 500;

/** However many exports are asked for, they leave the rest of the pool to other requests. */
const inTurn = pLimit(2);

export const dateCell = (date: LocalDate): Cell => date.split('-').reverse().join('.');

/** The headings, and then the rows of `query` a batch at a time. It needs a transaction. */
export async function* inBatches<Row extends Record<string, unknown>>(
  db: Db,
  columns: Columns<Row>,
  query: SQL,
) {
  yield [columns.map(([heading]) => heading)];
  await db.execute(sql`declare exported no scroll cursor for ${query}`);
  for (;;) {
    const { rows } = await db.execute(sql.raw(`fetch ${ROWS_AT_ONCE} from exported`));
    if (rows.length === 0) return;
    // Drizzle cannot type what a cursor gives.
    yield (rows as Row[]).map((row) => columns.map(([, cellOf]) => cellOf(row)));
  }
}

/** The dialect that Turkish Excel opens by double click. */
async function* asCsv(batches: AsyncIterable<Cell[][]>) {
  yield '\ufeff';
  for await (const rows of batches) {
    yield stringify(rows, {
      delimiter: ';',
      record_delimiter: 'windows',
      quote_record_delimiter: true,
      escape_formulas: true,
      cast: { bigint: (hundredths) => formatLira(Number(hundredths)).replaceAll('.', '') },
    });
  }
}

async function readersLanguage({ db, userId, institution }: MemberContext) {
  const user = found(
    await db.select({ language: users.language }).from(users).where(eq(users.id, userId)),
  );
  return user.language ?? institution.language;
}

/**
 * Reads the rows from one snapshot at the database's pace, into a compressed buffer, and unpacks
 * that at the reader's pace. So a slow reader holds a few megabytes and no connection.
 */
export async function csvFile(
  context: MemberContext,
  kind: keyof Words['fileNames'],
  { from, to, language }: Parsed<'exportCharges'>,
  rowsOf: (snapshot: MemberContext, words: Words) => AsyncIterable<Cell[][]>,
): Promise<FileAnswer> {
  const words = WORDS[language ?? (await readersLanguage(context))];
  const pack = (db: Db) =>
    pipeline(
      asCsv(rowsOf({ ...context, db }, words)),
      createGzip({ level: constants.Z_BEST_SPEED }),
      buffer,
    );
  const packed = await inTurn(() => inSnapshot(context.services.db.$client, pack));
  return {
    name: `kursiva-${words.fileNames[kind]}-${from ? `${from}_${to}` : context.today}.csv`,
    type: 'text/csv; charset=utf-8',
    content: createGunzip().end(packed),
  };
}
