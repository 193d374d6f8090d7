import fc from 'fast-check';
import Papa from 'papaparse';
import {
  COMFORTS,
  LEAD_FEELS,
  SUIT_TYPES,
  TANK_MATERIALS,
  WATER_TYPES,
} from '../../../models/dives/dive';
import {QUANTITIES, UNIT_SYSTEMS} from '../../../models/units';
import {makeExport, readExportContents} from '../../../services/export-service';
import {creation, newDive, openTestData} from '../../support/local-data';
import {importInto, logbookOf, reviewFor} from './importing';
import {fixture, TODAY} from './reading';

const PIECES = [
  '"',
  "'",
  ',',
  ';',
  '\t',
  '\n',
  '\r',
  '\r\n',
  ' ',
  '=1+1',
  '+',
  '-',
  '@',
  'N/A',
  '0',
  '\ufffd',
  '🐢',
  'Total',
  'Reef',
  'Größe',
  'Peñón',
  'Île',
  'IJsselmeer',
  'Łódź',
  'Риф',
];
const text = fc
  .array(fc.constantFrom(...PIECES), {minLength: 1, maxLength: 5})
  .map(pieces => pieces.join('').trim())
  .filter(Boolean);
const measure = quantity => {
  const {min, max} = QUANTITIES[quantity];
  return fc.oneof(fc.integer({min, max}), fc.double({min, max, noNaN: true}));
};
const optional = fields =>
  Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [
      field,
      fc.option(value, {freq: 3}),
    ]),
  );
const anyDive = fc.record({
  date: fc.constantFrom('1999-12-31', '2024-03-04', '2024-04-03', '2031-01-01'),
  maxDepthM: measure('depth'),
  bottomTimeMin: fc.integer({min: 1, max: 600}),
  dayPosition: fc.nat(3),
  tags: fc.array(text, {maxLength: 3}),
  ...optional({
    entryTime: fc.constantFrom('00:00', '01:30', '09:05', '23:59'),
    site: text,
    location: text,
    gas: text,
    buddy: text,
    notes: text,
    waterTempC: measure('temperature'),
    suitThicknessMm: measure('thickness'),
    leadKg: measure('lead'),
    tankLitres: measure('tankVolume'),
    startPressureBar: measure('pressure'),
    endPressureBar: measure('pressure'),
    waterType: fc.constantFrom(...WATER_TYPES),
    suitType: fc.constantFrom(...SUIT_TYPES),
    leadFeel: fc.constantFrom(...LEAD_FEELS),
    tankMaterial: fc.constantFrom(...TANK_MATERIALS),
    comfort: fc.constantFrom(...COMFORTS),
  }),
});

async function dataWith(edits) {
  const data = await openTestData();
  await data.records.save(edits);
  return data;
}

async function contentOf(data) {
  return (await logbookOf(data)).map(dive => ({
    ...dive,
    id: undefined,
    dayPosition: undefined,
    source: undefined,
  }));
}

const rowsOf = file =>
  Papa.parse(file.content, {header: true, skipEmptyLines: true}).data;

test('any logbook comes back equal, and only once', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyDive, {minLength: 1, maxLength: 8}),
      fc.constantFrom(...UNIT_SYSTEMS),
      async (dives, units) => {
        const original = await dataWith([...dives, dives[0]].map(newDive));
        const [{content}] = await makeExport(original, TODAY);
        const restored = await openTestData();
        await importInto(restored, content, units);
        await importInto(restored, content, units);
        expect(await contentOf(restored)).toEqual(await contentOf(original));
      },
    ),
  );
});

test('of two dives that look alike, a backup restores the one that was deleted', async () => {
  const twins = [newDive(), newDive()];
  const data = await dataWith(twins);
  const [{content}] = await makeExport(data, TODAY);
  await data.records.save([{type: 'dive', id: twins[0].id, remove: true}]);
  const {rows} = await reviewFor(data, content);
  expect(rows.map(row => row.decision)).toEqual(['skipped', 'accepted']);
});

test('the export of release 1.0.0 imports whole', async () => {
  const data = await openTestData();
  await importInto(data, fixture('releases/1.0.0-dives.csv'));
  expect(await logbookOf(data)).toMatchObject(
    JSON.parse(fixture('releases/1.0.0-dives.json')),
  );
});

test('text that a spreadsheet would run stays text, and numbers stay numbers', async () => {
  const data = await dataWith([
    newDive({
      site: '=cmd()',
      notes: '@a\nb',
      tags: ['+x'],
      buddy: 'a;=b',
      waterTempC: -1.5,
    }),
  ]);
  const [file] = await makeExport(data, TODAY);
  expect(file.content).toMatch(/^\ufeffDive number,[^]*,"a;=b",/);
  expect(rowsOf(file)).toMatchObject([
    {
      Site: "'=cmd()",
      Notes: "'@a\nb",
      Tags: "'+x",
      'Water temperature (C)': '-1.5',
    },
  ]);
});

test('the gear file has a row for each service, and none for deleted gear', async () => {
  const [mask, regulator, sold] = ['mask', 'regulator', 'bcd'].map(category =>
    creation('gear', {category, make: 'Nautil'}),
  );
  const service = (item, date) => creation('service', {gearId: item.id, date});
  const data = await dataWith([
    mask,
    regulator,
    sold,
    service(regulator, '2026-03-01'),
    service(regulator, '2025-03-01'),
    service(sold, '2025-01-01'),
    {type: 'gear', id: sold.id, remove: true},
  ]);
  const [, file] = await makeExport(data, TODAY);
  expect(file.name).toBe('leadline-gear-2026-12-11.csv');
  expect(
    rowsOf(file).map(row => [row.Item, row.Category, row['Serviced on']]),
  ).toEqual([
    ['1', 'regulator', '2025-03-01'],
    ['1', 'regulator', '2026-03-01'],
    ['2', 'mask', ''],
  ]);
  expect(await readExportContents(data)).toEqual({dives: 0, gear: 2});
});
