export interface PushMessage {
  title: string;
  body?: string;
}

/** A push service, which an entry point may hand to the app. The in-app list needs none. */
export interface Notifier {
  /** Asks for permission and registers this device. Called for each user who signs in. */
  register(): Promise<'granted' | 'denied'>;
  /** Calls `handler` for each message that arrives while the app is open, until the result is called. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
