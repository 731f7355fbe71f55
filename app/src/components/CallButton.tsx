import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { toast } from '@/components/overlays/overlayStore';

export function CallButton({ name, phone }: { name: string; phone: string | null }) {
  const { t } = useTranslation();
  if (!phone) return null;
  const call = () => openURL(`tel:${phone}`).catch(() => toast(t('common.cannotCall'), 'danger'));
  return <IconButton icon="call-outline" label={t('common.call', { name })} onPress={call} />;
}
