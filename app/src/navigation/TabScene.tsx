import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Mounts an unfocused tab at low priority after the first paint, so that a tap only reveals it. */
export function TabScene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const isPreloaded = useDeferredValue(true, false);
  return (
    <View style={[styles.scene, !isFocused && styles.unfocused]}>
      {(isFocused || isPreloaded) && children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Removes the tab from the keyboard's focus order but, unlike `display: none`, keeps its layout.
  unfocused: Platform.select<object>({ web: { visibility: 'hidden' }, default: {} }),
});
