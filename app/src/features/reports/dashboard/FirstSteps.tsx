import { FIRST_STEPS, type FirstStep } from '@kursiva/core/contract/homes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, ListRow, ProgressBar, Row, Stack, Tag, Text } from '@/components';
import { colors, tones } from '@/constants/theme';
import { useBranches, useBranchId } from '@/features/institution/useBranches';
import { CardTitle } from '../CardTitle';

/** Leads a new owner to a first lesson. Rooms may be skipped, since a lesson needs none. */
export function FirstSteps({ taken }: { taken: FirstStep[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const firstBranch = useBranches()?.[0];
  const branchId = useBranchId() ?? firstBranch?.id;
  const next = FIRST_STEPS.find(
    (step) => !taken.includes(step) && (step !== 'rooms' || taken.length === 0),
  );
  const hasPeople = taken.includes('teacher') && taken.includes('student');
  const openers = {
    rooms: branchId ? () => navigation.navigate('BranchEditor', { branchId }) : undefined,
    teacher: () => navigation.navigate('TeacherEditor'),
    student: () => navigation.navigate('StudentEditor'),
    lesson: hasPeople ? () => navigation.navigate('LessonEditor') : undefined,
  };

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Stack grow>
          <CardTitle title={t('homes.firstSteps.title')} note={t('homes.firstSteps.note')} />
        </Stack>
        <Text variant="strong" tabular>
          {t('homes.firstSteps.progress', { done: taken.length, total: FIRST_STEPS.length })}
        </Text>
      </Row>
      <ProgressBar value={taken.length / FIRST_STEPS.length} />
      {FIRST_STEPS.map((step, index) => {
        const title = t(`homes.firstSteps.${step}.title`);
        const waits = step === 'lesson' && !hasPeople;
        return taken.includes(step) ? (
          <ListRow
            key={step}
            bare
            title={title}
            tone="secondary"
            leading={
              <View style={[styles.disc, styles.taken]}>
                <Icon name="checkmark" size={18} tone="accent" />
              </View>
            }
            trailing={<Tag label={t('homes.firstSteps.done')} tone="accent" />}
          />
        ) : (
          <ListRow
            key={step}
            bare
            title={title}
            subtitle={t(waits ? 'homes.firstSteps.lessonWaits' : `homes.firstSteps.${step}.hint`)}
            tone={waits ? 'secondary' : undefined}
            leading={
              <View aria-hidden style={[styles.disc, step === next && styles.next]}>
                <Text
                  variant="smallStrong"
                  tone={step === next ? 'inverse' : 'secondary'}
                  allowFontScaling={false}
                >
                  {index + 1}
                </Text>
              </View>
            }
            onPress={openers[step]}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingVertical: 16 },
  disc: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  next: { borderColor: colors.ink, backgroundColor: colors.ink },
  taken: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
});
