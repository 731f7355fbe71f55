import type { CoverPreview } from '@kursiva/core/contract/teacherAway';
import { tallyOf, type Picks } from '@kursiva/core/rules/cover';
import { useTranslation } from 'react-i18next';
import type { Read } from '@/api/useRead';
import { Text } from '@/components';

export const NOTHING_TO_COVER: CoverPreview = { teacherId: '', substitutes: [], lessons: [] };

/** A form screen's button, which waits until every lesson has somewhere to go, and the totals under it. */
export function useCoverConfirmation(
  read: Read<CoverPreview>,
  picks: Picks,
  label: string,
  otherObstacle?: string,
) {
  const { t } = useTranslation();
  const { covered, pooled, undecided } = tallyOf(read.data ?? NOTHING_TO_COVER, picks);
  const disabledReason =
    undecided > 0 ? t('planning.cover.stillOpen', { count: undecided }) : otherObstacle;
  const disabled = !read.data || read.refreshing || disabledReason !== undefined;
  return {
    submit: { label, disabled, disabledReason },
    footer: !disabled && covered + pooled > 0 && (
      <Text variant="small" tone="secondary" align="center">
        {t('planning.cover.summary', { covered, pooled })}
      </Text>
    ),
  };
}
