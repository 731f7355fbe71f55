import { MAKEUP_STATUSES, type MakeupStatus } from '@kursiva/core/contract/lessonRecords';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components';

interface StatusChipsProps {
  value: MakeupStatus;
  onChange: (status: MakeupStatus) => void;
  counts?: Partial<Record<MakeupStatus, number>>;
}

export function StatusChips({ value, onChange, counts = {} }: StatusChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {MAKEUP_STATUSES.map((status) => (
        <Chip
          key={status}
          label={`${t(`makeups.status.${status}`)} ${counts[status] || ''}`.trim()}
          selected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}
