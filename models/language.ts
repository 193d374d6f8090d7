export const LANGUAGES = ['en', 'de', 'es', 'fr', 'nl', 'pl', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language in its own words, so that a diver can find theirs in any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  nl: 'Nederlands',
  pl: 'Polski',
  ru: 'Русский',
};
