import { Platform } from 'react-native';

/** For a list with a search field. */
export const LIST_KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // On the web, `on-drag` blurs the input at every scroll event, including programmatic ones.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;
