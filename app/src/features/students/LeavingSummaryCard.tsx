import type { LeavingSummary } from '@kursiva/core/contract/students';
import { useTranslation } from 'react-i18next';
import { Card, Divider, KeyValue } from '@/components';
import { useFormat } from '@/i18n/useFormat';

interface LeavingSummaryCardProps {
  summary: LeavingSummary;
  /** The arrears, plus the instalments not yet due if those are kept. */
  owedKurus: number;
  /** How many are erased, where the student is deleted too. */
  documents?: number;
}

export function LeavingSummaryCard({ summary, owedKurus, documents }: LeavingSummaryCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <KeyValue
        label={t('students.leaving.lessons')}
        value={format.count(summary.lessonsRemoved)}
      />
      <KeyValue label={t('students.leaving.groups')} value={summary.groupsLeft.join(', ') || '0'} />
      <KeyValue label={t('students.leaving.plans')} value={format.count(summary.plansEnded)} />
      <KeyValue label={t('students.leaving.makeups')} value={format.count(summary.makeupsClosed)} />
      {documents !== undefined && (
        <KeyValue label={t('students.deleting.documents')} value={format.count(documents)} />
      )}
      <Divider />
      <KeyValue
        label={t('students.leaving.arrears')}
        value={format.money(owedKurus)}
        tone={owedKurus > 0 ? 'danger' : undefined}
      />
    </Card>
  );
}
