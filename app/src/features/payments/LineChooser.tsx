import type { CollectionLine } from '@kursiva/core/contract/charges';
import { sumKurus } from '@kursiva/core/rules/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { Icon, ListRow, Stack } from '@/components';
import { space } from '@/constants/theme';
import { lineKey, remainingOf, withOtherLines } from '@/features/billing/lines';
import { useFormat } from '@/i18n/useFormat';
import { LineCheck } from './LineCheck';

interface LineChooserProps {
  studentId: string;
  /** The lines that the sheet was opened with. */
  opened: CollectionLine[];
  chosen: CollectionLine[];
  onChange: (chosen: CollectionLine[]) => void;
}

/** Which of a student's unpaid lines one payment is for. At least one stays chosen. */
export function LineChooser({ studentId, opened, chosen, onChange }: LineChooserProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [isOpen, setOpen] = useState(opened.length > 1);
  const unpaid = usePagedRead(
    'listCollections',
    { studentId, status: 'unpaid' },
    { all: true, persist: false },
  );
  const choices = withOtherLines(withOtherLines(chosen, opened), unpaid.data?.items ?? []);
  const others = choices.filter((line) => !chosen.includes(line));

  if (choices.length < 2) return null;
  if (!isOpen) {
    return (
      <ListRow
        bare
        title={t('payments.collect.others', { count: others.length })}
        subtitle={t('payments.collect.together', { amount: money(sumKurus(others, remainingOf)) })}
        trailing={<Icon name="chevron-down" tone="secondary" />}
        onPress={() => setOpen(true)}
      />
    );
  }

  function toggle(line: CollectionLine, isOn: boolean) {
    const next = choices.filter((choice) => (choice === line ? isOn : chosen.includes(choice)));
    if (next.length > 0) onChange(next);
  }

  return (
    <Stack gap={space.tight}>
      {choices.map((line) => (
        <LineCheck
          key={lineKey(line)}
          line={line}
          value={chosen.includes(line)}
          onChange={(isOn) => toggle(line, isOn)}
        />
      ))}
    </Stack>
  );
}
