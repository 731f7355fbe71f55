import { z } from 'zod';
import { computedDateTime } from './fields';

/** `start` is local time, so that a slot can be saved as a lesson just as it is. */
export const freeSlot = z.object({ start: computedDateTime, room: z.string().nullable() });
export type FreeSlot = z.infer<typeof freeSlot>;
