import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { InSheetContext } from './keyboard';

export interface TextEntryProps extends TextInputProps {
  /** Gets the input, so that a form can move the focus to it. */
  ref?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
}

/** A sheet avoids the keyboard only for `BottomSheetTextInput`, which throws outside a sheet. */
export function TextEntry(props: TextEntryProps) {
  const isInSheet = use(InSheetContext);
  return isInSheet ? <BottomSheetTextInput {...props} /> : <TextInput {...props} />;
}
