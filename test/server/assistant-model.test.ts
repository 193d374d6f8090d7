import {randomUUID} from 'node:crypto';
import {PROFILE_ID} from '../../models/profile';
import {createChatModel} from '../../server/assistant/chat-model';
import {askAssistant} from '../../services/assistant/chat-service';
import {readDiverContext} from '../../services/assistant/context-service';
import {outcomeOf} from '../support/api-client';
import {ADVANCED, assistantOf} from '../support/assistant';
import {creation, newDive} from '../support/local-data';
import {completion, startModelServer} from '../support/model-server';
import {signedInPhone} from '../support/test-phone';
import {serverForFile} from './server-for-file';

let model: Awaited<ReturnType<typeof startModelServer>>;
let diver: ReturnType<typeof assistantOf>;
const server = serverForFile({
  model: {reply: (...call) => createChatModel(model.settings).reply(...call)},
});

beforeEach(async () => {
  model = await startModelServer();
  diver = assistantOf(server, await server.caller());
});
afterEach(() => model.close());

test('no card number, policy number, email, name or note reaches the model', async () => {
  const phone = await signedInPhone(server, 'marker@example.com');
  const card = creation('certification', {...ADVANCED, cardNumber: 'MARKER-1'});
  await phone.save(
    card,
    creation('insurance', {
      insurer: 'Marker Mutual',
      policyNumber: 'MARKER-2',
      validFrom: '2026-01-01',
      validTo: '2030-01-01',
    }),
    newDive({
      site: 'Blue Corner',
      buddy: 'Marker',
      notes: 'MARKER-3',
      tags: ['marker'],
      waterTempC: 24,
      suitType: 'full',
      suitThicknessMm: 3,
      comfort: 'cold',
    }),
    {type: 'profile', id: PROFILE_ID, update: {displayName: 'Mia Marker'}},
  );
  const photoId = await phone.addPhoto(card);
  await phone.sync();

  const context = await readDiverContext(phone.account, '2027-01-07');
  await askAssistant(
    phone.account,
    randomUUID(),
    {question: 'Where to?', language: 'en', units: 'metric', context},
    phone.now,
  );

  const received = JSON.stringify(model.requests);
  expect(received).toMatch(/Advanced Open Water.*3mm 24-24C cold.*Blue Corner/);
  expect(received).not.toMatch(new RegExp(`marker|${photoId}`, 'i'));
});

test('asks in the chat-completions protocol, with reasoning switched off', async () => {
  await diver.ask({question: 'Куда поехать?', language: 'ru'});
  expect(model.requests).toMatchObject([
    {
      headers: {authorization: 'Bearer a-key'},
      body: {
        model: 'reef-7b',
        stream: false,
        reasoning_effort: 'none',
        chat_template_kwargs: {enable_thinking: false},
        messages: [
          {
            role: 'system',
            content: expect.stringContaining('Answer in Russian'),
          },
          {role: 'user', content: 'Куда поехать?'},
        ],
      },
    },
  ]);
});

test.each([
  [
    'in its own field',
    completion('Try Bali.', {reasoning: 'Palau?', reasoning_content: 'Palau?'}),
  ],
  ['in tags', completion('<think>\nPalau?\n</think>\n\nTry Bali.')],
  ['before a closing tag', completion('Palau?</think>Try Bali.')],
])('leaves out reasoning %s', async (_where, respond) => {
  model.respond = respond;
  expect((await diver.ask()).body).toEqual({
    text: 'Try Bali.',
    destinationIds: ['bali'],
    month: null,
  });
});

const refusal = (status: number) => response =>
  response.status(status).json({error: {message: 'About my secret'}});

test.each([
  ['a prompt that is too long', refusal(400), 'HTTP 400'],
  ['an unknown model', refusal(404), 'HTTP 404'],
  ['a model that is loading', refusal(503), 'HTTP 503'],
  ['an error under status 200', refusal(200), 'no completion'],
  [
    'a web page',
    response => response.send('my secret <html>'),
    'no completion',
  ],
  ['no choices', response => response.json({choices: []}), 'no completion'],
  ['an empty reply', completion(' \n'), 'empty'],
  ['reasoning alone', completion(null, {reasoning: 'Hm'}), 'empty'],
  ['unfinished reasoning', completion('<think>Hm'), 'empty'],
  ['tags alone', completion('[[bali]]'), 'model_failed'],
  ['text that cannot be stored', completion('my secret\0'), 'unstorableText'],
  [
    'a cut-off reply',
    completion('Go, but never', {finish: 'length'}),
    'cut off',
  ],
  ['a dropped connection', response => response.destroy(), 'other side closed'],
  ['silence', () => {}, 'timeout'],
  ['half a body', response => response.write('{"choices":'), 'timeout'],
])(
  '%s is a failed answer, which is logged without the question',
  async (_what, respond, logged) => {
    server.limits.answerMs =
      logged === 'timeout' ? 500 : server.limits.answerMs;
    server.logs.length = 0;
    model.respond = respond;

    expect(await outcomeOf(diver.ask({question: 'my secret'}))).toBe(
      'model_failed',
    );

    expect((await diver.status()).freeUntil).toBeNull();
    expect(server.logs.join()).toContain(logged);
    expect(server.logs.join()).not.toContain('my secret');
  },
);
