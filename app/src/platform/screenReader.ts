import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Browsers announce the `alert` and `status` roles themselves; VoiceOver and TalkBack do not. */
export function announceText(text: string): void {
  if (Platform.OS === 'web') return;
  // VoiceOver drops an unqueued announcement when the focus moves, as it does when a sheet closes.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Announces `text` whenever it changes to a non-empty value. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
