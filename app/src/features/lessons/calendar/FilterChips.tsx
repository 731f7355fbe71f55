import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, useIsWide } from '@/components';
import { NO_ROOM, type CalendarView, type Filters } from './useTimetable';

interface FilterChipsProps {
  filters: Filters;
  onChange: (view: CalendarView) => void;
}

/** A desk has room for every teacher; a phone shows only the filters that are on. */
export function FilterChips({
  filters: { teachers = [], teacher, room },
  onChange,
}: FilterChipsProps) {
  const { t } = useTranslation();
  const listsTeachers = useIsWide() && teachers.length > 0;
  if (!listsTeachers && !teacher && !room) return null;

  const removable = (name: string, without: CalendarView) => (
    <Chip
      tone="accent"
      label={name}
      iconAfter="close"
      aria-label={t('calendar.removeFilter', { name })}
      onPress={() => onChange(without)}
    />
  );
  return (
    <ChipRow>
      {room && removable(room, NO_ROOM)}
      {listsTeachers
        ? [{ id: undefined, name: t('calendar.allTeachers') }, ...teachers].map(({ id, name }) => (
            <Chip
              key={id ?? ''}
              label={name}
              selected={id === teacher?.id}
              onPress={() => onChange({ teacherId: id })}
            />
          ))
        : teacher && removable(teacher.name, { teacherId: undefined })}
    </ChipRow>
  );
}
