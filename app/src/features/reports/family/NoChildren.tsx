import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';

export function NoChildren() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people-outline"
      text={t('homes.family.noChildren')}
      detail={t('homes.family.noChildrenDetail')}
    />
  );
}
