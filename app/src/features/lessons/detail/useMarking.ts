import type { Mark, RosterPlace } from '@kursiva/core/contract/lessonRecords';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { serverNow, useNow } from '@/store/clock';
import { useTrialEnded } from '@/store/trial';
import { queueMarks } from '../attendance/markQueue';
import type { ShownLesson } from './useLesson';

export interface LessonMarking {
  give: (places: RosterPlace[], mark: Mark | null) => Promise<void>;
  disabled: boolean;
}

/** The item that an excused absence put in the pool: any that this very lesson does not serve. */
export const grantedItem = (lesson: ShownLesson, place: RosterPlace) =>
  place.mark === 'excused'
    ? lesson.makeups?.find(
        (item) => item.studentId === place.studentId && item.newLessonId !== lesson.id,
      )
    : undefined;

export function useMarking(lesson: ShownLesson): LessonMarking {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const disabled = useTrialEnded();
  const agreedToMarkEarly = useRef(false);

  async function mayMarkNow() {
    if (agreedToMarkEarly.current || new Date(lesson.start) <= serverNow()) return true;
    agreedToMarkEarly.current = await confirm({
      title: t('lessons.early.title'),
      message: t('lessons.early.message', { when: format.relativeDateTime(lesson.start, today) }),
      confirmLabel: t('lessons.early.confirm'),
    });
    return agreedToMarkEarly.current;
  }

  async function mayChange(places: RosterPlace[]) {
    const [granted] = places.flatMap((place) => grantedItem(lesson, place) ?? []);
    if (!granted) return true;
    if (granted.status !== 'open') {
      toast(format.refusal({ code: 'makeup_in_use' }), 'danger');
      return false;
    }
    return confirm({
      title: t('lessons.withdrawGrant.title'),
      message: t('lessons.withdrawGrant.message'),
      confirmLabel: t('lessons.withdrawGrant.confirm'),
    });
  }

  async function give(places: RosterPlace[], mark: Mark | null) {
    if (mark && !(await mayMarkNow())) return;
    if (await mayChange(places)) queueMarks(lesson, places, mark);
  }

  return { give, disabled };
}
