import { isStaff } from '@kursiva/core/contract/endpoint';
import type { LocalDate } from '@kursiva/core/rules/dates';
import { plusWeeks } from '@kursiva/core/rules/recurrence';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, IconButton, Row, useIsWide } from '@/components';
import { space } from '@/constants/theme';
import { BranchFilter } from '@/features/institution/BranchFilter';
import { useMembership } from '@/store/session';
import { FilterSheet } from './FilterSheet';
import type { CalendarView, Filters } from './useTimetable';

export interface CalendarControls {
  date: LocalDate;
  filters: Filters;
  onChange: (view: CalendarView) => void;
  onPlan: () => void;
}

/** The controls beside the calendar's title. */
export function CalendarActions({ date, filters, onChange, onPlan }: CalendarControls) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const staff = isStaff(useMembership().role);
  const [isFiltering, setIsFiltering] = useState(false);
  const filtersOn = [!isWide && filters.branchId, filters.teacher, filters.room].filter(
    Boolean,
  ).length;

  return (
    <Row gap={isWide ? space.small : space.tight}>
      {isWide && <BranchFilter />}
      <IconButton
        icon="chevron-back"
        label={t('calendar.previousWeek')}
        onPress={() => onChange({ date: plusWeeks(date, -1) })}
      />
      {isWide && <Chip label={t('common.today')} onPress={() => onChange({ date: undefined })} />}
      <IconButton
        icon="chevron-forward"
        label={t('calendar.nextWeek')}
        onPress={() => onChange({ date: plusWeeks(date, 1) })}
      />
      {staff && (
        <IconButton
          icon="options-outline"
          label={t('calendar.filter')}
          variant={filtersOn ? 'primary' : 'soft'}
          onPress={() => setIsFiltering(true)}
        />
      )}
      {staff && isWide && <Button small icon="add" label={t('calendar.plan')} onPress={onPlan} />}
      {isFiltering && (
        <FilterSheet
          filters={filters}
          date={date}
          onChange={onChange}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Row>
  );
}
