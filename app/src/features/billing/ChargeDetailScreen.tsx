import type { Charge, CollectionLine } from '@kursiva/core/contract/charges';
import { isStaff } from '@kursiva/core/contract/endpoint';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { useDisabledReason } from '@/api/useWrite';
import { Button, Columns, Screen, SectionHeader } from '@/components';
import { LoadedScreen } from '@/components/data';
import { CollectSheet } from '@/features/payments/CollectSheet';
import { ReminderButton } from '@/features/reminders/ReminderButton';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useMembership } from '@/store/session';
import { ChargeFacts } from './ChargeFacts';
import { ChargeHistory } from './ChargeHistory';
import { isUnpaid, lineOf } from './lines';
import { OwedCard } from './OwedCard';
import { SettleButton } from './SettleButton';
import { useChargeWords } from './useChargeWords';
import { VoidChargeSheet } from './VoidChargeSheet';

export function ChargeDetailScreen({ route }: ScreenProps<'ChargeDetail'>) {
  const { t } = useTranslation();
  const { studentName } = useFormat();
  const words = useChargeWords();
  const { role } = useMembership();
  const read = useRead('getCharge', { id: route.params.chargeId });
  const cannotVoid = useDisabledReason('voidCharge');
  const [collecting, setCollecting] = useState<CollectionLine>();
  const [voiding, setVoiding] = useState(false);

  function footerFor(charge: Charge) {
    if (charge.status === 'void' || role === 'student') return undefined;
    const settle = isUnpaid(charge) && (
      <SettleButton line={lineOf(charge)} onCollect={setCollecting} />
    );
    if (!isStaff(role)) return settle;
    return (
      <>
        {settle}
        <Columns least={120}>
          {isUnpaid(charge) && <ReminderButton charge={charge} />}
          <Button
            small
            variant="danger"
            icon="close-circle-outline"
            label={t('charges.void.action')}
            disabledReason={cannotVoid}
            onPress={() => setVoiding(true)}
          />
        </Columns>
      </>
    );
  }

  return (
    <LoadedScreen read={read} title={t(`charges.${words.reader}.charge`)}>
      {(charge) => (
        <Screen
          back
          title={words.originTitle(charge.origin)}
          subtitle={studentName(charge.studentName)}
          footer={footerFor(charge)}
          onRefresh={read.refresh}
          refreshing={read.refreshing}
        >
          <OwedCard owed={charge} />
          <ChargeFacts charge={charge} />
          <SectionHeader title={t('charges.detail.history')} />
          <ChargeHistory events={charge.events} />
          {collecting && (
            <CollectSheet lines={[collecting]} onClose={() => setCollecting(undefined)} />
          )}
          {voiding && <VoidChargeSheet charge={charge} onClose={() => setVoiding(false)} />}
        </Screen>
      )}
    </LoadedScreen>
  );
}
