import { LANGUAGES, type Language } from '@kursiva/core/rules/language';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { Segmented } from '@/components';
import { prefer, usePreferences } from '@/store/preferences';

/** Applies at once, offline too. The account's copy is for the user's other devices. */
function choose(language: Language | null) {
  prefer({ language });
  void call('updateAccount', { language });
}

export function LanguageChoice() {
  const { t } = useTranslation();
  const language = usePreferences((preferences) => preferences.language);
  return (
    <Segmented
      label={t('access.language')}
      options={[
        { value: null, label: t('access.deviceLanguage') },
        ...LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) })),
      ]}
      value={language}
      onChange={choose}
    />
  );
}
