import { isStaff } from '@kursiva/core/contract/endpoint';
import { MARKS, type RosterPlace } from '@kursiva/core/contract/lessonRecords';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDisabledReason } from '@/api/useWrite';
import { Avatar, Button, Card, ListRow, Segmented, Tag } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useMembership } from '@/store/session';
import { LESSON_TONES } from '../LessonRow';
import type { ShownLesson } from './useLesson';
import { grantedItem, type LessonMarking } from './useMarking';

interface PlaceCardProps {
  lesson: ShownLesson;
  place: RosterPlace;
  marking: LessonMarking;
  waiting: boolean;
  onGrant: () => void;
}

export function PlaceCard({ lesson, place, marking, waiting, onGrant }: PlaceCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { role } = useMembership();
  const disabledReason = useDisabledReason('grantMakeup');
  const { studentId, mark } = place;
  const name = format.studentName(place.name);
  const isDeleted = place.name === '';
  const mayGrant =
    isStaff(role) &&
    !isDeleted &&
    mark === 'excused' &&
    lesson.makeups &&
    !grantedItem(lesson, place);

  return (
    <Card>
      <ListRow
        bare
        leading={<Avatar name={name} />}
        title={name}
        trailing={
          waiting && <Tag tone="warning" icon="time-outline" label={t('lessonRow.waiting')} />
        }
        onPress={isDeleted ? undefined : () => navigation.navigate('StudentFile', { studentId })}
      />
      <Segmented
        label={name}
        options={MARKS.map((value) => ({
          value,
          label: t(`lessonRow.${value}`),
          tone: LESSON_TONES[value],
        }))}
        value={mark}
        disabled={marking.disabled}
        onChange={(chosen) => marking.give([place], chosen === mark ? null : chosen)}
      />
      {mayGrant && (
        <Button
          small
          variant="secondary"
          icon="repeat"
          label={t('lessons.grant.action')}
          disabledReason={disabledReason}
          onPress={onGrant}
        />
      )}
    </Card>
  );
}
