import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, type ListRowProps } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { membershipOf, useAccount, useSession } from '@/store/session';

export function ProfileRow(row: Partial<ListRowProps>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useAccount();
  const personName = useSession((session) => membershipOf(session)?.personName);
  const name = user.name ?? personName;
  return (
    <ListRow
      leading={name ? <Avatar name={name} size={48} /> : <Avatar icon="person" size={48} />}
      title={name ?? t('access.nameless')}
      subtitle={format.phone(user.identifier)}
      {...row}
    />
  );
}
