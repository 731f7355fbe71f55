import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** A modal would stay over the next screen after a link or the browser's back button. */
export function useCloseOnLeave(onClose: (() => void) | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(
    () => onClose && navigation?.addListener('blur', () => onClose()),
    [navigation, onClose],
  );
}
