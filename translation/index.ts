import {createInstance} from 'i18next';
import {en} from './resources/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {en: {translation: en}},
  // Text is never parsed as markup, so escaping would only garble it.
  interpolation: {escapeValue: false},
});
