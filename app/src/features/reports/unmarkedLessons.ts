import { MOST_UNMARKED_COUNTED } from '@kursiva/core/contract/homes';
import type { TFunction } from 'i18next';

export const unmarkedLessons = (t: TFunction, count: number): string =>
  count < MOST_UNMARKED_COUNTED ? t('common.lessons', { count }) : t('homes.manyLessons');
