import { ScrollView, StyleSheet } from 'react-native';

import { useIsWide } from '@/components/layout';
import { colors, radius, sizes, space } from '@/constants/theme';
import type { SheetSurfaceProps } from './SheetSurface';

/** A panel at the bottom of a narrow window, and a centred dialog in a wide one. */
export function SheetSurface({ children }: SheetSurfaceProps) {
  const isWide = useIsWide();
  return (
    <ScrollView
      style={[styles.panel, isWide && styles.centred]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.overlay,
    maxHeight: '95%',
    marginTop: 'auto',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  centred: { marginBottom: 'auto', borderRadius: radius.sheet },
  content: { paddingTop: space.card },
});
