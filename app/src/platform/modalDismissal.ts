import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

// While UIKit dismisses one view controller, it ignores a request to present or dismiss another.
// The new modal never appears, or the old one remains invisible and intercepts every touch.

const IS_IOS = Platform.OS === 'ios';

/** Neither an unmounted `Modal` nor an Expo picker reports the end of its dismissal. */
const DISMISSAL_MS = { instant: 120, animated: 600 };

let dismissalEndMs = 0;

export function recordModalDismissal(transition: keyof typeof DISMISSAL_MS = 'instant'): void {
  if (!IS_IOS) return;
  dismissalEndMs = Math.max(dismissalEndMs, performance.now() + DISMISSAL_MS[transition]);
}

/** Calls `action` synchronously if no dismissal is in progress. */
export function runAfterModalDismissal(action: () => void): void {
  const remainingMs = dismissalEndMs - performance.now();
  if (remainingMs > 0) setTimeout(() => runAfterModalDismissal(action), remainingMs);
  else action();
}

export const waitForModalDismissal = () => new Promise<void>(runAfterModalDismissal);

/** Returns the `visible` prop for a `Modal` that is open for as long as it is mounted. */
export function useModalVisibility(): boolean {
  const [isVisible, setVisible] = useState(!IS_IOS);
  useLayoutEffect(() => {
    runAfterModalDismissal(() => setVisible(true));
    return () => recordModalDismissal();
  }, []);
  return isVisible;
}
