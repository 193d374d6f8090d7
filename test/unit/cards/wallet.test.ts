import {diallableNumber} from '../../../models/cards/insurance';
import {
  arrangeWallet,
  cardPhotoEdits,
  cardsToShow,
} from '../../../models/cards/wallet';

const TODAY = '2027-01-07';
const idsOf = cards => cards.map(card => card.id);
const certification = (id, aboveEntryLevel, depthLimitM, expiresOn = null) => ({
  id,
  aboveEntryLevel,
  depthLimitM,
  expiresOn,
});
const policy = year => ({
  id: year,
  validFrom: `${year}-01-01`,
  validTo: `${year}-12-31`,
});

const wallet = arrangeWallet(
  [
    certification('nitrox', false, null),
    certification('lapsed', true, 40, '2027-01-06'),
    certification('entry', false, 18),
    certification('advanced', true, 30, TODAY),
  ],
  ['2026', '2028', '2025', '2027'].map(policy),
  TODAY,
);

test('the highest card in force and the current policy come first', () => {
  expect(idsOf(wallet.certifications)).toEqual([
    'advanced',
    'entry',
    'nitrox',
    'lapsed',
  ]);
  expect(idsOf(wallet.policies)).toEqual(['2027', '2028', '2026', '2025']);
});

test('the counter shows an expired card only when asked, or when there is no other', () => {
  const current = ['advanced', 'entry', 'nitrox', '2027', '2028'];
  expect(idsOf(cardsToShow(wallet, TODAY))).toEqual(current);
  expect(idsOf(cardsToShow(wallet, TODAY, '2025'))).toEqual([
    ...current,
    '2025',
  ]);
  expect(
    idsOf(cardsToShow(arrangeWallet([], [policy('2025')], TODAY), TODAY)),
  ).toEqual(['2025']);
});

test('a retaken front replaces the old one, and the first try and the back are left alone', () => {
  const owner = {ownerType: 'insurance', ownerId: 'policy'};
  const size = {width: 856, height: 540};
  const createdAt = '2027-01-07T10:00:00.000Z';
  expect(
    cardPhotoEdits({
      owner,
      before: {frontPhotoId: 'old', backPhotoId: 'back'},
      after: {frontPhotoId: 'sharp', backPhotoId: 'back'},
      picked: ['blurred', 'sharp'].map(id => ({id, ...size})),
      createdAt,
    }),
  ).toEqual([
    {type: 'photo', id: 'sharp', create: {...owner, ...size, createdAt}},
    {type: 'photo', id: 'old', remove: true},
  ]);
});

test.each([
  ['+44 20 7946 0321', '+442079460321'],
  ['+44 (0)20 7946 0321 (24 h)', '+442079460321'],
  ['+1 (202) 555-0143', '+12025550143'],
  ['(202) 555.0143 ext. 9', '2025550143'],
  ['030/23125 000', '03023125000'],
  ['030 / 23125 000', '03023125000'],
  ['24/7: +44 20 7946 0321', '+442079460321'],
  ['+44 20 7946 0321 / +44 20 7946 0322', '+442079460321'],
  ['020 7946 0321 / 020 7946 0322', null],
  ['See the card', null],
])('%j is dialled as %s', (line, number) => {
  expect(diallableNumber(line)).toBe(number);
});
