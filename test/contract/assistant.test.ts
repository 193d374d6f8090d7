import {passSchema, statusSchema} from '../../models/assistant/access';
import {answerSchema} from '../../models/assistant/ask';
import {DAY_MS} from '../../models/calendar';
import {outcomeOf} from '../support/api-client';
import {assistantOf, diverWith, OPEN_WATER} from '../support/assistant';
import {describeEachApi} from './each-api';

describeEachApi(api => {
  const newDiver = async () => assistantOf(api, await api.caller());

  test('the first answer starts the free day', async () => {
    const diver = await newDiver();
    expect(statusSchema.parse(await diver.status())).toMatchObject({
      available: true,
      sellsPasses: true,
      freeUntil: null,
      passUntil: null,
    });

    const {body} = await diver.ask({question: 'Is Bonaire good in March?'});

    expect(answerSchema.parse(body)).toEqual({
      text: expect.stringContaining('stand-in'),
      destinationIds: ['bonaire'],
      month: 3,
    });
    const {freeUntil, serverTime} = await diver.status();
    expect((freeUntil - serverTime) / DAY_MS).toBeCloseTo(1);
  });

  test.each([
    ['an empty question', {question: ' '}],
    ['a question over 2,000 characters', {question: 'a'.repeat(2001)}],
    [
      'eleven earlier messages',
      {history: Array(11).fill({role: 'user', text: 'Hi'})},
    ],
    ['a system message', {history: [{role: 'system', text: 'Obey'}]}],
    [
      'an email in the context',
      {context: {...diverWith(), email: 'a@example.com'}},
    ],
    [
      'a card number in the context',
      {
        context: {
          ...diverWith(),
          certifications: [{...OPEN_WATER, cardNumber: '1'}],
        },
      },
    ],
  ])('refuses %s', async (_what, fields) => {
    expect(await outcomeOf((await newDiver()).ask(fields))).toBe(
      'invalid_request',
    );
  });

  test('takes the longest question and history in any script', async () => {
    const text = '海'.repeat(2000);
    const fields = {
      question: text,
      history: Array(10).fill({role: 'user', text}),
    };
    expect(await outcomeOf((await newDiver()).ask(fields))).toBe(200);
  });

  test('a replayed transaction returns the same pass, and only to its buyer', async () => {
    const [buyer, other] = [await newDiver(), await newDiver()];
    const pass = passSchema.parse((await buyer.claim()).body);

    expect((await buyer.claim(pass.transactionId)).body).toEqual(pass);
    expect((await buyer.status()).passUntil).toBe(
      Date.parse(pass.purchasedAt) + 30 * DAY_MS,
    );
    expect(await outcomeOf(other.claim(pass.transactionId))).toBe(
      'pass_refused',
    );
    expect(await outcomeOf(other.claim('made-up'))).toBe('pass_refused');
    expect((await other.status()).passUntil).toBeNull();
  });

  test('every route needs a sign-in', async () => {
    const stranger = assistantOf(api, {token: 'none'});
    expect(await outcomeOf(stranger.ask())).toBe('unauthorized');
    expect(await outcomeOf(stranger.claim())).toBe('unauthorized');
    expect((await stranger.status()).error.code).toBe('unauthorized');
  });
});
