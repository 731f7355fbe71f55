import type { RosterPlace } from '@kursiva/core/contract/lessonRecords';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, SectionHeader, Text, toast } from '@/components';
import { ReasonSheet } from '@/components/form';
import { PlaceCard } from './PlaceCard';
import type { ShownLesson } from './useLesson';
import type { LessonMarking } from './useMarking';

interface RosterProps {
  lesson: ShownLesson;
  marking: LessonMarking;
  waitingStudentIds: string[];
}

export function Roster({ lesson, marking, waitingStudentIds }: RosterProps) {
  const { t } = useTranslation();
  const [granting, setGranting] = useState<RosterPlace>();
  const { roster } = lesson;
  const marked = roster.filter(({ mark }) => mark).length;
  if (roster.length === 0)
    return <EmptyState icon="people-outline" text={t('lessons.nobodyOnRoster')} />;

  return (
    <>
      <SectionHeader title={t('lessons.attendance')} trailing={`${marked}/${roster.length}`} />
      {roster.map((place) => (
        <PlaceCard
          key={place.studentId}
          lesson={lesson}
          place={place}
          marking={marking}
          waiting={waitingStudentIds.includes(place.studentId)}
          onGrant={() => setGranting(place)}
        />
      ))}
      {marked > 0 && !marking.disabled && (
        <Text variant="small" tone="secondary" align="center">
          {t('lessons.clearHint')}
        </Text>
      )}
      {granting && (
        <ReasonSheet
          endpoint="grantMakeup"
          input={{ lessonId: lesson.id, studentId: granting.studentId }}
          title={t('lessons.grant.action')}
          subtitle={granting.name}
          message={t('lessons.grant.message')}
          suggestions={[t('lessons.reasons.studentIll'), t('lessons.reasons.exam')]}
          submitLabel={t('lessons.grant.submit')}
          submitVariant="primary"
          onDone={() => toast(t('lessons.grant.done'))}
          onClose={() => setGranting(undefined)}
        />
      )}
    </>
  );
}
