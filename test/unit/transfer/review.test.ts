import {
  canAccept,
  editedRow,
  startReview,
  tallyOf,
  withReadyAccepted,
  withRow,
} from '../../../models/import/review';
import {fixture, read} from './reading';

const LOGGED = {
  date: '2024-05-01',
  entryTime: '09:00',
  site: 'Île Verte',
  maxDepthM: 18,
  bottomTimeMin: 45,
};
const HEADER = 'Date,Time in,Site,Depth,Duration';
const reviewOf = (text, logbook = [LOGGED]) =>
  startReview(read(text, {logbook}));

test.each([
  ['2024-05-01,09:00,ILE  VERTE,30,20', 'logbook'],
  ['2024-05-01,09:00,,30,20', 'logbook'],
  ['2024-05-01,09:00,Île Verte,deep,', 'logbook'],
  ['2024-05-01,,Île Verte,18.3,45', 'logbook'],
  ['2024-05-01,,,17.7,45', 'logbook'],
  ['2024-05-01,,Île Verte,18.4,45', null],
  ['2024-05-01,,Île Verte,18,46', null],
  ['2024-05-01,09:01,Île Verte,18,45', null],
  ['2024-05-01,09:00,Arch,18,45', null],
  ['2024-05-02,09:00,Île Verte,18,45', null],
])('%s is a duplicate of %s', (row, duplicateOf) => {
  expect(reviewOf(`${HEADER}\n${row}`).rows).toMatchObject([
    {duplicateOf, decision: duplicateOf && 'skipped'},
  ]);
});

test('a flagged row does not make its corrected copy a duplicate', () => {
  const {dives} = read(
    `${HEADER}\n2024-05-02,09:00,Arch,deep,45\n2024-05-02,09:00,Arch,18,45`,
  );
  expect(dives.map(dive => dive.status)).toEqual(['flagged', 'ready']);
});

test('no row starts accepted, and accepting all ready leaves flagged ones alone', () => {
  const review = reviewOf(fixture('import/bad-rows.csv'));
  expect(tallyOf(review).accepted).toBe(0);
  expect(tallyOf(withReadyAccepted(review))).toEqual({
    accepted: 1,
    duplicates: 0,
    passedOver: 4,
    leftOut: 0,
  });
  expect(review.rows.map(canAccept)).toEqual([
    true,
    false,
    false,
    false,
    false,
  ]);
});

test('accepting all ready keeps a skip, and other sports are counted', () => {
  const review = reviewOf(fixture('import/watch-activities.csv'));
  const skipped = withRow(review, {...review.rows[0], decision: 'skipped'});
  expect(tallyOf(withReadyAccepted(skipped))).toEqual({
    accepted: 1,
    duplicates: 0,
    passedOver: 1,
    leftOut: 1,
  });
});

test('an edit accepts a dive, unless it turns out to be logged already', () => {
  const [row] = reviewOf(`${HEADER}\n,09:00,Île Verte,18,45`).rows;
  const editedTo = date => editedRow(row, {...row.dive, date}, [LOGGED]);
  expect(editedTo('2024-05-02')).toMatchObject({
    problems: [],
    decision: 'accepted',
  });
  expect(editedTo('2024-05-01')).toMatchObject({
    duplicateOf: 'logbook',
    decision: 'skipped',
  });
});

test('dives that all say midnight are told apart by depth and minutes', () => {
  const {dives} = read(
    `${HEADER}\n2024-05-02,00:00,Arch,18,45\n2024-05-02,00:00,Arch,12,60`,
  );
  expect(dives.map(dive => dive.status)).toEqual(['ready', 'ready']);
});

test('untimed dives of one file that differ by 0.1 m are two dives', () => {
  const {dives} = read(
    `${HEADER}\n2024-05-02,,Wall,30,51\n2024-05-02,,Wall,29.9,51`,
  );
  expect(dives.map(dive => dive.status)).toEqual(['ready', 'ready']);
});
