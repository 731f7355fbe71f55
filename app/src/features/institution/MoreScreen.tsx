import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Screen, SectionHeader } from '@/components';
import { ProfileRow } from '@/features/access/account/ProfileRow';
import { MORE } from '@/navigation/menus';
import type { ScreenProps } from '@/navigation/routes';
import { useMembership } from '@/store/session';

export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  const { t } = useTranslation();
  const { institution, role } = useMembership();
  return (
    <Screen
      title={t('navigation.more')}
      subtitle={`${institution.name} · ${t(`common.roles.${role}`)}`}
    >
      {MORE.map(({ route, label, icon }) => (
        <ListRow
          key={route}
          icon={icon}
          title={t(label)}
          subtitle={t(`${label}Hint`)}
          onPress={() => navigation.dispatch(CommonActions.navigate(route))}
        />
      ))}
      <SectionHeader title={t('navigation.account')} />
      <ProfileRow onPress={() => navigation.navigate('Account')} />
    </Screen>
  );
}
