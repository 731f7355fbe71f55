import { StatusBar } from 'expo-status-bar';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, Row, Stack, Text, useIsWide, Wordmark } from '@/components';
import { colors, space } from '@/constants/theme';
import { useLanguage } from '@/i18n';
import { prefer } from '@/store/preferences';

const PROMISES = [
  { icon: 'calendar-outline', text: 'access.promises.schedule' },
  { icon: 'repeat-outline', text: 'access.promises.makeups' },
  { icon: 'cash-outline', text: 'access.promises.money' },
] as const;

interface SignInLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The black hero above a form on a phone, and beside it on a desk. */
export function SignInLayout({ title, subtitle, children }: SignInLayoutProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const focused = useIsFocused();
  const otherLanguage = useLanguage() === 'tr' ? 'en' : 'tr';

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {focused && <StatusBar style="light" />}
      <View style={[styles.ink, { height: insets.top }]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.sideBySide]}
      >
        <View
          style={[styles.ink, isWide ? styles.half : [styles.hero, { minHeight: height * 0.28 }]]}
        >
          <Stack gap={space.tight} style={styles.column}>
            <Wordmark size={isWide ? 64 : 46} tone="inverse" />
            <Text variant="medium" tone="accentOnInk">
              {t('access.tagline')}
            </Text>
            {isWide && (
              <Stack gap={space.card} style={styles.promises}>
                {PROMISES.map(({ icon, text }) => (
                  <Row key={text}>
                    <Icon name={icon} tone="muted" />
                    <Text tone="inverse">{t(text)}</Text>
                  </Row>
                ))}
              </Stack>
            )}
          </Stack>
        </View>
        <View
          style={isWide ? styles.half : [styles.form, { paddingBottom: insets.bottom + space.gap }]}
        >
          <Stack gap={16} style={styles.column}>
            <Stack gap={space.hair}>
              <Text role="heading" variant={isWide ? 'title' : 'heading'}>
                {title}
              </Text>
              <Text variant="small" tone="secondary">
                {subtitle}
              </Text>
            </Stack>
            {children}
          </Stack>
          <Button
            small
            variant="plain"
            icon="globe-outline"
            label={t(`common.languages.${otherLanguage}`)}
            onPress={() => prefer({ language: otherLanguage })}
          />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  ink: { backgroundColor: colors.ink },
  hero: {
    justifyContent: 'flex-end',
    padding: space.section,
    paddingBottom: 44,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
  half: { flex: 1, justifyContent: 'center', padding: space.section, gap: space.gutter },
  form: { flexGrow: 1, justifyContent: 'space-between', padding: space.section, gap: space.gap },
  column: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  promises: { marginTop: 36 },
});
