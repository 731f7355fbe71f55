import type { CoverPreview } from '@kursiva/core/contract/teacherAway';
import {
  lessonsOpenTo,
  picksFor,
  POOL,
  sharesOf,
  type CoverLesson,
  type Picks,
} from '@kursiva/core/rules/cover';
import { useTranslation } from 'react-i18next';
import { SelectField, type SelectOption } from '@/components';

export interface CoverProps {
  preview: CoverPreview;
  picks: Picks;
  /** Gets only the picks that change. */
  onPick: (picks: Picks) => void;
}

interface TakerSelectProps extends CoverProps {
  lessons: readonly CoverLesson[];
  label: string;
  hint?: string;
}

/** Sends some lessons to the pool or to a colleague; whoever is free for the most comes first. */
export function TakerSelect({ preview, picks, onPick, lessons, label, hint }: TakerSelectProps) {
  const { t } = useTranslation();
  const total = lessons.length;
  const availability = (free: number) =>
    free < total
      ? t('planning.cover.freeForSome', { free, total })
      : t(total > 1 ? 'planning.cover.freeForAll' : 'planning.cover.free');

  const colleagues = preview.substitutes
    .map(({ id, name }) => ({ id, name, free: lessonsOpenTo(preview, id, lessons).length }))
    .filter(({ free }) => free > 0)
    .sort((a, b) => b.free - a.free);
  const options: SelectOption<string>[] = [
    {
      value: POOL,
      label: t('planning.cover.pool'),
      detail: t('planning.cover.poolDetail'),
      icon: 'repeat',
    },
    ...colleagues.map(({ id, name, free }): SelectOption<string> => ({
      value: id,
      label: name,
      detail: availability(free),
      icon: 'person-outline',
    })),
    {
      value: preview.teacherId,
      label: t('planning.cover.keep'),
      detail: t('planning.cover.keepDetail'),
      icon: 'remove-circle-outline',
    },
  ];

  const shares = sharesOf(picks, lessons);
  const nameOf = (taker: string | undefined) =>
    options.find(({ value }) => value === taker)?.label ?? t('planning.cover.undecided');
  const split = shares
    .map(({ taker, lessonIds }) => `${nameOf(taker)}: ${lessonIds.length}`)
    .join(' · ');
  const isSplit = shares.length > 1;
  const advice = colleagues.length === 0 ? t('planning.cover.nobodyFree') : hint;

  return (
    <SelectField
      label={label}
      hint={isSplit ? split : advice}
      options={options}
      value={isSplit ? null : shares[0]?.taker}
      valueLabel={isSplit ? t('planning.cover.split') : undefined}
      onChange={(taker) => onPick(picksFor(preview, taker, lessons))}
    />
  );
}
