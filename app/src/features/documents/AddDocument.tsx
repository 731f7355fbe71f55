import { openSettings } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDisabledReason } from '@/api/useWrite';
import { Button, Columns, Notice } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { pickFile, takePhoto, type PickedDocument } from '@/platform/pickDocument';
import { removeTemporaryCopy } from '@/platform/temporaryCopies';
import { UploadSheet } from './UploadSheet';

/** The two sources of a document. What either gives goes to the upload sheet. */
export function AddDocument({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const disabledReason = useDisabledReason('uploadDocument');
  const [picked, setPicked] = useState<PickedDocument>();
  const [problem, setProblem] = useState<'no_camera' | 'too_large' | 'unreadable'>();

  useEffect(() => (picked ? () => removeTemporaryCopy(picked.uri) : undefined), [picked]);

  async function pickFrom(source: typeof takePhoto | typeof pickFile): Promise<void> {
    const outcome = await source().catch(() => 'unreadable' as const);
    if (outcome === 'cancelled') return;
    setProblem(typeof outcome === 'string' ? outcome : undefined);
    if (typeof outcome === 'object') setPicked(outcome);
    if (outcome === 'no_camera') await pickFrom(pickFile);
  }

  return (
    <>
      <Columns least={130}>
        <Button
          small
          variant="secondary"
          icon="camera-outline"
          label={t('documents.takePhoto')}
          disabledReason={disabledReason}
          onPress={() => pickFrom(takePhoto)}
        />
        <Button
          small
          icon="attach"
          label={t('documents.chooseFile')}
          disabledReason={disabledReason}
          onPress={() => pickFrom(pickFile)}
        />
      </Columns>
      {problem === 'no_camera' && (
        <Notice tone="warning" icon="camera-outline" text={t('documents.cameraDenied')}>
          {Platform.OS !== 'web' && (
            <Button
              small
              variant="secondary"
              label={t('documents.openSettings')}
              onPress={openSettings}
            />
          )}
        </Notice>
      )}
      {problem === 'too_large' && (
        <Notice tone="danger" text={format.refusal({ code: 'file_too_large' })} />
      )}
      {problem === 'unreadable' && <Notice tone="danger" text={t('documents.unreadable')} />}
      {picked && (
        <UploadSheet studentId={studentId} picked={picked} onClose={() => setPicked(undefined)} />
      )}
    </>
  );
}
