// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { FALLBACK_LANGUAGES, LANGUAGES, type Language } from '@vieiro/common/languages';
import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';
import { NAMESPACES } from './resources';

function collectNamespaces(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(NAMESPACES).map(([name, translations]) => [name, translations[language]]),
  );
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGES,
    defaultNS: 'common',
    resources: Object.fromEntries(LANGUAGES.map((code) => [code, collectNamespaces(code)])),
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return i18n;
}
