import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Stack } from '@/components/layout';
import { colors, radius } from '@/constants/theme';

interface SkeletonProps {
  rows?: number;
  height?: number;
  /** Starts with a block where the summary card will be. */
  summary?: boolean;
}

export function Skeleton({ rows = 5, height = 64, summary }: SkeletonProps) {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('kit.loading')}>
      {summary && <View style={[styles.block, styles.summary]} />}
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.block, { height, opacity: 1 - row / (rows + 1) }]}>
          <View style={[styles.line, styles.long]} />
          <View style={styles.line} />
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: {
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  summary: { height: 136, borderRadius: radius.summary, backgroundColor: colors.rule },
  line: { width: '30%', height: 10, borderRadius: 5, backgroundColor: colors.rule },
  long: { width: '55%' },
});
