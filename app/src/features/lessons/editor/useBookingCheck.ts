import { skip, useRead } from '@/api/useRead';
import { validInput } from '@/components/form';
import { hasClashes, WHILE_CHOOSING } from './EditorFrame';
import { bookingOf, type LessonValues } from './lessonValues';

/** Checks a new lesson, series or make-up, and looks for free times once it clashes. */
export function useBookingCheck(values: LessonValues) {
  const input = validInput('checkLessons', bookingOf(values));
  const check = useRead('checkLessons', input, WHILE_CHOOSING);
  const offers = useRead('findFreeSlots', hasClashes(check) ? input : skip).data;
  return { check, offers };
}
