import { MOST_UNMARKED_COUNTED } from '@kursiva/core/contract/homes';
import { sql } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { visibleLessons } from '../../../db/scope';
import { isUnmarked } from '../../lessons/listLessons';

/** Stops early, since a school that takes no attendance gathers such lessons without end. */
export const unmarkedCount = ({ scope, now }: MemberContext, branchId?: string) =>
  sql<number>`(select count(*)::int from (
    select from lessons where ${visibleLessons(scope, branchId)} and ${isUnmarked(now)}
    order by lessons.start desc limit ${sql.raw(String(MOST_UNMARKED_COUNTED))}) unmarked)`;
