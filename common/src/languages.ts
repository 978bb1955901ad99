export const LANGUAGES = ['gl', 'es', 'en', 'de', 'fr', 'it', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Partial<Record<Language, string>>;

export const FALLBACK_LANGUAGES: Language[] = ['es', 'gl'];

export const LANGUAGE_NAMES: Record<Language, string> = {
  gl: 'Galego',
  es: 'Español',
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  pt: 'Português',
};

/** Returns the text in `language`, else Spanish, else Galician. Blank text counts as missing. */
export function localizeText(text: LocalizedText, language: Language): string {
  for (const candidate of [language, ...FALLBACK_LANGUAGES]) {
    const translation = text[candidate]?.trim();
    if (translation) return translation;
  }
  return '';
}

/** Returns the first supported language among BCP 47 `languageTags`, else Spanish. */
export function selectLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const language = LANGUAGES.find((code) => code === tag.toLowerCase().split('-')[0]);
    if (language) return language;
  }
  return 'es';
}
