import type { Answer } from '@kursiva/core/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { queryKey } from '@/api/reads';
import { skip, useRead } from '@/api/useRead';
import { Notice } from '@/components';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { useReadCache } from '@/store/readCache';
import { useMembership } from '@/store/session';

/** Leads a parent back to the latest card payment that the bank has not answered, if there is one. */
export function AwaitingCardPayment() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { today } = useNow();
  const isParent = useMembership().role === 'parent';
  const latest = useRead('getCardOptions', isParent ? {} : skip).data?.awaiting[0];
  if (!latest) return null;
  return (
    <Notice
      tone="warning"
      icon="hourglass-outline"
      title={t('card.initiated')}
      text={dotted(
        format.money(latest.amountKurus),
        format.relativeDateTime(latest.createdAt, today),
      )}
      onPress={() => navigation.navigate('CardResult', { paymentId: latest.paymentId })}
    />
  );
}

/** The same for a home screen, which asks only if this device last saw a payment unanswered. */
export function RememberedCardPayment() {
  const key = queryKey(useMembership().id, 'getCardOptions', {});
  const lastSeen = useReadCache(({ entries }) => entries.get(key)?.answer) as
    Answer<'getCardOptions'> | undefined;
  return lastSeen?.awaiting.length ? <AwaitingCardPayment /> : null;
}
