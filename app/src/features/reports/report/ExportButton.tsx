import type { Input } from '@kursiva/core/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { download } from '@/api/client';
import { Button, toast, type ButtonProps } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { shareFile } from '@/platform/shareFile';
import { useOffline } from '@/store/connection';

type Export = 'exportReport' | 'exportCharges' | 'exportPayments';

interface ExportButtonProps<Name extends Export> extends Pick<
  ButtonProps,
  'label' | 'variant' | 'small'
> {
  endpoint: Name;
  filter: Input<Name>;
}

export function ExportButton<Name extends Export>({
  endpoint,
  filter,
  ...button
}: ExportButtonProps<Name>) {
  const { t } = useTranslation();
  const format = useFormat();
  const offline = useOffline();
  const [busy, setBusy] = useState(false);

  async function exportFile() {
    setBusy(true);
    const outcome = await download(endpoint, { ...filter, language: format.language });
    setBusy(false);
    if (!outcome.ok) return toast(format.refusal(outcome.refusal), 'danger');
    await shareFile(outcome.answer).catch(() => toast(t('reports.notShared'), 'danger'));
  }

  return (
    <Button
      {...button}
      icon={Platform.OS === 'web' ? 'download-outline' : 'share-outline'}
      busy={busy}
      disabledReason={offline ? t('common.needsConnection') : undefined}
      onPress={exportFile}
    />
  );
}
