import type { BookingCheck } from '@kursiva/core/contract/lessonRecords';
import { skip, useRead, type Read } from '@/api/useRead';
import { validInput } from '@/components/form';
import { bookingOf, type LessonValues } from './lessonValues';

/** The check follows the fields as they change, and its last answer stays until the next. */
export const WHILE_CHOOSING = { debounceMs: 200, keepPrevious: true };

export const hasClashes = ({ data, loading }: Read<BookingCheck>): boolean =>
  !loading && Boolean(data?.clashes.length);

/** Checks a new booking. Free times are sought once it clashes, and always for a make-up. */
export function useBookingCheck(values: LessonValues) {
  const input = validInput('checkLessons', bookingOf(values));
  const check = useRead('checkLessons', input, WHILE_CHOOSING);
  const wantsOffers = hasClashes(check) || (values.makeupItemIds.length > 0 && !check.loading);
  const offers = useRead('findFreeSlots', wantsOffers ? input : skip).data;
  return { check, offers };
}
