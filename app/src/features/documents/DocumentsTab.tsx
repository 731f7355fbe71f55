import type { Student } from '@kursiva/core/contract/students';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { EmptyState, Icon, ListRow, Row, ScreenBody, Skeleton, Text } from '@/components';
import { Loaded } from '@/components/data';
import { space } from '@/constants/theme';
import { AddDocument } from './AddDocument';
import { DocumentRow } from './DocumentRow';

export function DocumentsTab({ student }: { student: Student }) {
  const studentId = student.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Even a document's name can tell of a child's health, so the list stays off the device.
  const read = usePagedRead('listDocuments', { id: studentId }, { all: true, persist: false });

  return (
    <ScreenBody onRefresh={read.refresh} refreshing={read.refreshing}>
      {student.kvkkConsentAt ? (
        <>
          <AddDocument studentId={studentId} />
          <Loaded read={read} skeleton={<Skeleton rows={3} />}>
            {({ items }) =>
              items.length > 0 ? (
                items.map((document) => <DocumentRow key={document.id} document={document} />)
              ) : (
                <EmptyState
                  icon="folder-open-outline"
                  text={t('documents.empty')}
                  detail={t('documents.limits')}
                />
              )
            }
          </Loaded>
          <Row gap={space.small}>
            <Icon name="shield-checkmark-outline" size={18} tone="accent" />
            <Text grow variant="small" tone="secondary">
              {t('documents.protection')}
            </Text>
          </Row>
        </>
      ) : (
        <EmptyState
          icon="shield-outline"
          text={t('documents.noConsent')}
          detail={t('documents.noConsentDetail')}
          action={{
            label: t('documents.consent.goTo'),
            iconAfter: 'arrow-forward',
            onPress: () =>
              navigation.navigate('StudentFile', { studentId, screen: 'StudentConsent' }),
          }}
        />
      )}
      <ListRow
        icon="eye-outline"
        title={t('documents.log.title')}
        subtitle={t('documents.log.subtitle')}
        onPress={() => navigation.navigate('DocumentLog', { studentId })}
      />
    </ScreenBody>
  );
}
