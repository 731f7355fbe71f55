import { useEffect } from 'react';
import { toast } from '@/components';
import { markReadsStale } from '@/store/readCache';
import { useSession } from '@/store/session';
import type { Notifier, PushMessage } from './notifier';

function show({ title, body }: PushMessage): void {
  toast(body ? `${title}: ${body}` : title);
  markReadsStale();
}

/** Shows pushed messages, and refreshes the screen behind them, while someone is signed in. */
export function useNotifier(notifier: Notifier | undefined): void {
  const signIn = useSession((session) => session.token);

  useEffect(() => {
    if (!notifier || !signIn) return;
    const listening = notifier.register().then(
      (permission) => (permission === 'granted' ? notifier.onMessage(show) : undefined),
      // A push service that fails is as good as one that was denied: the list still works.
      () => undefined,
    );
    return () => void listening.then((stop) => stop?.());
  }, [notifier, signIn]);
}
