import type { ArchiveEvent } from '@kursiva/core/contract/documents';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { ListRow, Screen, Tag, Text } from '@/components';
import { PagedList } from '@/components/data';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/store/clock';

const TONES: Record<ArchiveEvent['action'], Tone> = {
  uploaded: 'accent',
  opened: 'info',
  deleted: 'danger',
  consent_recorded: 'success',
  consent_withdrawn: 'warning',
};

export function DocumentLogScreen({ route }: ScreenProps<'DocumentLog'>) {
  const { studentId, documentId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const read = usePagedRead('listArchiveEvents', { id: studentId, documentId }, { persist: false });

  function subjectOf({ document }: ArchiveEvent): string {
    if (!document) return t('documents.consent.title');
    const kind = t(`documents.kinds.${document.kind}`);
    return (
      document.name ||
      t('documents.log.erased', { kind, when: format.dateTime(document.uploadedAt) })
    );
  }

  return (
    <Screen
      back
      flush
      scroll={false}
      title={t('documents.log.title')}
      subtitle={t('documents.log.subtitle')}
    >
      <PagedList
        read={read}
        keyOf={(event) => String(event.id)}
        renderItem={(event) => (
          <ListRow
            title={event.byName ?? t('documents.log.formerStaff')}
            subtitle={subjectOf(event)}
            trailing={
              <>
                <Tag
                  tone={TONES[event.action]}
                  label={t(`documents.log.actions.${event.action}`)}
                />
                <Text variant="small" tone="secondary" tabular>
                  {format.relativeDateTime(event.at, today)}
                </Text>
              </>
            }
          />
        )}
        empty={{ icon: 'eye-outline', text: t('documents.log.empty') }}
      />
    </Screen>
  );
}
