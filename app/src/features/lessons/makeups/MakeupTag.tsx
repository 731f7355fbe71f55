import type { MakeupItem } from '@kursiva/core/contract/lessonRecords';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components';

const TONES = { open: 'warning', scheduled: 'accent', closed: 'success' } as const;

export function MakeupTag({ item }: { item: MakeupItem }) {
  const { t } = useTranslation();
  return <Tag label={t(`makeups.status.${item.status}`)} tone={TONES[item.status]} />;
}

const LONG_WAIT_DAYS = 14;

export function AgeTag({ item: { ageDays } }: { item: MakeupItem }) {
  const { t } = useTranslation();
  return (
    <Tag
      label={ageDays === 0 ? t('makeups.new') : t('common.days', { count: ageDays })}
      tone={ageDays >= LONG_WAIT_DAYS ? 'danger' : 'warning'}
    />
  );
}
