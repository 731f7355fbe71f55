import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { useOverlays } from '@/components/overlays/overlayStore';
import { Text } from '@/components/Text';
import { colors, radius, shadows, sizes, space, tones } from '@/constants/theme';

const SHOWN_MS = { success: 3500, danger: 7000 };
/** Clear of the tab bar, or of a screen's main button. */
const LIFT = 88;

export function Toast() {
  const toast = useOverlays((overlays) => overlays.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useOverlays.setState({ toast: null }), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View role="status" style={[styles.region, { marginBottom: insets.bottom + LIFT }]}>
        {toast && (
          <Row gap={space.small} style={[styles.toast, toast.tone === 'danger' && styles.danger]}>
            {toast.tone === 'danger' ? (
              <Icon name="warning" tone="inverse" />
            ) : (
              <Icon name="checkmark-circle" tone="accentOnInk" />
            )}
            <Text variant="label" tone="inverse">
              {toast.text}
            </Text>
          </Row>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'none' },
  region: { marginHorizontal: space.gutter, flexDirection: 'row', justifyContent: 'center' },
  toast: {
    flexShrink: 1,
    maxWidth: sizes.overlay,
    paddingHorizontal: 16,
    paddingVertical: space.gap,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.trackOnInk,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
  danger: { borderColor: tones.danger.text, backgroundColor: tones.danger.text },
});
