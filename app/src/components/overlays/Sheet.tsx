import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalWindow } from '@/components/overlays/ModalWindow';
import { OverlayHeader, type OverlayHeaderProps } from '@/components/overlays/OverlayHeader';
import { SheetOverlays } from '@/components/overlays/OverlayProvider';
import { confirm } from '@/components/overlays/overlayStore';
import { useCloseOnLeave } from '@/components/overlays/useCloseOnLeave';
import { colors, radius, sizes, space } from '@/constants/theme';
import { InSheetContext } from '@/platform/TextEntry';

export interface SheetProps extends OverlayHeaderProps {
  /** Left out, the sheet is open for as long as it is rendered. */
  visible?: boolean;
  /** Something typed would be lost, so closing asks first. */
  dirty?: boolean;
  children: ReactNode;
}

/**
 * It stands in a modal window rather than a portal: its content keeps the screen's navigation and
 * form contexts, and the window handles Android's back button, Escape and the focus trap.
 */
export function Sheet({ visible = true, dirty = false, onClose, children, ...header }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  useCloseOnLeave(visible ? onClose : undefined);
  if (!visible) return null;

  const requestClose = () => {
    if (!dirty) return onClose();
    void confirm({
      title: t('kit.discardTitle'),
      message: t('kit.discardMessage'),
      confirmLabel: t('kit.discard'),
      cancelLabel: t('kit.keepEditing'),
      danger: true,
    }).then((confirmed) => confirmed && onClose());
  };

  return (
    <ModalWindow title={header.title} onRequestClose={requestClose}>
      <GestureHandlerRootView style={styles.window}>
        <View
          aria-hidden
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={requestClose}
        />
        <View style={styles.column}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={{ duration: 220 }}
            topInset={insets.top + space.gap}
            maxDynamicContentSize={window.height - insets.top - space.section}
            enablePanDownToClose={!dirty}
            enableContentPanningGesture={false}
            // Room for over-dragging would be scrolled into view when a browser moves the focus.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            keyboardBlurBehavior="restore"
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}>
                <OverlayHeader {...header} onClose={requestClose} />
                <InSheetContext value>{children}</InSheetContext>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        <SheetOverlays />
      </GestureHandlerRootView>
    </ModalWindow>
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
  window: { flex: 1, alignItems: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  column: { flex: 1, width: '100%', maxWidth: sizes.overlay, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  handle: { alignItems: 'center', paddingVertical: 10 },
  grip: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.border },
  content: { gap: space.gap, paddingHorizontal: space.gutter, paddingTop: space.tight },
});
