import { createContext } from 'react';
import { Platform } from 'react-native';

/** True where a focused input must move its sheet above the keyboard. */
export const InSheetContext = createContext(false);

/** For a list with a search field. */
export const LIST_KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // On the web, `on-drag` blurs the input at every scroll event, including programmatic ones.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;

/** Lets a browser's keyboard scroll a view that contains no focusable control. */
export const SCROLL_VIEW_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;
