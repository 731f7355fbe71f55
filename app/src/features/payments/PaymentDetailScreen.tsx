import { isStaff } from '@kursiva/core/contract/endpoint';
import type { Payment } from '@kursiva/core/contract/payments';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { Card, KeyValue, Notice, Screen, SummaryCard, Tag } from '@/components';
import { LoadedScreen } from '@/components/data';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/store/clock';
import { useMembership } from '@/store/session';
import { PayBackSection } from './PayBackSection';
import { usePaidFor } from './PaymentRow';
import { PaymentWhereabouts } from './PaymentWhereabouts';
import { ReversePayment } from './ReversePayment';

const TONES = {
  succeeded: 'success',
  initiated: 'warning',
  failed: 'danger',
  reversed: 'neutral',
} as const;

const stateOf = (payment: Payment) => (payment.reversal ? 'reversed' : payment.status);

export function PaymentDetailScreen({ route }: ScreenProps<'PaymentDetail'>) {
  const { t } = useTranslation();
  const paidFor = usePaidFor();
  const forStaff = isStaff(useMembership().role);
  const read = useRead('getPayment', { id: route.params.paymentId });

  return (
    <LoadedScreen read={read} title={t('payments.detail.title')}>
      {(payment) => (
        <Screen
          back
          title={t('payments.detail.title')}
          subtitle={paidFor(payment)}
          footer={
            forStaff && stateOf(payment) === 'succeeded' && <ReversePayment payment={payment} />
          }
          onRefresh={read.refresh}
          refreshing={read.refreshing}
        >
          <Receipt payment={payment} />
          <PaymentWhereabouts payment={payment} />
          {forStaff && <PayBackSection paymentId={payment.id} />}
        </Screen>
      )}
    </LoadedScreen>
  );
}

function Receipt({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const { reversal, takenBy, gatewayRef } = payment;
  const state = stateOf(payment);
  const at = payment.receivedAt ?? payment.createdAt;
  return (
    <>
      <SummaryCard
        label={t('common.amount')}
        value={format.money(payment.amountKurus)}
        badge={<Tag label={t(`payments.status.${state}`)} tone={TONES[state]} />}
      />
      {reversal && (
        <Notice
          tone="warning"
          icon="arrow-undo"
          title={dotted(
            t('payments.status.reversed'),
            format.relativeDateTime(reversal.at, today),
            reversal.by,
          )}
          text={reversal.reason ?? undefined}
        />
      )}
      <Card>
        <KeyValue label={t('payments.method')} value={t(`payments.methods.${payment.method}`)} />
        <KeyValue label={t('common.date')} value={`${format.dateLong(at)}, ${format.time(at)}`} />
        {takenBy ? <KeyValue label={t('payments.detail.takenBy')} value={takenBy} /> : null}
        {gatewayRef ? <KeyValue label={t('payments.detail.reference')} value={gatewayRef} /> : null}
      </Card>
    </>
  );
}
