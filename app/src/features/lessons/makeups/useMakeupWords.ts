import type { MakeupItem } from '@kursiva/core/contract/lessonRecords';
import type { PoolEntry } from '@kursiva/core/contract/makeups';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';

export function useMakeupWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const slot = ({ start, room }: { start: string; room?: string | null }) =>
    dotted(format.relativeDateTime(start, today), room);

  return {
    slot,
    title: ({ lostLesson, items }: PoolEntry) =>
      lostLesson.groupId
        ? dotted(
            lostLesson.title,
            items.length > 1
              ? t('common.students', { count: items.length })
              : format.studentName(items[0].studentName),
          )
        : format.studentName(lostLesson.title),
    /** When the lesson was lost, and why. */
    loss: (item: MakeupItem) => dotted(format.shortDate(item.lessonStart, today), item.reason),
    /** What has become of an item, as a label and its value. An item that just waits has none. */
    progress({ status, newLessonStart, proposal, closedReason }: MakeupItem) {
      if (newLessonStart) {
        const label = t(status === 'closed' ? 'makeups.madeUp' : 'lessons.makeupLesson');
        return { label, value: slot({ start: newLessonStart }) };
      }
      if (status === 'closed') {
        const value = closedReason === '' ? t('makeups.studentLeft') : closedReason;
        return { label: t('makeups.closedWithoutLesson'), value };
      }
      return proposal && { label: t('makeups.proposal.waiting'), value: slot(proposal) };
    },
  };
}
