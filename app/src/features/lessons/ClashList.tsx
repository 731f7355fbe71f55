import type { Clash } from '@kursiva/core/contract/lessonRecords';
import { groupBy, type NonEmpty } from '@kursiva/core/rules/groupBy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Stack, Text } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';

const SHOWN_AT_FIRST = 3;
const KINDS = ['teacher', 'room', 'student'] as const;

/** One lesson that is in the way can hold the teacher, the room and many students at once. */
const byLessonInTheWay = (clashes: readonly Clash[]) => [
  ...groupBy(clashes, ({ lessonId, start, durationMin }) => `${lessonId} ${start} ${durationMin}`),
];

interface ClashListProps {
  clashes: readonly Clash[];
  title?: string;
  /** Ways out, under the list. */
  children?: ReactNode;
}

/** When each clash is, who or what is busy, and with whom. It draws nothing for no clashes. */
export function ClashList({ clashes, title, children }: ClashListProps) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const lessons = byLessonInTheWay(clashes);
  if (lessons.length === 0) return null;
  const shown = showsAll ? lessons : lessons.slice(0, SHOWN_AT_FIRST);

  return (
    <Notice tone="danger" title={title ?? t('lessonEditor.clashesWith', { count: lessons.length })}>
      {shown.map(([key, busy]) => (
        <LessonInTheWay key={key} busy={busy} />
      ))}
      {shown.length < lessons.length && (
        <Button
          small
          variant="plain"
          iconAfter="chevron-down"
          label={t('lessonEditor.showMore', { count: lessons.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {children}
    </Notice>
  );
}

function LessonInTheWay({ busy }: { busy: NonEmpty<Clash> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const [{ start, durationMin }] = busy;

  const sentenceFor = (kind: Clash['kind']) => {
    const ofKind = busy.filter((clash) => clash.kind === kind);
    const names = [...new Set(ofKind.map(({ name }) => name))];
    if (names.length === 0) return [];
    const withName = ofKind[0]?.withName;
    const words = { name: names.join(', '), count: names.length, withName };
    return t(withName ? `lessonEditor.busy.${kind}` : 'lessonEditor.busy.unseen', words);
  };

  return (
    <Stack gap={0}>
      <Text variant="smallStrong">
        {`${format.shortDay(start, today)} · ${format.timeRange(start, durationMin)}`}
      </Text>
      {KINDS.flatMap(sentenceFor).map((sentence) => (
        <Text key={sentence} variant="small">
          {sentence}
        </Text>
      ))}
    </Stack>
  );
}
