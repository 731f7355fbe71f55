import { Card, Text } from '@/components';

/** Stands in for a short list, where a whole empty state would outweigh the rest of a home. */
export function EmptySection({ text }: { text: string }) {
  return (
    <Card>
      <Text variant="small" tone="secondary">
        {text}
      </Text>
    </Card>
  );
}
