import type { PricedLesson } from '@kursiva/core/contract/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow, Icon, ListRow, Stack } from '@/components';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';

/** More would push the choice of plan out of sight. */
const MOST_SHOWN_AT_FIRST = 4;

interface LessonChooserProps {
  lessons: PricedLesson[];
  chosenIds: string[];
  onChange: (chosenIds: string[]) => void;
}

export function LessonChooser({ lessons, chosenIds, onChange }: LessonChooserProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const areMany = lessons.length > MOST_SHOWN_AT_FIRST;
  const [isOpen, setOpen] = useState(!areMany);

  if (!isOpen) {
    return (
      <ListRow
        title={t('common.lessons', { count: lessons.length })}
        subtitle={t('plans.pricing.chooseSome')}
        trailing={<Icon name="chevron-down" tone="secondary" />}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <Stack gap={0}>
      {areMany && (
        <CheckRow
          label={t('common.all')}
          value={chosenIds.length === lessons.length}
          onChange={(isOn) => onChange(isOn ? lessons.map((lesson) => lesson.lessonId) : [])}
        />
      )}
      {lessons.map(({ lessonId, start, teacherName, durationMin }) => (
        <CheckRow
          key={lessonId}
          label={format.relativeDateTime(start, today)}
          hint={dotted(teacherName, format.duration(durationMin))}
          value={chosenIds.includes(lessonId)}
          onChange={(isOn) =>
            onChange(isOn ? [...chosenIds, lessonId] : chosenIds.filter((id) => id !== lessonId))
          }
        />
      ))}
    </Stack>
  );
}
