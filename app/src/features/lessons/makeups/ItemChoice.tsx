import type { MakeupItem } from '@kursiva/core/contract/lessonRecords';
import { CheckRow, Stack } from '@/components';
import { useFormat } from '@/i18n/useFormat';

interface ItemChoiceProps {
  items: MakeupItem[];
  value: string[];
  onChange: (itemIds: string[]) => void;
}

/** Which of a group's students an action is for: at least one. It draws nothing for a single item. */
export function ItemChoice({ items, value, onChange }: ItemChoiceProps) {
  const format = useFormat();
  if (items.length < 2) return null;
  return (
    <Stack gap={0}>
      {items.map(({ id, studentName }) => (
        <CheckRow
          key={id}
          label={format.studentName(studentName)}
          value={value.includes(id)}
          disabled={value.length === 1 && value.includes(id)}
          onChange={(chosen) =>
            onChange(chosen ? [...value, id] : value.filter((other) => other !== id))
          }
        />
      ))}
    </Stack>
  );
}
