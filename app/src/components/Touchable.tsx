import type { KeyboardEvent, Ref } from 'react';
import {
  Platform,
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

/** In a browser only buttons answer the space bar by themselves; switches and choices must too. */
const PRESSED_BY_SPACE = Platform.select<object>({
  web: {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (event.key !== ' ') return;
      event.preventDefault();
      event.currentTarget.click();
    },
  },
});

/** The base of every control: a button that dims under the finger and shows keyboard focus. */
export function Touchable({ role = 'button', style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.focusRing, style, pressed && styles.pressed]}
      {...(role !== 'button' && PRESSED_BY_SPACE)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // The browser decides when the ring shows, which is for the keyboard only.
  focusRing: { outlineColor: tones.accent.text, outlineOffset: 1 },
  pressed: { opacity: 0.6 },
});
