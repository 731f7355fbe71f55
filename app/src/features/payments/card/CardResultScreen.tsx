import { useTranslation } from 'react-i18next';
import { Button, Screen } from '@/components';
import { Loaded } from '@/components/data';
import type { ScreenProps } from '@/navigation/routes';
import { useMembership } from '@/store/session';
import { CardOutcome } from './CardOutcome';
import { usePolledPayment } from './usePolledPayment';
import { useSecurePage } from './useSecurePage';

export function CardResultScreen({ route, navigation }: ScreenProps<'CardResult'>) {
  const { paymentId } = route.params;
  const { t } = useTranslation();
  const { institution } = useMembership();
  const read = usePolledPayment(paymentId);
  const openPage = useSecurePage(paymentId);
  const { status, chargeIds } = read.data ?? {};

  const buttons = (
    <>
      {status === 'initiated' && openPage && (
        <Button icon="lock-closed" label={t('card.reopen')} onPress={openPage} />
      )}
      {status === 'failed' && (
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={() => navigation.popTo('CardPayment', { chargeIds })}
        />
      )}
      <Button
        variant={status === 'succeeded' ? 'primary' : 'secondary'}
        label={t(status === 'succeeded' ? 'card.done' : 'common.close')}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen back title={t('card.title')} subtitle={institution.name} footer={status && buttons}>
      <Loaded read={read}>{(payment) => <CardOutcome payment={payment} />}</Loaded>
    </Screen>
  );
}
