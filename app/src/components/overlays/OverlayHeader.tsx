import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Row, Stack, useIsNarrow } from '@/components/layout';
import { Text } from '@/components/Text';

export interface OverlayHeaderProps {
  title: string;
  subtitle?: string;
  /** Stands before the title, usually an `Avatar`. */
  leading?: ReactNode;
  onClose: () => void;
}

export function OverlayHeader({ title, subtitle, leading, onClose }: OverlayHeaderProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Row gap={10}>
      {leading}
      <Stack grow gap={0}>
        <Text
          role="heading"
          aria-level={2}
          variant={isNarrow ? 'section' : 'heading'}
          numberOfLines={3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <IconButton icon="close" label={t('kit.close')} onPress={onClose} />
    </Row>
  );
}
