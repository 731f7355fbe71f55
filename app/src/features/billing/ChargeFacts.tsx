import type { Charge } from '@kursiva/core/contract/charges';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Columns, Divider, KeyValue, Text } from '@/components';
import { useBranches } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { useChargeWords } from './useChargeWords';

/** Why a charge exists, with the ways to the lesson and the student behind it. */
export function ChargeFacts({ charge }: { charge: Charge }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useChargeWords();
  const navigation = useNavigation();
  const { today } = useNow();
  const branch = useBranches()?.find(({ id }) => id === charge.branchId);
  const { origin, studentId, lastReminderAt } = charge;
  const hasFile = words.reader === 'staff' && charge.studentName !== '';

  return (
    <Card>
      <Text>{words.why(origin)}</Text>
      <Divider />
      {charge.planLabel ? (
        <KeyValue label={t('charges.detail.plan')} value={charge.planLabel} />
      ) : null}
      <KeyValue
        label={t(`charges.${words.reader}.dueDate`)}
        value={format.dateLong(charge.dueDate)}
        tone={charge.status === 'overdue' ? 'danger' : undefined}
      />
      {branch && <KeyValue label={t('common.branch')} value={branch.name} />}
      {words.reader === 'staff' && lastReminderAt !== null && (
        <KeyValue
          label={t('charges.detail.lastReminder')}
          value={format.relativeDateTime(lastReminderAt, today)}
        />
      )}
      {(origin.kind === 'lesson' || hasFile) && (
        <Columns>
          {origin.kind === 'lesson' && (
            <Button
              small
              variant="secondary"
              icon="calendar-outline"
              label={t('charges.detail.openLesson')}
              onPress={() => navigation.navigate('LessonDetail', { lessonId: origin.lessonId })}
            />
          )}
          {hasFile && (
            <Button
              small
              variant="secondary"
              icon="person-outline"
              label={t('charges.detail.openStudent')}
              onPress={() =>
                navigation.navigate('StudentFile', { studentId, screen: 'StudentPlan' })
              }
            />
          )}
        </Columns>
      )}
    </Card>
  );
}
