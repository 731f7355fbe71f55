import { useEffect } from 'react';
import { Platform } from 'react-native';

/** While `isDirty`, a browser asks before it reloads or closes the page. Phones have no such event. */
export function useUnloadWarning(isDirty: boolean): void {
  useEffect(() => {
    if (!isDirty || Platform.OS !== 'web') return;
    const requestConfirmation = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [isDirty]);
}
