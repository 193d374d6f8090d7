import {findBestLanguageTag, usesMetricSystem} from 'react-native-localize';
import {LANGUAGES} from '../models/language';
import type {PhoneLocale} from '../services/ports';

export function readLocale(): PhoneLocale {
  return {
    language: findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    units: usesMetricSystem() ? 'metric' : 'imperial',
  };
}
