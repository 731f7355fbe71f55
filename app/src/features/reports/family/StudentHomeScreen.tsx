import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { SectionHeader } from '@/components';
import { ChargeRow } from '@/features/billing/ChargeRow';
import type { ScreenProps } from '@/navigation/routes';
import { useMembership } from '@/store/session';
import { HomeScreen } from '../HomeScreen';
import { Overview } from './Overview';

export function StudentHomeScreen({ navigation }: ScreenProps<'StudentHome'>) {
  const { t } = useTranslation();
  const { institution } = useMembership();
  const read = useRead('getStudentHome', {});
  return (
    <HomeScreen read={read} subtitle={institution.name}>
      {(home) => (
        <Overview student={home}>
          {home.unpaid.length > 0 && (
            <SectionHeader
              title={t('homes.family.charges')}
              action={{
                label: t('common.seeAll'),
                onPress: () => navigation.navigate('FamilyPayments'),
              }}
            />
          )}
          {home.unpaid.map((line) => (
            <ChargeRow key={line.charge.id} line={line} />
          ))}
        </Overview>
      )}
    </HomeScreen>
  );
}
