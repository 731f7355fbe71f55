import { Stack, Text } from '@/components';

export function CardTitle({ title, note }: { title: string; note: string }) {
  return (
    <Stack gap={0}>
      <Text role="heading" aria-level={2} variant="section">
        {title}
      </Text>
      <Text variant="small" tone="secondary">
        {note}
      </Text>
    </Stack>
  );
}
