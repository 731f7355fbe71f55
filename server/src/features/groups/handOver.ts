import type { Answer, Parsed } from '@kursiva/core/contract';
import { and, eq, gte } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { findTeacher } from '../../db/lookups';
import { groups } from '../../db/tables/groups';
import { lessons } from '../../db/tables/lessons';
import { refuse } from '../../http/refuse';
import { findBookableTeacher } from '../lessons/bookable';
import { loadAffectedLessons } from '../lessons/planning/affectedLessons';
import { coverLessons, previewCover } from '../lessons/planning/coverLessons';
import { isScheduled } from '../lessons/storedLessons';
import { loadGroups } from './loadGroups';

type Handover = Parsed<'previewHandover'>;

const lessonsLeft = ({ zone, now, today }: MemberContext, { id, from = today }: Handover) =>
  and(
    eq(lessons.teacherId, id),
    isScheduled,
    gte(lessons.start, from > today ? zone.startOf(from) : now),
  );

async function loadWork(context: MemberContext, handover: Handover) {
  return {
    teacher: await findTeacher(context, handover.id),
    taught: await loadAffectedLessons(context, lessonsLeft(context, handover)),
    led: await loadGroups(context, eq(groups.teacherId, handover.id)),
  };
}

export async function previewHandover(
  context: MemberContext,
  handover: Handover,
): Promise<Answer<'previewHandover'>> {
  const { teacher, taught, led } = await loadWork(context, handover);
  return { ...(await previewCover(context, teacher, taught)), groups: led };
}

export async function handOver(
  context: MemberContext,
  input: Parsed<'handOver'>,
): Promise<Answer<'handOver'>> {
  const { db, scope } = context;
  const { teacher, taught, led } = await loadWork(context, input);
  for (const group of led) {
    const { teacherId } =
      input.groups.find(({ groupId }) => groupId === group.id) ?? refuse('preview_outdated');
    if (teacherId === teacher.id) refuse('successor_is_same_teacher');
    await findBookableTeacher(context, teacherId, group.branchId);
    await db.update(groups).set({ teacherId }).where(eq(groups.id, group.id));
  }
  const outcome = await coverLessons(context, taught, input);

  const lessonsKept = await db.$count(lessons, lessonsLeft(context, { id: teacher.id }));
  const canDeactivate = scope.role === 'owner' && teacher.active && lessonsKept === 0;
  return { ...outcome, groups: led.length, canDeactivate };
}
