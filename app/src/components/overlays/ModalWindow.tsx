import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { useModalVisibility } from '@/platform/modalDismissal';

/** Props for a transparent `Modal` that covers the whole display, including the system bars. */
export function useModalProps(title: string) {
  return {
    visible: useModalVisibility(),
    transparent: true,
    presentationStyle: 'overFullScreen',
    statusBarTranslucent: true,
    navigationBarTranslucent: true,
    'aria-label': title,
  } as const;
}

interface ModalWindowProps {
  title: string;
  /** Called for Android's back button, the Escape key and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

export function ModalWindow({ title, onRequestClose, children }: ModalWindowProps) {
  const modalProps = useModalProps(title);
  return (
    <Modal {...modalProps} onRequestClose={onRequestClose}>
      <View collapsable={false} onAccessibilityEscape={onRequestClose} style={styles.window}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
