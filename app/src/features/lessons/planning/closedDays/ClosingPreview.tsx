import type { Answer } from '@kursiva/core/contract';
import type { AffectedLesson } from '@kursiva/core/contract/affectedLesson';
import { dateOf, type LocalDate } from '@kursiva/core/rules/dates';
import { groupBy } from '@kursiva/core/rules/groupBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '@/api/useRead';
import { Card, Icon, ListRow, Notice, Skeleton } from '@/components';
import { Loaded } from '@/components/data';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { AffectedLessonRow } from '../AffectedLessonRow';

const MOST_LISTED_AT_FIRST = 12;

/** What closing will cancel, day by day. */
export function ClosingPreview({ preview }: { preview: Read<Answer<'previewClosedDays'>> }) {
  const format = useFormat();
  const { refusal } = preview;
  if (refusal?.code === 'already_closed' || refusal?.code === 'too_many_lessons_at_once') {
    return <Notice tone="danger" text={format.refusal(refusal)} />;
  }
  if (!preview.loading && !preview.data && !refusal) return null;
  return (
    <Loaded read={preview} skeleton={<Skeleton rows={1} />}>
      {({ lessons }) => <LostLessons lessons={lessons} />}
    </Loaded>
  );
}

function LostLessons({ lessons }: { lessons: AffectedLesson[] }) {
  const { t } = useTranslation();
  if (lessons.length === 0) return <Notice tone="success" text={t('planning.closed.noLessons')} />;
  const makeups = lessons.reduce((sum, lesson) => sum + lesson.students, 0);
  return (
    <>
      <Notice
        tone="warning"
        icon="repeat"
        title={t('planning.closed.lost', { count: lessons.length })}
        text={t('planning.closed.owed', { count: makeups })}
      />
      {[...groupBy(lessons, ({ start }) => dateOf(start))].map(([date, ofDay]) => (
        <LostDay
          key={date}
          date={date}
          lessons={ofDay}
          startsOpen={lessons.length <= MOST_LISTED_AT_FIRST}
        />
      ))}
    </>
  );
}

interface LostDayProps {
  date: LocalDate;
  lessons: AffectedLesson[];
  startsOpen: boolean;
}

function LostDay({ date, lessons, startsOpen }: LostDayProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const [opened, setOpened] = useState<boolean>();
  const isOpen = opened ?? startsOpen;
  return (
    <Card>
      <ListRow
        bare
        title={format.relativeDay(date, today)}
        subtitle={t('common.lessons', { count: lessons.length })}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="secondary" />}
        aria-expanded={isOpen}
        onPress={() => setOpened(!isOpen)}
      />
      {isOpen &&
        lessons.map((lesson) => (
          <AffectedLessonRow key={lesson.id} lesson={lesson} fact={lesson.teacherName} />
        ))}
    </Card>
  );
}
