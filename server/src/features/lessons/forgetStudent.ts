import { searchKey } from '@kursiva/core/rules/searchKey';
import { or, sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { arrayOf } from '../../db/queries';

const REASON_COLUMNS = [
  { table: sql`lessons`, reason: sql`cancel_reason`, lessonId: sql`id`, erased: '' },
  { table: sql`makeup_items`, reason: sql`reason`, lessonId: sql`lesson_id`, erased: '' },
  // Empty would say that the item's own student left.
  { table: sql`makeup_items`, reason: sql`closed_reason`, lessonId: sql`lesson_id`, erased: '—' },
];

const wordsOf = (text: string): string[] => searchKey(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * Empties the reasons given for a student's own lessons and items, those of a shared lesson that
 * use any part of their name, and any other that uses all of it.
 */
export async function forgetStudent(
  { db, institution }: InstitutionContext,
  student: { id: string; name: string },
): Promise<void> {
  const nameWords = wordsOf(student.name);
  const wordsUsed = (text: string) =>
    nameWords.filter((word) => wordsOf(text).includes(word)).length;

  for (const { table, reason, lessonId, erased } of REASON_COLUMNS) {
    const given = sql`institution_id = ${institution.id} and ${reason} <> ''`;
    const { rows } = await db.execute<{ text: string }>(
      sql`select distinct ${reason} as text from ${table} where ${given}`,
    );
    const withPart = rows.map(({ text }) => text).filter((text) => wordsUsed(text) > 0);
    const withWhole = withPart.filter((text) => wordsUsed(text) === nameWords.length);
    const namesStudent = sql`(${reason} = any(${arrayOf('text', withWhole)})
      or ${reason} = any(${arrayOf('text', withPart)})
        and ${lessonId} in (select own.lesson_id from places own where own.student_id = ${student.id}))`;
    const isErased = or(
      sql`student_id = ${student.id}`,
      withPart.length > 0 ? namesStudent : undefined,
    );
    await db.execute(sql`update ${table} set ${reason} = ${erased} where ${given} and ${isErased}`);
  }
}
