import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, type ListRowProps } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useAccount } from '@/store/session';
import { useDisplayName } from './useDisplayName';

export function ProfileRow(row: Partial<ListRowProps>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useAccount();
  const name = useDisplayName();
  return (
    <ListRow
      leading={name ? <Avatar name={name} size={48} /> : <Avatar icon="person" size={48} />}
      title={name ?? t('access.nameless')}
      subtitle={format.phone(user.identifier)}
      {...row}
    />
  );
}
