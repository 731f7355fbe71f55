import {
  daysBetween,
  firstDayOf,
  lastDayOf,
  mondayOf,
  monthOf,
  plusDays,
  type LocalDate,
  type LocalMonth,
} from '@kursiva/core/rules/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Tag, Text, useIsNarrow } from '@/components';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import { CHARGE_TONES } from '../ChargeStatusTag';
import { DayCell, STANDING_ICONS } from './DayCell';
import type { ReceivableDay } from './receivable';

function weeksOf(month: LocalMonth): LocalDate[][] {
  const monday = mondayOf(firstDayOf(month));
  const length = Math.floor(daysBetween(monday, lastDayOf(month)) / 7) + 1;
  return Array.from({ length }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => plusDays(monday, week * 7 + day)),
  );
}

interface MonthGridProps {
  month: LocalMonth;
  days: ReceivableDay[];
  chosen: LocalDate | undefined;
  onChoose: (date: LocalDate) => void;
}

export function MonthGrid({ month, days, chosen, onChoose }: MonthGridProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const weeks = weeksOf(month);
  return (
    <Stack gap={space.tight} style={isNarrow && styles.narrowGrid}>
      <Row gap={space.tight}>
        {weeks[0]?.map((date) => (
          <Text key={date} grow variant="tag" tone="secondary" align="center">
            {format.weekdayShort(date)}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap={space.tight} align="stretch">
          {week.map((date) => (
            <Stack key={date} grow>
              {monthOf(date) === month && (
                <DayCell
                  date={date}
                  due={days.find((day) => day.date === date)}
                  chosen={date === chosen}
                  onPress={() => onChoose(date)}
                />
              )}
            </Stack>
          ))}
        </Row>
      ))}
      <Row wrap gap={6} justify="center" style={styles.legend}>
        {(['overdue', 'pending', 'paid'] as const).map((standing) => (
          <Tag
            key={standing}
            icon={STANDING_ICONS[standing]}
            tone={CHARGE_TONES[standing]}
            label={t(`charges.status.${standing}`)}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Extends into the gutters, so that each cell with its hit slop is 44 points wide at 320.
  narrowGrid: { marginHorizontal: -space.gap },
  legend: { paddingTop: space.tight },
});
