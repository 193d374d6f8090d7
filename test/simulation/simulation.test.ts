import * as merge from '../../models/sync/merge';
import * as recordTypes from '../../models/sync/record-types';
import * as anchors from '../../server/accounts/anchors';
import * as storage from '../../services/session/account-storage';
import * as acknowledging from '../../services/sync/acknowledge';
import * as outgoing from '../../services/sync/outgoing';
import * as resend from '../../services/sync/resend';
import {type Simulator, startSimulator} from './simulator';

const QUICK_SEEDS = 12;
const SEARCH_SEEDS = 200;
const SEARCH_TIMEOUT_MS = 600_000;

let simulator: Simulator;
beforeAll(async () => {
  simulator = await startSimulator();
});
afterAll(() => simulator.close());
afterEach(() => jest.restoreAllMocks());

test.each(Array.from({length: QUICK_SEEDS}, (_, index) => index + 1))(
  'seed %i keeps the promise',
  async seed => {
    expect((await simulator.play(seed)).failure).toBeNull();
  },
);

test('a seed plays the same way every time', async () => {
  expect(await simulator.play(1)).toEqual(await simulator.play(1));
});

const real = {...merge, ...acknowledging, ...outgoing, ...resend, ...storage};

function replace(module, name: string, implementation) {
  jest.spyOn(module, name).mockImplementation(implementation);
}

/** `seed` is known to show the fault. If the steps change, the search goes on from there. */
const RULES = [
  {
    rule: 'merging field by field',
    seed: 1,
    failure: /^Lost edit/,
    takeOut: () =>
      replace(merge, 'mergeRecords', (a, b) =>
        real.highestStamp([a]) > real.highestStamp([b]) ? a : b,
      ),
  },
  {
    rule: 'stamping an edit above the value it replaces',
    seed: 2,
    failure: /^Lost edit/,
    takeOut: () =>
      replace(merge, 'stampEdit', (record, changes, now) => {
        const edited = real.stampEdit({...record, at: {'*': 0}}, changes, now);
        return {
          ...edited,
          at: {...record.at, ...edited.at, '*': record.at['*']},
        };
      }),
  },
  {
    rule: 'stamping a pair of fields together',
    seed: 12,
    failure: /^Lost edit: startDate\+endDate/,
    takeOut: () =>
      replace(recordTypes, 'fieldsStampedWith', (_, field) => [field]),
  },
  {
    rule: 'lowering stamps from the future',
    seed: 2,
    failure: /^Not converged/,
    takeOut: () => replace(merge, 'lowerStamps', record => record),
  },
  {
    rule: 'holding back edits made while a request travels',
    seed: 4,
    failure: /^Earlier edit won/,
    takeOut: () =>
      replace(outgoing, 'readLastRevision', (db, lane) =>
        lane === 'waiting'
          ? Number.MAX_SAFE_INTEGER
          : real.readLastRevision(db, lane),
      ),
  },
  {
    rule: 'acknowledging only the revision that was sent',
    seed: 3,
    failure: /^Not converged/,
    takeOut: () =>
      replace(acknowledging, 'acknowledge', (sent, refused) => [
        ...real.acknowledge(sent, refused),
        ...sent.entries.map(({id}) => [
          'DELETE FROM outbox WHERE id = ? AND refusal_code IS NULL',
          [id],
        ]),
      ]),
  },
  {
    rule: 'retrying refused records',
    seed: 13,
    failure: /^Not converged/,
    takeOut: () =>
      replace(outgoing, 'readLastRevision', (db, lane) =>
        lane === 'refused' ? 0 : real.readLastRevision(db, lane),
      ),
  },
  {
    rule: 'every edit writing "not deleted"',
    seed: 7,
    failure: /: deletedAt of/,
    takeOut: () =>
      replace(merge, 'stampEdit', (record, {deletedAt, ...changes}, now) =>
        real.stampEdit(
          record,
          deletedAt || record.data.deletedAt
            ? {...changes, deletedAt}
            : changes,
          now,
        ),
      ),
  },
  {
    rule: 'checking the anchor',
    seed: 1,
    failure: /^Not converged/,
    takeOut: () => replace(anchors, 'hasAnchor', async () => true),
  },
  {
    rule: 'sending everything again after a reset',
    seed: 11,
    failure: /^Not converged/,
    takeOut: () =>
      replace(resend, 'prepareResend', async db => {
        const {statements, topics} = await real.prepareResend(db);
        return {
          statements: statements.filter(([sql]) => !sql.includes('outbox')),
          topics,
        };
      }),
  },
  {
    rule: 'one database for each email',
    seed: 1,
    failure: /^Crossed accounts/,
    takeOut: () =>
      replace(storage, 'storageOf', () => real.storageOf('everyone')),
  },
];

test.each(RULES)(
  'the simulation fails without $rule',
  async ({seed, failure, takeOut}) => {
    takeOut();
    let found = '';
    for (
      let next = seed;
      next < seed + SEARCH_SEEDS && !failure.test(found);
      next += 1
    ) {
      found = (await simulator.play(next)).failure ?? '';
    }
    expect(found).toMatch(failure);
  },
  SEARCH_TIMEOUT_MS,
);
