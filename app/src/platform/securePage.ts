import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { waitForModalDismissal } from './modalDismissal';

export const RETURN_TARGET = Platform.OS === 'web' ? 'web' : 'app';

const SESSION = {
  // Android would otherwise drop the page when the payer leaves it to read the bank's SMS code.
  showInRecents: true,
  // iOS would otherwise ask whether Kursiva may use the site "to sign in".
  preferEphemeralSession: true,
};

const isBlockedPopup = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_WEB_BROWSER_BLOCKED';

/**
 * Shows a bank's page, and ends when the payer is back, by `returnLink` or by closing it. How they
 * came back says nothing about the payment. False means that no browser could be opened.
 */
export async function showSecurePage(url: string, returnLink: string): Promise<boolean> {
  await waitForModalDismissal();
  try {
    await WebBrowser.openAuthSessionAsync(url, returnLink, SESSION);
    return true;
  } catch (error) {
    // Browsers block a window that opens after a request. This tab goes instead, and is sent back.
    if (isBlockedPopup(error)) await WebBrowser.openBrowserAsync(url, { windowName: '_self' });
    // On the web every other error comes after the window has opened.
    return Platform.OS === 'web';
  }
}
