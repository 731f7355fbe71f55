import { DOCUMENT_KINDS, type DocumentKind } from '@kursiva/core/contract/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Field, ProgressBar, Row, Stack, Text, toast } from '@/components';
import { FormSheet, FormText, useEndpointForm, useField } from '@/components/form';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import type { PickedDocument } from '@/platform/pickDocument';
import { KIND_ICONS } from './DocumentRow';

interface UploadSheetProps {
  studentId: string;
  picked: PickedDocument;
  onClose: () => void;
}

export function UploadSheet({ studentId, picked, onClose }: UploadSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [sent, setSent] = useState(0);
  const [cancelling] = useState(() => new AbortController());
  const usualName = (kind: DocumentKind | null) =>
    t(kind ? `documents.kinds.${kind}` : 'documents.document');

  // No kind is chosen in advance: a health report filed as something else would lose its second step.
  const values: { kind: DocumentKind | null; name: string } = {
    kind: null,
    name: picked.name ?? '',
  };
  const form = useEndpointForm('uploadDocument', {
    values,
    toInput: ({ kind, name }) => ({ id: studentId, kind, name: name.trim() || usualName(kind) }),
    file: { uri: picked.uri, onProgress: setSent, cancelled: cancelling.signal },
    onSaved() {
      toast(t('documents.upload.done'));
      onClose();
    },
  });
  const kind = useField(form, 'kind');
  const progress = t('documents.upload.progress', { percent: format.percent(sent) });

  return (
    <FormSheet
      form={form}
      title={t('documents.upload.title')}
      subtitle={picked.name ?? t('documents.upload.photo')}
      submit={{ label: t('documents.upload.submit'), icon: 'cloud-upload-outline' }}
      onClose={() => {
        cancelling.abort();
        onClose();
      }}
    >
      <Field
        label={t('documents.upload.kind')}
        hint={kind.value === 'health' ? t('documents.upload.healthHint') : undefined}
        error={kind.error}
      >
        <Row
          wrap
          role="radiogroup"
          aria-label={t('documents.upload.kind')}
          gap={0}
          style={styles.kinds}
        >
          {DOCUMENT_KINDS.map((choice) => (
            <Chip
              key={choice}
              icon={KIND_ICONS[choice]}
              label={t(`documents.kinds.${choice}`)}
              selected={choice === kind.value}
              onPress={() => kind.onChange(choice)}
            />
          ))}
        </Row>
      </Field>
      <FormText
        form={form}
        name="name"
        label={t('documents.upload.name')}
        placeholder={usualName(kind.value)}
      />
      {form.busy && (
        <Stack accessible role="progressbar" aria-label={progress} gap={6}>
          <ProgressBar value={sent} />
          <Text variant="small" tone="secondary" tabular>
            {progress}
          </Text>
        </Stack>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ kinds: { columnGap: space.small } });
