import { cardResultAppLink } from '@kursiva/core/contract/cardPayments';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { toast } from '@/components';
import { showSecurePage } from '@/platform/securePage';
import { markReadsStale } from '@/store/readCache';

// Kept out of the route, so that neither a reload nor the return link opens the page again.
const justStarted = new Set<string>();

export const openPageOnArrival = (paymentId: string) => void justStarted.add(paymentId);

/** Opens a new payment's 3D Secure page. The result opens it again, for as long as it lasts. */
export function useSecurePage(paymentId: string): (() => Promise<void>) | undefined {
  const { t } = useTranslation();
  const awaiting = useRead('getCardOptions', {}).data?.awaiting;
  const url = awaiting?.find((payment) => payment.paymentId === paymentId)?.url;

  async function open() {
    if (!url) return;
    if (await showSecurePage(url, cardResultAppLink(paymentId))) markReadsStale();
    else toast(t('card.noBrowser'), 'danger');
  }

  const openFirstTime = useEffectEvent(open);
  useEffect(() => {
    if (url && justStarted.delete(paymentId)) void openFirstTime();
  }, [url, paymentId]);

  return url ? open : undefined;
}
