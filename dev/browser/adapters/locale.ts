import {LANGUAGES} from '../../../models/language';
import type {PhoneLocale} from '../../../services/ports';

const IMPERIAL_REGIONS = ['US', 'LR', 'MM'];

export function browserLocale(): PhoneLocale {
  const wanted = navigator.languages.map(tag => new Intl.Locale(tag));
  const [language = 'en'] = wanted.flatMap(locale =>
    LANGUAGES.filter(offered => offered === locale.language),
  );
  const isImperial = IMPERIAL_REGIONS.includes(wanted[0]?.region ?? '');
  return {language, units: isImperial ? 'imperial' : 'metric'};
}
