import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Row, Stack, useIsWide } from '@/components';
import { space } from '@/constants/theme';
import type { CalendarControls } from './CalendarActions';
import { NO_ROOM, type CalendarView } from './useTimetable';

/** A desk has room for every teacher; a phone shows only the filters that are on. */
export function FilterChips({
  date,
  filters: { teachers = [], teacher, room },
  onChange,
}: CalendarControls) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();

  const removable = (name: string, without: CalendarView) => (
    <Chip
      tone="accent"
      label={name}
      iconAfter="close"
      aria-label={t('calendar.removeFilter', { name })}
      onPress={() => onChange(without)}
    />
  );
  const away = teacher && (
    <Chip
      icon="swap-horizontal"
      label={t('planning.away.title')}
      onPress={() => navigation.navigate('TeacherAway', { teacherId: teacher.id, date })}
    />
  );

  if (isWide && teachers.length > 0) {
    return (
      <Row gap={space.section} align="flex-start">
        <Stack grow>
          <ChipRow>
            {room && removable(room, NO_ROOM)}
            {[{ id: undefined, name: t('calendar.allTeachers') }, ...teachers].map(
              ({ id, name }) => (
                <Chip
                  key={id ?? ''}
                  label={name}
                  selected={id === teacher?.id}
                  onPress={() => onChange({ teacherId: id })}
                />
              ),
            )}
          </ChipRow>
        </Stack>
        {away && <ChipRow>{away}</ChipRow>}
      </Row>
    );
  }
  if (!teacher && !room) return null;
  return (
    <ChipRow>
      {teacher && removable(teacher.name, { teacherId: undefined })}
      {room && removable(room, NO_ROOM)}
      {away}
    </ChipRow>
  );
}
