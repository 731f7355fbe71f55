import { NavigationRouteContext } from '@react-navigation/native';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { countMarks, useMarksHeldUp, useOwnMarks } from './markQueue';
import { RefusedMarksSheet } from './RefusedMarksSheet';

/** On every screen, since marks are sent long after their lesson was closed. */
export function MarkBanners() {
  const { t } = useTranslation();
  const heldUp = useMarksHeldUp();
  const waiting = countMarks(useOwnMarks('waiting'));
  const refused = useOwnMarks('refused');
  // There each mark says so itself, and a new banner would move the buttons under the thumb.
  const isMarking = use(NavigationRouteContext)?.name === 'LessonDetail';
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      {heldUp && waiting > 0 && !isMarking && (
        <Notice
          tone="info"
          icon="cloud-upload-outline"
          title={t('lessons.queue.waiting', { count: waiting })}
        />
      )}
      {refused.length > 0 && (
        <Notice
          tone="danger"
          title={t('lessons.queue.refused', { count: countMarks(refused) })}
          onPress={() => setExplaining(true)}
        />
      )}
      {explaining && <RefusedMarksSheet refused={refused} onClose={() => setExplaining(false)} />}
    </>
  );
}
