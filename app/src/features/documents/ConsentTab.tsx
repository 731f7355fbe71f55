import type { Student } from '@kursiva/core/contract/students';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { useWrite } from '@/api/useWrite';
import {
  Button,
  Card,
  Columns,
  confirm,
  EmptyState,
  KeyValue,
  Notice,
  ScreenBody,
  Skeleton,
  toast,
} from '@/components';
import { Loaded } from '@/components/data';
import { useFormat } from '@/i18n/useFormat';
import { ConsentSheet } from './ConsentSheet';

export function ConsentTab({ student }: { student: Student }) {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useRead('getConsent', { id: student.id });
  const { send, busy, disabledReason } = useWrite('withdrawConsent');
  const [editing, setEditing] = useState(false);
  const edit = { disabledReason, onPress: () => setEditing(true) };

  async function withdraw(count: number) {
    const confirmed = await confirm({
      title: t('documents.consent.withdrawTitle'),
      message: count
        ? t('documents.consent.withdrawErases', { documents: t('documents.count', { count }) })
        : t('documents.consent.withdrawBlocks'),
      confirmLabel: t(count ? 'documents.consent.withdrawAndErase' : 'documents.consent.withdraw'),
      danger: true,
    });
    if (confirmed && (await send({ id: student.id }))) toast(t('documents.consent.withdrawn'));
  }

  return (
    <ScreenBody onRefresh={read.refresh} refreshing={read.refreshing}>
      <Loaded read={read} skeleton={<Skeleton rows={2} />}>
        {({ kvkkConsentAt, givenBy, recordedByName, recordedAt, documentCount }) =>
          kvkkConsentAt && recordedAt ? (
            <>
              <Notice
                tone="success"
                icon="shield-checkmark"
                title={t('documents.consent.onRecord')}
                text={t('documents.consent.onRecordDetail')}
              />
              <Card>
                <KeyValue
                  label={t('documents.consent.date')}
                  value={format.dateLong(kvkkConsentAt)}
                />
                <KeyValue label={t('documents.consent.givenBy')} value={givenBy} />
                <KeyValue
                  label={t('documents.consent.recordedBy')}
                  value={recordedByName ?? t('documents.log.formerStaff')}
                />
                <KeyValue
                  label={t('documents.consent.recordedAt')}
                  value={`${format.dateLong(recordedAt)}, ${format.time(recordedAt)}`}
                />
              </Card>
              <Columns least={165}>
                <Button
                  small
                  variant="secondary"
                  icon="create-outline"
                  label={t('common.edit')}
                  {...edit}
                />
                <Button
                  small
                  variant="danger"
                  label={t('documents.consent.withdraw')}
                  busy={busy}
                  disabledReason={disabledReason}
                  onPress={() => withdraw(documentCount)}
                />
              </Columns>
            </>
          ) : (
            <EmptyState
              icon="shield-outline"
              text={t('documents.consent.none')}
              detail={t('documents.consent.noneDetail')}
              action={{ label: t('documents.consent.record'), ...edit }}
            />
          )
        }
      </Loaded>
      {editing && read.data && (
        <ConsentSheet student={student} consent={read.data} onClose={() => setEditing(false)} />
      )}
    </ScreenBody>
  );
}
