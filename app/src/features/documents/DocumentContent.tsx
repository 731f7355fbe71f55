import type { StudentDocument } from '@kursiva/core/contract/documents';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { Button, EmptyState, Failed, ScreenBody, Stack, Text, toast } from '@/components';
import { colors, radius, space } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import { canFrame, DocumentFrame, openOutside } from '@/platform/DocumentFrame';
import { FreshCode } from './FreshCode';
import { useTemporaryCopy } from './useTemporaryCopy';

export function DocumentContent({ document }: { document: StudentDocument }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { copy, retry } = useTemporaryCopy(document);

  if (copy.state === 'loading') {
    return (
      <Stack
        grow
        role="progressbar"
        aria-label={t('documents.viewer.opening')}
        style={styles.waiting}
      >
        <ActivityIndicator aria-hidden color={colors.ink} />
        <Text tone="secondary">{t('documents.viewer.opening')}</Text>
      </Stack>
    );
  }
  if (copy.state === 'failed') {
    const { refusal } = copy;
    return (
      <ScreenBody flush>
        {refusal?.code === 'fresh_code_required' ? (
          <FreshCode onConfirmed={retry} />
        ) : (
          <Failed
            message={refusal ? format.refusal(refusal) : t('documents.viewer.noRoom')}
            onRetry={retry}
          />
        )}
      </ScreenBody>
    );
  }

  const open = async () => {
    if (!(await openOutside(copy.uri))) toast(t('documents.viewer.noReader'), 'danger');
  };
  if (!canFrame(document.type)) {
    return (
      <EmptyState
        icon="document-text-outline"
        text={t('documents.viewer.needsReader')}
        detail={t('documents.viewer.readerDetail')}
        action={{ label: t('documents.viewer.openReader'), icon: 'open-outline', onPress: open }}
      />
    );
  }
  return (
    <Stack grow style={styles.shown}>
      <View style={styles.frame}>
        <DocumentFrame uri={copy.uri} name={document.name} type={document.type} />
      </View>
      {Platform.OS === 'web' && (
        <Button
          small
          variant="secondary"
          icon="open-outline"
          label={t('documents.viewer.newTab')}
          onPress={open}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  waiting: { alignItems: 'center', justifyContent: 'center' },
  shown: { paddingBottom: space.gap },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
