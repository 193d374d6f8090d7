import {releaseApiUrl} from '../../platform/api-url';
import {native, startApp} from './support/native-modules';

test.each([
  ['https://api.test', 'https://api.test'],
  ['https://api.test/', 'https://api.test'],
  ['https://dive.test:8443/api/', 'https://dive.test:8443/api'],
])('a release takes the address %s', (setting, url) => {
  expect(releaseApiUrl(setting)).toBe(url);
});

test.each([
  null,
  '',
  'api.test',
  'http://api.test',
  'https://',
  'https://api.test ',
  'https://api.test?a=1',
  'https://ana:secret@api.test',
])('a release refuses the address %p', setting => {
  expect(() => releaseApiUrl(setting)).toThrow('Set "apiUrl" in app.json');
});

test.each([
  [['de-CH', 'en-GB'], true, {language: 'de', units: 'metric'}],
  [['cs-CZ', 'pl-PL'], true, {language: 'pl', units: 'metric'}],
  [['ja-US'], false, {language: 'en', units: 'imperial'}],
])(
  'a phone in %j with metric %p starts as %j',
  (languages, isMetric, locale) => {
    expect(startApp({languages, isMetric}).locale).toEqual(locale);
  },
);

test("a tick is light, and respects the phone's setting", () => {
  startApp().haptics.tick();
  expect(native.haptics.trigger).toHaveBeenCalledWith('impactLight', {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});
