import { isStaff } from '@kursiva/core/contract/endpoint';
import { localDate } from '@kursiva/core/contract/fields';
import { at, mondayOf, plusDays, timeAt, type LocalDate } from '@kursiva/core/rules/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Read } from '@/api/useRead';
import { Screen, Skeleton, Stack, useIsWide } from '@/components';
import { Loaded } from '@/components/data';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/store/clock';
import { useMembership } from '@/store/session';
import { CalendarActions } from './CalendarActions';
import { ClosedDayNotice } from './ClosedDayNotice';
import { NoLessons, NoTeachers } from './emptyStates';
import { FilterChips } from './FilterChips';
import { FloatingActions } from './FloatingActions';
import { Grid } from './Grid';
import { dayColumns, hoursShown, teacherColumns, type Column, type Timetable } from './timetable';
import { NO_ROOM, useFilters, useTimetable, type CalendarView, type Filters } from './useTimetable';
import { WeekTiles } from './WeekTiles';

const NOTHING_YET: Timetable = { lessons: [], teachers: [], branches: [], closedDays: [] };

/** Holds the read hooks, which re-render on every focus change, apart from the memoised grid. */
export function CalendarScreen({ navigation, route }: ScreenProps<'Calendar'>) {
  const { today } = useNow();
  const view = route.params ?? {};
  const date = localDate.safeParse(view.date).data ?? today;
  const filters = useFilters(view);
  const read = useTimetable(mondayOf(date), filters);
  return (
    <CalendarContent
      navigation={navigation}
      date={date}
      focusedLessonId={view.lessonId}
      filters={filters}
      read={read}
    />
  );
}

interface CalendarContentProps extends Pick<ScreenProps<'Calendar'>, 'navigation'> {
  date: LocalDate;
  focusedLessonId: string | undefined;
  filters: Filters;
  read: Read<Timetable>;
}

function CalendarContent({
  navigation,
  date,
  focusedLessonId,
  filters,
  read,
}: CalendarContentProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const staff = isStaff(useMembership().role);

  const monday = mondayOf(date);
  const timetable = read.data ?? NOTHING_YET;
  const week = Array.from({ length: 7 }, (_, day) => plusDays(monday, day));
  const days = dayColumns(timetable, week);
  const showsWeek = !staff || Boolean(filters.teacher ?? filters.room);
  const columns = showsWeek
    ? days
    : days.flatMap((day) => (day.date === date ? teacherColumns(timetable, day) : []));

  const show = (change: CalendarView) => navigation.setParams({ lessonId: undefined, ...change });
  const filtered = {
    branchId: filters.roomBranch?.id ?? filters.branchId,
    teacherId: filters.teacher?.id,
    room: filters.room,
  };
  const planAt = (column: Column, minute: number) =>
    navigation.navigate('LessonEditor', {
      ...filtered,
      teacherId: column.teacher?.id ?? filtered.teacherId,
      start: at(column.date, timeAt(minute)),
    });
  const openColumn = (column: Column) =>
    show({ date: column.date, teacherId: column.teacher?.id, ...NO_ROOM });
  const controls = {
    date,
    filters,
    onChange: show,
    onPlan: () => navigation.navigate('LessonEditor', { ...filtered, date }),
  };

  const isEmpty = columns.every(({ live }) => live.length === 0);
  const isClosed = columns.every(({ closure }) => closure);
  const grid = (
    <Stack grow style={styles.edgeToEdge}>
      <Grid
        columns={columns}
        hours={hoursShown(timetable.branches, days)}
        focus={{
          key: JSON.stringify([date, filtered, focusedLessonId]),
          date,
          lessonId: focusedLessonId,
        }}
        namesTeachers={Boolean(filters.room)}
        onPlan={staff ? planAt : undefined}
        onOpenColumn={staff ? openColumn : undefined}
      />
      {isEmpty && !isClosed && <NoLessons />}
      <FloatingActions {...controls} columns={columns} />
    </Stack>
  );
  const withoutColumns = filters.teachers ? <NoTeachers /> : <Skeleton />;

  return (
    <Screen
      title={t('calendar.title')}
      subtitle={format.dateRange(monday, plusDays(monday, 6))}
      actions={<CalendarActions {...controls} />}
      scroll={false}
      fullWidth
    >
      <FilterChips {...controls} />
      {!(isWide && showsWeek) && (
        <WeekTiles
          days={days}
          isLoaded={read.data !== undefined}
          chosen={date}
          onChoose={(chosen) => show({ date: chosen })}
        />
      )}
      <ClosedDayNotice timetable={timetable} dates={showsWeek ? week : [date]} />
      <Loaded read={read}>{() => (columns.length > 0 ? grid : withoutColumns)}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.gutter, marginTop: -space.small },
});
