import { isStaff } from '@kursiva/core/contract/endpoint';
import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDisabledReason } from '@/api/useWrite';
import { Button, Columns, Text, toast } from '@/components';
import { ReasonSheet } from '@/components/form';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useMembership } from '@/store/session';
import type { LessonMarking } from './useMarking';

const ICONS_FIT_FROM = 375;
const USUAL_REASONS = ['teacherIll', 'studentIll', 'exam', 'weather'] as const;

export function ScheduledActions({ lesson, marking }: { lesson: Lesson; marking: LessonMarking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { role } = useMembership();
  const disabledReason = useDisabledReason('cancelLesson');
  const [cancelling, setCancelling] = useState(false);
  const fitsIcons = useWindowDimensions().width >= ICONS_FIT_FROM;
  const { roster } = lesson;
  const unmarked = roster.filter(({ mark }) => !mark);
  const disabled = Boolean(disabledReason);

  return (
    <>
      {unmarked.length > 0 && (
        <Button
          icon="checkmark-done"
          label={
            unmarked.length < roster.length
              ? t('lessons.othersPresent')
              : t('lessons.allPresent', { count: roster.length })
          }
          disabled={marking.disabled}
          onPress={() => marking.give(unmarked, 'present')}
        />
      )}
      <Columns least={130}>
        {isStaff(role) && (
          <Button
            small
            variant="secondary"
            icon={fitsIcons ? 'time-outline' : undefined}
            label={t('lessons.reschedule')}
            disabled={disabled}
            onPress={() => navigation.navigate('LessonEditor', { lessonId: lesson.id })}
          />
        )}
        <Button
          small
          variant="danger"
          icon={fitsIcons ? 'close-circle-outline' : undefined}
          label={t('lessons.cancel.action')}
          disabled={disabled}
          onPress={() => setCancelling(true)}
        />
      </Columns>
      {disabled && (
        <Text variant="small" tone="secondary" align="center">
          {marking.disabled ? disabledReason : t('lessons.onlyMarksOffline')}
        </Text>
      )}
      {cancelling && (
        <ReasonSheet
          endpoint="cancelLesson"
          input={{ id: lesson.id }}
          title={t('lessons.cancel.action')}
          subtitle={dotted(lesson.title, format.dateTime(lesson.start))}
          message={t(lesson.makeupOfId ? 'lessons.cancel.reopens' : 'lessons.cancel.adds', {
            count: roster.length,
          })}
          suggestions={USUAL_REASONS.map((reason) => t(`lessons.reasons.${reason}`))}
          submitLabel={t('lessons.cancel.action')}
          onDone={() => toast(t('lessons.cancel.done'))}
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
}
