import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { keepInStep, restoreStores } from '@/api/keepInStep';
import { OverlayProvider, ScreenBannersContext } from '@/components';
import { BannerReasonsProvider, StatusBanners } from '@/components/data';
import { fontAssets } from '@/constants/fontAssets';
import type { Notifier } from '@/features/messages/notifier';
import { MarkBanners } from '@/features/lessons/attendance/MarkBanners';
import { keepSendingMarks } from '@/features/lessons/attendance/sendMarks';
import { useNotifier } from '@/features/messages/useNotifier';
import { deviceLanguage, i18n } from '@/i18n';
import { Navigation } from '@/navigation/Navigation';
import { RootStack } from '@/navigation/RootStack';
import { GestureRoot } from '@/platform/GestureRoot';
import { styleScrollbars } from '@/platform/styleScrollbars';
import { usePreferences } from '@/store/preferences';

void SplashScreen.preventAutoHideAsync();
styleScrollbars();

const BANNERS = (
  <>
    <StatusBanners />
    <MarkBanners />
  </>
);

function useRestoredStores(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => void restoreStores().then(() => setRestored(true)), []);
  useEffect(() => (restored ? keepInStep() : undefined), [restored]);
  useEffect(() => (restored ? keepSendingMarks() : undefined), [restored]);
  return restored;
}

function useChosenLanguage(): void {
  const locales = useLocales();
  const language = usePreferences((preferences) => preferences.language) ?? deviceLanguage(locales);
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}

export function App({ notifier }: { notifier?: Notifier }) {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const restored = useRestoredStores();
  useChosenLanguage();
  useNotifier(notifier);
  if (!restored || !(fontsLoaded || fontError)) return null;

  return (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <Navigation onReady={SplashScreen.hide}>
          <OverlayProvider>
            <ScreenBannersContext value={BANNERS}>
              <BannerReasonsProvider>
                <RootStack />
              </BannerReasonsProvider>
            </ScreenBannersContext>
          </OverlayProvider>
        </Navigation>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
