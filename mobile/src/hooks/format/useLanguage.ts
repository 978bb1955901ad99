import { localizeText, selectLanguage } from '@vieiro/common/languages';
import type { Language, LocalizedText } from '@vieiro/common/languages';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}

/** Returns a function that picks the current language from a content text, with its fallbacks. */
export function useLocalizeText(): (text: LocalizedText) => string {
  const language = useLanguage();
  return useCallback((text) => localizeText(text, language), [language]);
}
