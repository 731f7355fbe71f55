import type { Input } from '@kursiva/core/contract';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/useWrite';
import { toast } from '@/components';
import { useFormat } from '@/i18n/useFormat';

export function useSpendCredit() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { send, ...state } = useWrite('spendCredit');

  /** Answers whether any was used. */
  async function spend(input: Input<'spendCredit'>): Promise<boolean> {
    const spent = await send(input);
    if (spent) toast(t('payments.credit.used', { amount: money(spent.usedKurus) }));
    return spent !== undefined;
  }

  return { spend, ...state };
}
