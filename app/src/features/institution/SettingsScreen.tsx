import { useTranslation } from 'react-i18next';
import { ListRow, Screen, SectionHeader } from '@/components';
import { ProfileRow } from '@/features/access/account/ProfileRow';
import { ADDRESSES } from '@/navigation/addresses';
import type { ScreenProps } from '@/navigation/routes';
import { useShowsBack } from '@/navigation/useShowsBack';
import { useMembership } from '@/store/session';

const SETTINGS = [
  { route: 'InstitutionDetails', icon: 'business-outline' },
  { route: 'ClosedDays', icon: 'calendar-clear-outline' },
  { route: 'ReminderSettings', icon: 'alarm-outline' },
  { route: 'SmsLog', icon: 'chatbubble-outline' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { institution, role } = useMembership();
  const showsBack = useShowsBack();
  return (
    <Screen back={showsBack} title={t('navigation.settings')} subtitle={institution.name}>
      {SETTINGS.filter(({ route }) => ADDRESSES[route].visitors.includes(role)).map(
        ({ route, icon }) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(`institution.settings.${route}.title`)}
            subtitle={t(`institution.settings.${route}.hint`)}
            onPress={() => navigation.navigate(route)}
          />
        ),
      )}
      <SectionHeader title={t('navigation.account')} />
      <ProfileRow onPress={() => navigation.navigate('Account')} />
    </Screen>
  );
}
