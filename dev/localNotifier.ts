import { DevSettings, Platform } from 'react-native';
import type { Notifier, PushMessage } from '@/features/messages/notifier';

const handlers = new Set<(message: PushMessage) => void>();

/** Stands in for a push service. It grants permission, and emits test messages on demand. */
export const localNotifier: Notifier = {
  register: async () => 'granted',
  onMessage(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};

function sendTestNotification(title = 'Test notification', body?: string): void {
  for (const handler of handlers) handler({ title, body });
}

// From the browser's console, or from a phone's developer menu.
if (Platform.OS === 'web') Object.assign(globalThis, { sendTestNotification });
else DevSettings.addMenuItem('Send a test notification', () => sendTestNotification());
