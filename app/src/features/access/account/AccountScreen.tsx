import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, Icon, ListRow, Screen, SectionHeader, Tag } from '@/components';
import { dotted } from '@/i18n/dotted';
import type { ScreenProps } from '@/navigation/routes';
import { useShowsBack } from '@/navigation/useShowsBack';
import { chooseMembership, membershipOf, useAccount, useSession } from '@/store/session';
import { DeleteAccount } from './DeleteAccount';
import { LanguageChoice } from './LanguageChoice';
import { NameSheet } from './NameSheet';
import { ProfileRow } from './ProfileRow';
import { useSignOut } from './useSignOut';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const { memberships } = useAccount();
  const currentId = useSession((session) => membershipOf(session)?.id);
  const showsBack = useShowsBack();
  const signOut = useSignOut();
  const [naming, setNaming] = useState(false);

  return (
    <Screen back={showsBack} title={t('navigation.account')} subtitle={t('access.accountHint')}>
      <ProfileRow
        trailing={<Icon name="create-outline" tone="secondary" />}
        onPress={() => setNaming(true)}
      />
      {naming && <NameSheet onClose={() => setNaming(false)} />}

      <SectionHeader title={t('access.language')} />
      <LanguageChoice />

      <SectionHeader title={t('access.memberships')} />
      {memberships.map(({ id, institution, role, personName }) => (
        <ListRow
          key={id}
          title={institution.name}
          subtitle={dotted(t(`common.roles.${role}`), personName)}
          trailing={
            id === currentId ? (
              <Tag tone="accent" icon="checkmark" label={t('access.inUse')} />
            ) : (
              <Tag icon="swap-horizontal" label={t('access.switch')} />
            )
          }
          onPress={id === currentId ? undefined : () => chooseMembership(id)}
        />
      ))}
      <Card>
        <ListRow
          bare
          icon="ticket-outline"
          title={t('access.acceptInvitation')}
          onPress={() => navigation.navigate('Invite')}
        />
        <Divider />
        <ListRow
          bare
          icon="business-outline"
          title={t('access.setUpInstitution')}
          onPress={() => navigation.navigate('InstitutionSetup')}
        />
      </Card>

      <SectionHeader title={t('access.thisAccount')} />
      <Button
        small
        variant="secondary"
        icon="log-out-outline"
        label={t('access.signOut')}
        onPress={signOut}
      />
      <DeleteAccount />
    </Screen>
  );
}
