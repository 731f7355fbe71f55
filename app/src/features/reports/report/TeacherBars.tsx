import type { Report } from '@kursiva/core/contract/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, ProgressBar, Row, Stack, Text } from '@/components';
import { colors, space } from '@/constants/theme';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { Disclosure } from '../Disclosure';
import { CardTitle } from '../CardTitle';

const SHOWN_AT_FIRST = 8;

export function TeacherBars({ teachers }: Pick<Report, 'teachers'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const most = Math.max(1, ...teachers.map(({ done }) => done));

  return (
    <Card>
      <CardTitle
        title={t('reports.perTeacher')}
        note={t(teachers.length > 0 ? 'reports.perTeacherNote' : 'reports.noLessons')}
      />
      {teachers.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map((teacher) => {
        const { id, name, done, minutesDone, cancelled } = teacher;
        const details = dotted(
          minutesDone > 0 && format.hours(minutesDone),
          cancelled > 0 && t('reports.cancelled', { value: format.count(cancelled) }),
        );
        return (
          <Stack
            key={id}
            role="group"
            accessible
            aria-label={dotted(name, t('common.lessons', { count: done }), details)}
            gap={space.tight}
          >
            <Row align="flex-end">
              <View style={styles.name}>
                <Text variant="medium">{name}</Text>
                <Text variant="caption" tone="secondary">
                  {details}
                </Text>
              </View>
              <Text variant="strong" tabular>
                {format.count(done)}
              </Text>
            </Row>
            <ProgressBar value={done / most} color={colors.ink} />
          </Stack>
        );
      })}
      {teachers.length > SHOWN_AT_FIRST && (
        <>
          <Divider />
          <Disclosure
            label={t('reports.allTeachers', { count: teachers.length })}
            open={showsAll}
            onChange={setShowsAll}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.small,
  },
});
