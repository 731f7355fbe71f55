import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { tones } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a button that dims under the finger and shows keyboard focus. */
export function Touchable({ role = 'button', style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.focusRing, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // The browser decides when the ring shows, which is for the keyboard only.
  focusRing: { outlineColor: tones.accent.text, outlineOffset: 1 },
  pressed: { opacity: 0.6 },
});
