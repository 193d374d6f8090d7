import {formatterFor} from '../../../translation/formatter';

test.each([
  ['de', 'medium', '21. Feb. 2027'],
  ['pl', 'long', '21 lutego 2027'],
  ['ru', 'medium', '21 февр. 2027'],
  ['ru', 'monthAndYear', 'февраль 2027'],
])('%s writes a %s date as %s', (language, style, text) => {
  expect(formatterFor(language, 'metric').date('2027-02-21', style)).toBe(text);
});

test('a Russian August keeps its last letter', () => {
  expect(formatterFor('ru', 'metric').date('2027-08-21', 'dayAndMonth')).toBe(
    '21 авг.',
  );
});
