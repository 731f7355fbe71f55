import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

export const InSheetContext = createContext(false);

export interface TextEntryProps extends TextInputProps {
  /** Gets the input, so that a form can move the focus to it. */
  ref?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
}

/**
 * A sheet rises above the keyboard only for its library's own input. That one throws on blur in a
 * browser, where the plain input does the job.
 */
export function TextEntry(props: TextEntryProps) {
  const liftsSheet = use(InSheetContext) && Platform.OS !== 'web';
  return liftsSheet ? <BottomSheetTextInput {...props} /> : <TextInput {...props} />;
}
