import { formatMoney } from '@kursiva/core/rules/money';
import { useTranslation } from 'react-i18next';
import { Tag, Text } from '@/components';

/** The overdue part of what a student owes, for the right side of a row. */
export function DebtBadge({ kurus }: { kurus: number }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="smallStrong" tabular>
        {formatMoney(kurus)}
      </Text>
      <Tag tone="danger" label={t('students.overdue')} />
    </>
  );
}
