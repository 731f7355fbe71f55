import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalWindow } from '@/components/overlays/ModalWindow';
import { OverlayHeader, type OverlayHeaderProps } from '@/components/overlays/OverlayHeader';
import { SheetOverlays } from '@/components/overlays/OverlayProvider';
import { confirm } from '@/components/overlays/overlayStore';
import { useCloseOnLeave } from '@/components/overlays/useCloseOnLeave';
import { colors, space } from '@/constants/theme';
import { GestureRoot } from '@/platform/GestureRoot';
import { SheetSurface } from '@/platform/SheetSurface';
import { useUnloadWarning } from '@/platform/unloadWarning';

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
  useCloseOnLeave(visible ? onClose : undefined);
  useUnloadWarning(visible && dirty);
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
      <GestureRoot style={styles.window}>
        <View
          aria-hidden
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={requestClose}
        />
        <SheetSurface onSwipeClose={dirty ? undefined : onClose}>
          <View style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}>
            <OverlayHeader {...header} onClose={requestClose} />
            {children}
          </View>
        </SheetSurface>
        <SheetOverlays />
      </GestureRoot>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  content: { gap: space.gap, paddingHorizontal: space.gutter, paddingTop: space.tight },
});
