import type { Group } from '@kursiva/core/contract/groups';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components';

export function SeatsTag({ group }: { group: Group }) {
  const { t } = useTranslation();
  const count = group.capacity - group.memberIds.length;
  if (count === 0) return <Tag tone="warning" label={t('groups.full')} />;
  return <Tag tone="accent" label={t('groups.seatsFree', { count })} />;
}
