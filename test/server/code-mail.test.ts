import {LANGUAGES} from '../../models/language';
import {codeMail} from '../../server/mail/code-mail';

test.each(LANGUAGES)('the %s mail gives the code and its life', language => {
  const {subject, text} = codeMail(language, '01234567', 10);
  expect(subject).toMatch(/^01234567 .*Leadline/);
  expect(text.split('\n')).toContain('01234567');
  expect(text).toContain(' 10 ');
});

test('each language has its own words', () => {
  const texts = LANGUAGES.map(language => codeMail(language, '1', 10).text);
  expect(new Set(texts).size).toBe(LANGUAGES.length);
});
