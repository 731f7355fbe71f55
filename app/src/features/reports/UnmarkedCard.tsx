import { MOST_UNMARKED_COUNTED } from '@kursiva/core/contract/homes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatCard } from '@/components';

export function UnmarkedCard({ count }: { count: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatCard
      icon={count > 0 ? 'time' : 'checkmark-done'}
      tone={count > 0 ? 'warning' : 'accent'}
      label={t('homes.unmarked')}
      value={
        count < MOST_UNMARKED_COUNTED ? t('common.lessons', { count }) : t('homes.manyLessons')
      }
      note={t(count > 0 ? 'homes.unmarkedNote' : 'homes.allMarked')}
      onPress={() => navigation.navigate('UnmarkedLessons')}
    />
  );
}
