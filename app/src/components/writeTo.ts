import { openURL } from 'expo-linking';

import { toast } from '@/components/overlays/overlayStore';
import { i18n } from '@/i18n';

/** Opens the mail app. A phone without one is told the address. */
export const writeTo = (address: string) =>
  openURL(`mailto:${address}`).catch(() =>
    toast(i18n.t('common.cannotMail', { address }), 'danger'),
  );
