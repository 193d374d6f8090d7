import {linesOf} from '../../../models/assistant/answer-text';
import {GUIDE} from '../../../models/assistant/guide';
import {LANGUAGES} from '../../../models/language';
import {readReply} from '../../../server/assistant/reply';
import {i18n} from '../../../translation';

test.each([
  [
    '## Top **picks**\n\nGo *now*, or ~~never~~ `soon`.',
    '**Top picks**\nGo now, or never soon.',
  ],
  ['* one\n    - deeper\n\n+ __two__', '• one\n• deeper\n• **two**'],
  ['3) three\n4) ***four***', '3. three\n4. **four**'],
  ['> Mind the current\n\n---\n\n```\nGo\n```', 'Mind the current\nGo'],
  [
    'See [the shop](https://example.com)<br>![a ray](ray.png)',
    'See the shop a ray',
  ],
  [
    '| Place | Water |\n|---|---|\n| Fiji | 27 °C |',
    '• **Fiji** · Water: 27 °C',
  ],
  [
    'Depth < 18 m & "easy", 2 * 3 dives, \\*',
    'Depth < 18 m & "easy", 2 * 3 dives, *',
  ],
  ['From ~24 °C to ~28 °C', 'From ~24 °C to ~28 °C'],
  [
    '**Fiji [[fiji]]**, or Atlantis [[atlantis]]. [[month:13]]',
    '**Fiji**, or Atlantis.',
  ],
])('%j is shown as %j', (reply, text) => {
  expect(readReply(reply)).toMatchObject({text, month: null});
});

test.each([
  ['Советую **острова Братья** [[brother-islands]].', ['brother-islands']],
  [
    'На Мальдивах теплее, чем на Мальте или в Шарм-эль-Шейхе.',
    ['maldives', 'malta', 'sharm-el-sheikh'],
  ],
  [
    'Na Malediwach, na Maderze albo na Azorach.',
    ['maldives', 'madeira', 'azores'],
  ],
  [
    '**Roatán** [[roatan]], GALÁPAGOS, and Roatan again',
    ['roatan', 'galapagos'],
  ],
  ['Un baliste, конечно, i doskonała woda', []],
  ['Llama ya a los servicios de socorro.', []],
  ['Take your brothers along.', []],
  ['Las islas [[socorro]] o los Brothers', ['socorro', 'brother-islands']],
])('%j names %j', (reply, ids) => {
  expect(readReply(reply).destinationIds).toEqual(ids);
});

test.each(LANGUAGES)(
  'every name that the app shows (%s) yields its own card with its tag, and no other',
  language => {
    const t = i18n.getFixedT(language);
    const found = GUIDE.map(
      ({id}) =>
        readReply(`${t(`assistant.destinations.${id}`)} [[${id}]]`)
          .destinationIds,
    );
    expect(found).toEqual(GUIDE.map(({id}) => [id]));
  },
);

test('reads the month of travel', () => {
  expect(readReply('Go. [[month:11]]')).toMatchObject({text: 'Go.', month: 11});
});

test('the app reads list items and bold runs', () => {
  expect(linesOf('Go.\n12. **Fiji**: warm')).toEqual([
    {marker: null, runs: [{text: 'Go.', isBold: false}]},
    {
      marker: '12.',
      runs: [
        {text: 'Fiji', isBold: true},
        {text: ': warm', isBold: false},
      ],
    },
  ]);
});
