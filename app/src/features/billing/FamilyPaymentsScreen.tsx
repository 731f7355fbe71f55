import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Screen } from '@/components';
import { Loaded } from '@/components/data';
import { chooseChild, useChosenChild } from '@/features/reports/family/useChosenChild';
import type { ScreenProps } from '@/navigation/routes';
import { FamilyAccount } from './FamilyAccount';

export function FamilyPaymentsScreen({ route, navigation }: ScreenProps<'FamilyPayments'>) {
  const { t } = useTranslation();
  const { child, home } = useChosenChild();

  const askedFor = route.params?.studentId;
  useEffect(() => {
    if (!askedFor) return;
    chooseChild(askedFor);
    navigation.setParams({ studentId: undefined });
  }, [askedFor, navigation]);

  if (!child) {
    return (
      <Screen title={t('charges.familyPayments.title')}>
        <Loaded read={home}>
          {() => <EmptyState icon="card-outline" text={t('charges.familyPayments.nothingToPay')} />}
        </Loaded>
      </Screen>
    );
  }
  return (
    <Screen
      flush
      scroll={false}
      title={t('charges.familyPayments.title')}
      subtitle={child.name}
      actions={
        <IconButton
          icon="receipt-outline"
          label={t('charges.familyPayments.statement')}
          onPress={() => navigation.navigate('Statement', { studentId: child.id })}
        />
      }
    >
      <FamilyAccount studentId={child.id} />
    </Screen>
  );
}
