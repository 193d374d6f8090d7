import fc from 'fast-check';
import {orderDay} from '../../../models/dives/day-order';
import {
  editDive,
  nextDayPosition,
  readDiveDetails,
} from '../../../services/logbook/dive-service';
import {readDivePage} from '../../../services/logbook/logbook-service';
import {newDive} from '../../support/local-data';
import {logbookWith} from './logbook';

test.each([
  [[null, null, null], 'abc'],
  [['14:00', '09:00', '11:00'], 'bca'],
  [['14:00', null, '09:00'], 'cba'],
  [[null, '14:00', '09:00'], 'acb'],
  [['09:00', '09:00', '00:00'], 'cab'],
])('dives a, b and c at %j are in the order %s', (times, order) => {
  const dives = times.map((entryTime, dayPosition) => ({
    id: 'abc'[dayPosition],
    dayPosition,
    entryTime,
  }));
  expect(orderDay(dives).map(dive => dive.id)).toEqual([...order]);
});

const DATES = ['1999-12-31', '2026-12-10', '2026-12-11', '2027-01-01'];
const anyTime = fc.constantFrom(null, null, '08:00', '11:30', '19:00');

test('two phones that used the same places in a day agree on its order', () => {
  const entry = fc.record({
    id: fc.uuid(),
    dayPosition: fc.nat(2),
    entryTime: anyTime,
  });
  fc.assert(
    fc.property(fc.uniqueArray(entry, {selector: ({id}) => id}), dives => {
      expect(orderDay([...dives].reverse())).toEqual(orderDay(dives));
    }),
  );
});

/** The ids of dives that are listed as they were entered, from the first dive to the last. */
function chronological(entered) {
  return DATES.flatMap(date => {
    const day = entered.filter(dive => dive.date === date);
    const timed = day
      .filter(dive => dive.entryTime)
      .sort((a, b) => a.entryTime.localeCompare(b.entryTime));
    return day.map(dive => (dive.entryTime ? timed.shift() : dive).id);
  });
}

async function take(data, entered, {action, target, date, entryTime}) {
  const dive = entered[target % entered.length];
  const others = entered.filter(other => other !== dive);
  if (action === 'add' || !dive) {
    const edit = newDive({
      date,
      entryTime,
      dayPosition: await nextDayPosition(data, date),
    });
    await data.records.save([edit]);
    return [...entered, {id: edit.id, date, entryTime}];
  }
  if (action === 'delete') {
    await data.records.save([{type: 'dive', id: dive.id, remove: true}]);
    return others;
  }
  if (action === 'move' && date !== dive.date) {
    await editDive(data, dive.id, {date});
    return [...others, {...dive, date}];
  }
  await editDive(data, dive.id, {entryTime});
  return entered.map(other => (other === dive ? {...dive, entryTime} : other));
}

async function readInPages(data, before) {
  const page = await readDivePage(data, {}, before, 3);
  return page.length === 0
    ? []
    : [...page, ...(await readInPages(data, page.at(-1)))];
}

test('after any adding, moving and deleting, pages and details number the dives in order', async () => {
  const anyStep = fc.record({
    action: fc.constantFrom('add', 'add', 'add', 'move', 'retime', 'delete'),
    target: fc.nat(),
    date: fc.constantFrom(...DATES),
    entryTime: anyTime,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, {minLength: 10, maxLength: 30}),
      fc.nat(500),
      async (steps, priorDiveCount) => {
        const {data} = await logbookWith([], {priorDiveCount});
        let entered = [];
        for (const step of steps) {
          entered = await take(data, entered, step);
        }
        const expected = chronological(entered).map((id, index) => ({
          id,
          number: priorDiveCount + index + 1,
        }));
        expect((await readInPages(data)).reverse()).toMatchObject(expected);
        for (const [index, dive] of expected.entries()) {
          expect(await readDiveDetails(data, dive.id)).toMatchObject({
            dive,
            previousId: expected[index - 1]?.id ?? null,
            nextId: expected[index + 1]?.id ?? null,
          });
        }
      },
    ),
    {numRuns: 40},
  );
});

test('found dives keep their numbers from the whole logbook', async () => {
  const {data} = await logbookWith(
    DATES.flatMap((date, index) => [
      {date},
      {date, notes: index % 2 ? 'turtle' : 'manta'},
    ]),
  );
  const found = await readDivePage(data, {search: 'manta'});
  expect(found.map(dive => dive.number)).toEqual([6, 2]);
});

test('an earlier dive renumbers the others without making them pending', async () => {
  const {data} = await logbookWith([
    {entryTime: '14:00'},
    {date: '2027-01-01'},
  ]);
  await data.db.write(() => ({
    statements: [['DELETE FROM outbox']],
    topics: [],
  }));
  await data.records.save([newDive({entryTime: '09:00', dayPosition: 1})]);
  expect(await readDivePage(data, {})).toMatchObject([
    {number: 3, syncState: 'synced'},
    {number: 2, syncState: 'synced'},
    {number: 1, syncState: 'pending'},
  ]);
});
