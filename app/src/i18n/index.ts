import { LANGUAGES, type Language } from '@kursiva/core/rules/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';
import { en, tr } from './catalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const asLanguage = (code: string | null | undefined) => LANGUAGES.find((known) => known === code);

/** The first of the device's languages that Kursiva speaks. */
export const deviceLanguage = (locales = getLocales()): Language =>
  locales.map((locale) => asLanguage(locale.languageCode)).find(Boolean) ?? 'en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, tr: { translation: tr } },
  lng: deviceLanguage(),
  initAsync: false,
  // React escapes what it draws, and a name that looks like a placeholder stays a name.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

function subscribeToLanguage(onChange: () => void) {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

const getLanguage = () => asLanguage(i18n.language) ?? 'en';

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
