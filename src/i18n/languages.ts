export const LANGUAGES = ['de', 'en', 'es', 'fr', 'it', 'pt'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Untranslated, so that a worker finds their language whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pt: 'Português',
};

/** The locale whose dates, numbers and plural rules each language uses. */
export const LOCALE_TAGS: Record<Language, string> = {
  de: 'de-DE',
  en: 'en-GB',
  es: 'es-ES',
  fr: 'fr-FR',
  it: 'it-IT',
  pt: 'pt-PT',
};

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some(language => language === value);
}

/** Returns the first supported language among BCP 47 `languageTags`, ignoring regions. */
export function findBestLanguage(languageTags: readonly string[]): Language {
  return (
    languageTags
      .map(tag => tag.toLowerCase().split(/[-_]/)[0])
      .find(isLanguage) ?? DEFAULT_LANGUAGE
  );
}
