import {LANGUAGES} from '../../../models/language';
import {TRANSLATIONS} from '../../../translation';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

function flatten(group, prefix = '') {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

function placeholdersOf(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join(' ');
}

const english = new Map(flatten(TRANSLATIONS.en));

describe.each(LANGUAGES)('%s', language => {
  const texts = new Map(flatten(TRANSLATIONS[language]));

  test('has every plural form that a count can take', () => {
    const rules = new Intl.PluralRules(language);
    const forms = new Set(
      Array.from({length: 1000}, (_, count) => rules.select(count)),
    );
    const needed = [...english.keys()]
      .filter(key => key.endsWith('_other'))
      .flatMap(key =>
        [...forms].map(form => key.replace(PLURAL_FORM, `_${form}`)),
      );
    expect(needed.length).toBeGreaterThan(50);
    expect(needed.filter(key => !texts.has(key))).toEqual([]);
  });

  test('keeps every placeholder, and leaves no text empty', () => {
    const faulty = [...texts].filter(
      ([key, text]) =>
        text.trim() === '' ||
        placeholdersOf(text) !==
          placeholdersOf(english.get(key.replace(PLURAL_FORM, '_other'))),
    );
    expect(faulty).toEqual([]);
  });
});

test.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s leaves no sentence in English',
  language => {
    const untranslated = flatten(TRANSLATIONS[language]).filter(
      ([key, text]) =>
        /\w+ [a-z]+ [a-z]+/.test(text) && text === english.get(key),
    );
    expect(untranslated).toEqual([]);
  },
);
