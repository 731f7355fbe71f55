import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { prefetch } from '@/api/reads';
import { useRead } from '@/api/useRead';

/** A failure is still watched, though less keenly: a success may follow it. */
const POLL_MS = { initiated: 1_500, failed: 5_000, succeeded: undefined };

export function usePolledPayment(id: string) {
  const read = useRead('getPayment', { id });
  const focused = useIsFocused();
  const everyMs = focused && read.data ? POLL_MS[read.data.status] : undefined;

  useEffect(() => {
    if (!everyMs) return;
    const timer = setInterval(() => void prefetch('getPayment', { id }), everyMs);
    return () => clearInterval(timer);
  }, [id, everyMs]);

  return read;
}
