import {standInModel} from '../../../dev/assistant/stand-in-model';
import {readReply} from '../../../server/assistant/reply';
import {briefingWith} from '../../support/assistant';

async function answerTo(question: string, fields = {}) {
  return readReply(
    await standInModel.reply(
      briefingWith({question, ...fields}),
      new AbortController().signal,
    ),
  );
}

test.each([
  ['May I see wrecks?', ['bali', 'sharm-el-sheikh', 'grand-cayman'], null],
  ['The Red Sea in May', ['marsa-alam', 'sharm-el-sheikh', 'dahab'], 5],
  ['Is Galapagos for me in October?', ['galapagos'], 10],
  ['Can I dive with asthma?', [], null],
])('%s', async (question, destinationIds, month) => {
  expect(await answerTo(question)).toEqual({
    text: expect.stringContaining('stand-in'),
    destinationIds,
    month,
  });
});

test('says what a place needs, in the diver’s units', async () => {
  const {text} = await answerTo('Komodo in July', {units: 'imperial'});
  expect(text).toMatch(/79.°F.*Needs advanced training/);
});

test('reads a question in Russian', async () => {
  expect(
    await answerTo('Как на Мальдивах в марте?', {language: 'ru'}),
  ).toMatchObject({destinationIds: ['maldives'], month: 3});
});

test('offers new places when asked for others', async () => {
  const first = await answerTo('Where to?');
  const second = await answerTo('Anywhere else?', {
    history: [{role: 'assistant', text: first.text}],
  });
  expect(
    new Set([...first.destinationIds, ...second.destinationIds]).size,
  ).toBe(6);
});
