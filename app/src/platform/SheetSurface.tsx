import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, sizes, space } from '@/constants/theme';
import { InSheetContext } from './keyboard';

export interface SheetSurfaceProps {
  /** Called after a swipe down has closed the sheet. Omit it to disable that gesture. */
  onSwipeClose?: () => void;
  children: ReactNode;
}

/** The scrolling panel of a sheet. It fits its content and stays above the keyboard. */
export function SheetSurface({ onSwipeClose, children }: SheetSurfaceProps) {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  // The sheet does not avoid a keyboard that an input on the screen behind it has opened.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View style={styles.column}>
      <BottomSheet
        // By default, VoiceOver treats the whole sheet as one element with an English label.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={Background}
        handleComponent={Handle}
        animationConfigs={{ duration: 220 }}
        topInset={insets.top + space.gap}
        maxDynamicContentSize={window.height - insets.top - space.section}
        keyboardBlurBehavior="restore"
        // A pan gesture on the content would compete with the wheels of the iOS date picker.
        enableContentPanningGesture={false}
        enablePanDownToClose={onSwipeClose !== undefined}
        onClose={onSwipeClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <InSheetContext value>{children}</InSheetContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.overlay, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  handle: { alignItems: 'center', paddingVertical: 10 },
  grip: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.border },
});
