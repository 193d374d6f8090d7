import {createInstance} from 'i18next';
import {type Language, LANGUAGES} from '../models/language';
import {de} from './resources/de';
import {en} from './resources/en';
import {es} from './resources/es';
import {fr} from './resources/fr';
import {nl} from './resources/nl';
import {pl} from './resources/pl';
import {ru} from './resources/ru';
import type {Translation} from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const TRANSLATIONS: Record<Language, Translation> = {
  de,
  en,
  es,
  fr,
  nl,
  pl,
  ru,
};

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      {translation: TRANSLATIONS[language]},
    ]),
  ),
  // Text is never parsed as markup, so escaping would only garble it.
  interpolation: {escapeValue: false},
});
