import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { space } from '@/constants/theme';

/** Empties the field at whose right end it stands. */
export function ClearButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.end}>
      <IconButton
        icon="close-circle"
        variant="plain"
        tone="secondary"
        label={t('kit.clear')}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  end: { marginLeft: -space.small, marginRight: -space.gap },
});
