import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, PillSelect, useIsWide } from '@/components';
import type { CalendarControls } from './CalendarActions';
import { NO_ROOM, type CalendarView } from './useTimetable';

/** More teachers than this are searched for, rather than scrolled through. */
const MOST_CHIPS = 8;

/** A desk has room to choose a teacher; a phone shows only the filters that are on. */
export function FilterChips({
  date,
  filters: { teachers = [], teacher, room },
  onChange,
}: CalendarControls) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offersTeachers = useIsWide() && teachers.length > 0;
  if (!offersTeachers && !teacher && !room) return null;

  const removable = (name: string, without: CalendarView) => (
    <Chip
      tone="accent"
      label={name}
      iconAfter="close"
      aria-label={t('calendar.removeFilter', { name })}
      onPress={() => onChange(without)}
    />
  );
  const chosen = teacher?.id ?? null;
  const choose = (id: string | null) => onChange({ teacherId: id ?? undefined });
  const options = [
    { value: null, label: t('calendar.allTeachers') },
    ...teachers.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const teacherChoice =
    teachers.length > MOST_CHIPS ? (
      <PillSelect label={t('common.teacher')} options={options} value={chosen} onChange={choose} />
    ) : (
      options.map(({ value, label }) => (
        <Chip
          key={value ?? ''}
          label={label}
          selected={value === chosen}
          onPress={() => choose(value)}
        />
      ))
    );

  return (
    <ChipRow>
      {offersTeachers
        ? teacherChoice
        : teacher && removable(teacher.name, { teacherId: undefined })}
      {room && removable(room, NO_ROOM)}
      {teacher && (
        <Chip
          icon="swap-horizontal"
          label={t('planning.away.title')}
          onPress={() => navigation.navigate('TeacherAway', { teacherId: teacher.id, date })}
        />
      )}
    </ChipRow>
  );
}
