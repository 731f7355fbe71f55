import type { LocalDate } from '@kursiva/core/rules/dates';
import { useTranslation } from 'react-i18next';
import { Button, DateField, SelectField, Sheet } from '@/components';
import { useBranches } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import { prefer } from '@/store/preferences';
import { NO_ROOM, type CalendarView, type Filters } from './useTimetable';

interface FilterSheetProps {
  filters: Filters;
  date: LocalDate;
  onChange: (view: CalendarView) => void;
  onClose: () => void;
}

/** Each choice takes effect at once, behind the sheet. */
export function FilterSheet({ filters, date, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const allBranches = useBranches() ?? [];
  const { branchId, branches, teachers = [], teacher, room, roomBranch } = filters;
  const optionsOf = (all: string, records: { id: string; name: string }[]) => [
    { value: null, label: all },
    ...records.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const rooms = branches.flatMap((branch) =>
    branch.rooms.map((name) => ({
      value: `${branch.id} ${name}`,
      label: name,
      detail: branches.length > 1 ? branch.name : undefined,
      view: { room: name, roomBranchId: branch.id },
    })),
  );

  return (
    <Sheet title={t('calendar.filter')} onClose={onClose}>
      {allBranches.length > 1 && (
        <SelectField
          label={t('common.branch')}
          options={optionsOf(t('common.allBranches'), allBranches)}
          value={branchId ?? null}
          onChange={(chosen) => prefer({ branchId: chosen })}
        />
      )}
      <SelectField
        label={t('common.teacher')}
        options={optionsOf(t('calendar.allTeachers'), teachers)}
        value={teacher?.id ?? null}
        onChange={(chosen) => onChange({ teacherId: chosen ?? undefined })}
      />
      <SelectField
        label={t('common.room')}
        options={[{ value: '', label: t('calendar.allRooms') }, ...rooms]}
        value={roomBranch ? `${roomBranch.id} ${room}` : ''}
        onChange={(chosen) =>
          onChange(rooms.find(({ value }) => value === chosen)?.view ?? NO_ROOM)
        }
      />
      <DateField
        label={t('calendar.goToDate')}
        value={date}
        display={format.dayWithYear}
        onChange={(chosen) => onChange({ date: chosen })}
      />
      <Button label={t('calendar.showCalendar')} onPress={onClose} />
      <Button
        small
        variant="plain"
        label={t('calendar.clearFilters')}
        onPress={() => {
          prefer({ branchId: null });
          onChange({ teacherId: undefined, ...NO_ROOM });
          onClose();
        }}
      />
    </Sheet>
  );
}
