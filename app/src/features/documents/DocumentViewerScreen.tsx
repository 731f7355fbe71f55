import type { StudentDocument } from '@kursiva/core/contract/documents';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { useWrite } from '@/api/useWrite';
import { confirm, IconButton, Screen, toast } from '@/components';
import { LoadedScreen } from '@/components/data';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { DocumentContent } from './DocumentContent';

export function DocumentViewerScreen({ route, navigation }: ScreenProps<'DocumentViewer'>) {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const read = useRead('getDocument', { id: documentId }, { persist: false });
  const deletion = useWrite('deleteDocument');

  async function erase({ id, name }: StudentDocument) {
    if (deletion.disabledReason) return toast(deletion.disabledReason, 'danger');
    const confirmed = await confirm({
      title: t('documents.delete.title'),
      message: t('documents.delete.message', { name }),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!confirmed || !(await deletion.send({ id }))) return;
    toast(t('documents.delete.done'));
    navigation.goBack();
  }

  return (
    <LoadedScreen read={read} title={t('documents.document')}>
      {(document) => (
        <Screen
          back
          scroll={false}
          title={document.name}
          subtitle={dotted(t(`documents.kinds.${document.kind}`), format.date(document.uploadedAt))}
          actions={
            <>
              <IconButton
                icon="eye-outline"
                label={t('documents.log.title')}
                onPress={() =>
                  navigation.navigate('DocumentLog', { studentId: document.studentId, documentId })
                }
              />
              <IconButton
                icon="trash-outline"
                tone="danger"
                label={t('documents.delete.action')}
                disabled={deletion.busy}
                onPress={() => erase(document)}
              />
            </>
          }
        >
          <DocumentContent key={document.id} document={document} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
