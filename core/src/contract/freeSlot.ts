import { z } from 'zod';
import { localDateTime } from './fields';

/** `start` is local time, so that a slot can be saved as a lesson just as it is. */
export const freeSlot = z.object({ start: localDateTime, room: z.string().nullable() });
export type FreeSlot = z.infer<typeof freeSlot>;
