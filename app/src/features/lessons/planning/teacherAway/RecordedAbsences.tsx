import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { useWrite } from '@/api/useWrite';
import { confirm, IconButton, ListRow, SectionHeader, toast } from '@/components';
import { useFormat } from '@/i18n/useFormat';

export function RecordedAbsences({ teacherId }: { teacherId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const absences = useRead('listAbsences', { id: teacherId }).data?.items ?? [];
  const removal = useWrite('removeAbsence');
  if (absences.length === 0) return null;

  async function withdraw(id: string) {
    const confirmed = await confirm({
      title: t('planning.away.withdrawQuestion'),
      message: t('planning.away.withdrawEffect'),
      confirmLabel: t('planning.away.withdrawConfirm'),
    });
    if (confirmed && (await removal.send({ id }))) toast(t('planning.away.withdrawn'));
  }

  return (
    <>
      <SectionHeader title={t('planning.away.recorded')} />
      {absences.map(({ id, from, to }) => (
        <ListRow
          key={id}
          icon="calendar-clear-outline"
          title={format.dateRange(from, to)}
          trailing={
            <IconButton
              icon="arrow-undo-outline"
              label={t('planning.away.withdraw', { days: format.dateRange(from, to) })}
              disabled={removal.disabledReason !== undefined}
              onPress={() => withdraw(id)}
            />
          }
        />
      ))}
    </>
  );
}
