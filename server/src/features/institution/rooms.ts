import { searchKey } from '@kursiva/core/rules/searchKey';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { rooms } from '../../db/tables/institution';
import { lessons } from '../../db/tables/lessons';
import { refuse } from '../../http/refuse';

type Room = typeof rooms.$inferSelect;

/** Makes a branch's rooms the given list. A room that is kept, renamed or brought back keeps its id, and so its bookings. */
export async function setRooms(
  context: MemberContext,
  branchId: string,
  names: string[],
  renames: { from: string; to: string }[] = [],
): Promise<void> {
  const { db } = context;
  const unclaimed = await db
    .select()
    .from(rooms)
    .where(eq(rooms.branchId, branchId))
    .orderBy(rooms.removed);
  const claim = (name: string | undefined): Room | undefined => {
    const index = unclaimed.findIndex((room) => name && searchKey(room.name) === searchKey(name));
    return index < 0 ? undefined : unclaimed.splice(index, 1)[0];
  };

  // Renames claim first, so that a new room can take the name that another has just left.
  const renamed = names.map((name) => claim(renames.find((rename) => rename.to === name)?.from));
  const wanted = names.map((name, position) => ({
    id: (renamed[position] ?? claim(name))?.id,
    branchId,
    name,
    position,
  }));

  for (const room of unclaimed.filter(({ removed }) => !removed)) await removeRoom(context, room);
  if (wanted.length === 0) return;
  await db
    .insert(rooms)
    .values(wanted)
    .onConflictDoUpdate({
      target: rooms.id,
      set: { name: sql`excluded.name`, position: sql`excluded.position`, removed: false },
    });
}

async function removeRoom({ db, now, institution }: MemberContext, room: Room): Promise<void> {
  const planned = await db.$count(
    lessons,
    and(
      eq(lessons.institutionId, institution.id),
      gte(lessons.start, now),
      eq(lessons.roomId, room.id),
      eq(lessons.status, 'scheduled'),
    ),
  );
  if (planned > 0) refuse('room_in_use', { field: 'rooms', room: room.name, lessons: planned });
  await db.update(rooms).set({ removed: true }).where(eq(rooms.id, room.id));
}
