import { MARKS, type AttendanceSummary } from '@kursiva/core/contract/lessonRecords';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text } from '@/components';
import { colors, space, tones } from '@/constants/theme';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';

interface AttendanceCardProps {
  summary: AttendanceSummary;
  onPress?: () => unknown;
}

/** A student's attendance rate, its counts, and a strip of the latest marks. */
export function AttendanceCard({ summary, onPress }: AttendanceCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const counts = MARKS.filter((mark) => summary[mark] > 0).map((mark) =>
    t(`lessonRow.counts.${mark}`, { value: format.count(summary[mark]) }),
  );
  return (
    <Card onPress={onPress}>
      <Row gap={10}>
        {summary.rate !== null && (
          <Text variant="title" style={styles.rate}>
            {format.percent(summary.rate)}
          </Text>
        )}
        <Text variant="small" tone="secondary" grow>
          {dotted(...counts) || t('lessonRow.noMarks')}
        </Text>
      </Row>
      {summary.recent.length > 0 && (
        <Row aria-hidden gap={space.tight}>
          {summary.recent.map((mark, position) => (
            <View key={position} style={[styles.mark, styles[mark]]} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rate: { flexShrink: 0 },
  mark: { flex: 1, maxWidth: 48, height: 10, borderRadius: 3 },
  present: { backgroundColor: colors.accent },
  absent: { backgroundColor: tones.danger.text },
  excused: { backgroundColor: colors.muted },
});
