import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

/** Most desktop browsers have no share sheet; offer only copying there. */
export const canShareText = Platform.OS !== 'web' || 'share' in navigator;

export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser reports a dismissed share sheet as an error.
    if (!(error instanceof Error && error.name === 'AbortError')) throw error;
  }
}
