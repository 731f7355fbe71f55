import type { CoverLesson } from '@kursiva/core/rules/cover';
import { groupBy, type NonEmpty } from '@kursiva/core/rules/groupBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, SectionHeader, Text } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { AffectedLessonRow } from '../AffectedLessonRow';
import { TakerSelect, type CoverProps } from './TakerSelect';

/** A choice for all the lessons at once, then for each series, then for each lesson. */
export function CoverList(cover: CoverProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { lessons } = cover.preview;
  const undecided = lessons.filter(({ id }) => !cover.picks[id]);
  if (lessons.length === 0) return null;
  const series = [...groupBy(lessons, (lesson) => lesson.seriesId ?? lesson.id)];

  return (
    <>
      <SectionHeader
        title={t('planning.cover.lessons')}
        trailing={<Text variant="strong">{format.count(lessons.length)}</Text>}
      />
      {series.length > 1 && (
        <TakerSelect
          {...cover}
          lessons={lessons}
          label={t('planning.cover.forAll', { count: lessons.length })}
          hint={t('planning.cover.forAllHint')}
        />
      )}
      {undecided.length > 0 && undecided.length < lessons.length && (
        <TakerSelect
          {...cover}
          lessons={undecided}
          label={t('planning.cover.forRest', { count: undecided.length })}
        />
      )}
      {series.map(([key, ofSeries]) => (
        <SeriesCard key={key} {...cover} lessons={ofSeries} />
      ))}
    </>
  );
}

function SeriesCard({ lessons, ...cover }: CoverProps & { lessons: NonEmpty<CoverLesson> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const [isSpread, setIsSpread] = useState(false);
  const [first, ...later] = lessons;
  const last = later.at(-1);

  return (
    <Card aria-label={first.title}>
      <AffectedLessonRow
        lesson={first}
        caption={format.weekdayShort(first.start)}
        fact={
          last
            ? `${t('common.lessons', { count: lessons.length })} · ${format.dateRange(first.start, last.start)}`
            : format.shortDate(first.start, today)
        }
      />
      {isSpread ? (
        lessons.map((lesson) => (
          <TakerSelect
            key={lesson.id}
            {...cover}
            lessons={[lesson]}
            label={format.relativeDateTime(lesson.start, today)}
          />
        ))
      ) : (
        <TakerSelect {...cover} lessons={lessons} label={t('planning.cover.goesTo')} />
      )}
      {last && (
        <Button
          small
          variant="plain"
          iconAfter={isSpread ? 'chevron-up' : 'chevron-down'}
          label={t(isSpread ? 'planning.cover.together' : 'planning.cover.oneByOne')}
          onPress={() => setIsSpread(!isSpread)}
        />
      )}
    </Card>
  );
}
