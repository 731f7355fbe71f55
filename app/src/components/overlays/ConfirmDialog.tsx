import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Columns } from '@/components/layout';
import { ModalWindow } from '@/components/overlays/ModalWindow';
import type { OpenQuestion } from '@/components/overlays/overlayStore';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';

/** In points, padding included. The buttons stack when the label would wrap. */
const BUTTON_WIDTH_PER_CHARACTER = 10.5;

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  answer,
}: OpenQuestion) {
  const { t } = useTranslation();
  return (
    <ModalWindow title={title} onRequestClose={() => answer(false)}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.words}>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {message ? <Text tone="secondary">{message}</Text> : null}
          </ScrollView>
          <Columns least={Math.max(140, confirmLabel.length * BUTTON_WIDTH_PER_CHARACTER)}>
            <Button
              small
              variant="secondary"
              label={cancelLabel ?? t('kit.cancel')}
              onPress={() => answer(false)}
            />
            <Button
              small
              variant={danger ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </Columns>
        </View>
      </View>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    gap: space.gutter,
    padding: space.gutter,
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  words: { gap: space.small },
});
