import type { DocumentKind, StudentDocument } from '@kursiva/core/contract/documents';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Icon, ListRow, type IconName } from '@/components';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';

export const KIND_ICONS: Record<DocumentKind, IconName> = {
  health: 'medkit-outline',
  contract: 'document-text-outline',
  id: 'id-card-outline',
  other: 'document-outline',
};

export function DocumentRow({ document }: { document: StudentDocument }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { today } = useNow();
  const { id, kind, name, sizeBytes, uploadedAt } = document;

  const kilobytes = Math.ceil(sizeBytes / 1024);
  const [whole, tenths] = (kilobytes / 1024).toFixed(1).split('.');
  const size =
    kilobytes < 1000
      ? t('documents.kilobytes', { size: kilobytes })
      : t('documents.megabytes', { whole, tenths });

  return (
    <ListRow
      leading={<Avatar icon={KIND_ICONS[kind]} />}
      title={name}
      subtitle={dotted(t(`documents.kinds.${kind}`), format.shortDate(uploadedAt, today), size)}
      trailing={kind === 'health' && <Icon name="lock-closed" size={18} tone="secondary" />}
      onPress={() => navigation.navigate('DocumentViewer', { documentId: id })}
    />
  );
}
