import { queryOnce } from '../../../dev/server/databases';

/** Each finds the rows that break one of the three promises, from the stored facts alone. */
const SEARCHES = {
  'double booking': `
    with held as (
      select l.id, resource, tstzrange(start, start + duration_min * interval '1 minute') as during
      from lessons l, unnest(array(select student_id from places where lesson_id = l.id) || teacher_id || room_id) resource
      where status <> 'cancelled' and resource is not null)
    select from held a join held b on a.resource = b.resource and a.id < b.id and a.during && b.during
    union all
    select from held full join bookings b on (b.lesson_id, b.resource_id, b.during) = (held.id, resource, held.during)
    where held.id is null or b.lesson_id is null`,
  'lesson without its student': `
    select from lessons l where student_id is not null and not exists (select from places where lesson_id = l.id)`,
  'lost lesson': `
    select from lessons l join places p on p.lesson_id = l.id
    where status = 'cancelled' and makeup_of_id is null
      and not exists (select from makeup_items i where (i.lesson_id, i.student_id) = (l.id, p.student_id))`,
  'money unaccounted for': `
    select where (select coalesce(sum(amount_kurus), 0) from payments where status = 'succeeded' and reversed_at is null)
      - (select coalesce(sum(amount_kurus), 0) from pay_back_sources join pay_backs on id = pay_back_id where undone_at is null)
      <> (select coalesce(sum(paid_kurus), 0) from charges) + (select coalesce(sum(credit_kurus), 0) from payment_parts)`,
  'money without its history': `
    select from charges c where paid_kurus <> (select coalesce(sum(amount_kurus), 0) from charge_events where charge_id = c.id)`,
};

export async function brokenPromises(databaseUrl: string): Promise<string[]> {
  const broken = [];
  for (const [name, search] of Object.entries(SEARCHES)) {
    if ((await queryOnce(databaseUrl, search)).rowCount) broken.push(name);
  }
  return broken;
}
