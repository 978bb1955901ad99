import { FALLBACK_LANGUAGES, LANGUAGES, selectLanguage } from '@vieiro/common/languages';
import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';
import { NAMESPACES } from './resources';

const STORAGE_KEY = 'vieiro.language';

/** Starts in the language chosen earlier in this browser, else in the browser's own. */
export function createI18n(): I18n {
  const resources: Record<string, ResourceLanguage> = {};
  for (const [name, translations] of Object.entries(NAMESPACES)) {
    for (const code of LANGUAGES)
      resources[code] = { ...resources[code], [name]: translations[code] };
  }
  const i18n = createInstance();
  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language;
    localStorage.setItem(STORAGE_KEY, language);
  });
  void i18n.init({
    lng: selectLanguage([localStorage.getItem(STORAGE_KEY) ?? '', ...navigator.languages]),
    fallbackLng: FALLBACK_LANGUAGES,
    defaultNS: 'common',
    resources,
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return i18n;
}
