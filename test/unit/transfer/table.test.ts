import fc from 'fast-check';
import Papa from 'papaparse';
import {diveSchema} from '../../../models/dives/dive';
import {
  FileRefusal,
  MAX_DIVES,
  MAX_FILE_BYTES,
  MAX_ROWS,
} from '../../../models/import/refusal';
import {fixture, read} from './reading';

const ROWS = [
  ['Date', 'Time', 'Site', 'Max depth (m)', 'Duration', 'Notes'],
  [
    '2024-05-03',
    '09:30',
    'Arch, north',
    '18.5',
    '47',
    'Two "big" groupers;\nsurge',
  ],
  ['2024-05-21', '14:00', 'Île Verte', '12', '61', ''],
];
const save = (rows = ROWS, options = {}) =>
  Papa.unparse(rows, {newline: '\n', ...options});
const withCells = change => ROWS.map(row => row.map(change));
const withDates = spelling =>
  save(withCells(cell => cell.replace(/^(\d{4})-(\d\d)-(\d\d)$/, spelling)));
const [HEADER, FIRST, SECOND] = ROWS;

test.each(
  Object.entries({
    semicolons: save(ROWS, {delimiter: ';'}),
    tabs: save(ROWS, {delimiter: '\t'}),
    'a separator line': `sep=;\n${save(ROWS, {delimiter: ';'})}`,
    'spaces after separators': save(ROWS, {delimiter: ', ', quotes: true}),
    'spaces around cells': save(withCells(cell => ` ${cell} `)),
    'decimal commas': save(withCells(cell => cell.replace('.5', ',5'))),
    'capital headers': save([
      HEADER.map(title => title.toUpperCase()),
      FIRST,
      SECOND,
    ]),
    'a byte-order mark': `\ufeff${save(ROWS, {quotes: true})}`,
    'Windows line ends': save().replaceAll('\n', '\r\n'),
    'old Mac line ends': save().replaceAll('\n', '\r'),
    'mixed line ends': save().replace('\n', '\r\n'),
    'separate accents': save().normalize('NFD'),
    'title and empty rows': save([
      ['My dives, by date; depth in m'],
      [''],
      ['Exported', '2024-06-01'],
      HEADER,
      FIRST,
      ['', '', ''],
      SECOND,
    ]),
    'a heading and totals': save([
      HEADER,
      ['Gozo 2024'],
      FIRST,
      SECOND,
      ['Total', '', '', '', '108'],
    ]),
    'a repeated header': save([HEADER, FIRST, HEADER, SECOND]),
    'reversed columns': save(ROWS.map(row => [...row].reverse())),
    'short and long rows': save([
      HEADER,
      [...FIRST, '', ''],
      SECOND.slice(0, -1),
    ]),
    'day first': withDates('$3.$2.$1'),
    'month first': withDates('$2/$3/$1'),
    'month names': withDates('$3 May $1'),
  }),
)('a file saved with %s gives the same dives', (_, text) => {
  const {dives, questions} = read(text);
  expect(dives).toEqual(read(save()).dives);
  expect(dives).toMatchObject([
    {site: 'Arch, north', maxDepthM: 18.5, status: 'ready'},
    {status: 'ready'},
  ]);
  expect(questions).toEqual([]);
});

test.each([
  ['an unquoted decimal comma', '2024-05-02,Cave,18,5,40'],
  ['a quote that is never closed', '2024-05-02,"Cave,18,40'],
  ['another separator', '2024-05-02;Cave;18;40'],
])('a row with %s is flagged, and blocks no other', (_, row) => {
  const {dives} = read(
    `Date,Site,Depth,Duration\n2024-05-01,Arch,12,40\n${row}\n2024-05-03,Wall,20,40\n2024-05-04,"Pier",9,40`,
  );
  expect(dives.map(dive => dive.status)).toEqual([
    'ready',
    'flagged',
    'ready',
    'ready',
  ]);
});

test('cells of several lines survive wherever a slice ends', () => {
  const notes = Array.from(
    {length: 1500},
    (_, index) => `${index} ${'a, "b"\n'.repeat(index % 150)}end`,
  );
  const text = save(
    [HEADER, ...notes.map(note => [...SECOND.slice(0, -1), note])],
    {newline: '\r\n'},
  );
  expect(read(text).dives.map(dive => dive.notes)).toEqual(notes);
});

const manyRows = (row, count) =>
  `Date,Site,Depth,Duration\n${`${row}\n`.repeat(count)}`;

test.each([
  ['empty', ''],
  ['empty', '\ufeff\r\n,,,\r\n'],
  ['notText', 'PK\u0003\u0004\0\0\ufffd,a,b\n\ufffd'],
  ['notText', Buffer.from(save(), 'utf16le').toString()],
  [
    'notCsv',
    '<?xml version="1.0"?>\n<uddf><dive date="2024-05-01" depth="18"/></uddf>',
  ],
  ['notCsv', '[{"date": "2024-05-01", "depth": 18, "duration": 45}]'],
  ['noDiveTable', 'Date,Description,Amount\n2024-05-01,Air fill,8.50'],
  ['noDiveTable', 'Date,Title,Distance,Time\n2024-05-01,Morning run,5,28:11'],
  ['noDives', 'Activity Type,Date,Bottom Time\nRunning,2024-05-01,0:00'],
  ['noDives', save([HEADER])],
  ['brokenQuotes', manyRows('2024-05-01,"Arch,18,45', 300)],
  ['tooManyDives', manyRows('2024-05-01,Arch,18,45', MAX_DIVES + 1)],
  ['tooManyRows', `Sample time,Depth\n${'1,2\n'.repeat(MAX_ROWS)}`],
  ['tooManyRows', manyRows('', MAX_ROWS + 1)],
  ['tooLarge', 'x'.repeat(MAX_FILE_BYTES + 1)],
])('a file is refused as %s (%#)', (reason, text) => {
  expect(() => read(text)).toThrow(new FileRefusal(reason));
});

test('a sheet padded with empty rows to the spreadsheet maximum is read', () => {
  const padding = '\n,,,'.repeat(1_048_574);
  const {dives} = read(manyRows('2024-05-01,Arch,18,45', 1) + padding);
  expect(dives).toMatchObject([{site: 'Arch', status: 'ready'}]);
});

test('a file at the dive limit is read', () => {
  expect(read(manyRows('2024-05-01,Arch,18,45', MAX_DIVES)).dives).toHaveLength(
    MAX_DIVES,
  );
});

test('a mangled file is refused or read, and whatever is ready can be saved', () => {
  const samples = Object.keys(JSON.parse(fixture('import/expected.json'))).map(
    name => fixture(`import/${name}`),
  );
  const junk = fc.oneof(
    fc.constantFrom(
      '"',
      ',',
      ';',
      '\t',
      '\n',
      '\r',
      '\0',
      '\ufeff',
      '\ud800',
      ':',
      '-',
      ' ',
      '9',
      '1e999',
      'constructor',
      'divedive',
    ),
    fc.string({unit: 'binary', maxLength: 5}),
  );
  const cut = fc.record({
    at: fc.nat(),
    length: fc.nat(12),
    junk,
    times: fc.constantFrom(1, 1, 1, 2, 3000),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...samples, fixture('releases/1.0.0-dives.csv')),
      fc.array(cut, {maxLength: 5}),
      (sample, cuts) => {
        const text = cuts.reduce((whole, change) => {
          const at = change.at % whole.length;
          return (
            whole.slice(0, at) +
            change.junk.repeat(change.times) +
            whole.slice(at + change.length)
          );
        }, sample);
        let dives;
        try {
          ({dives} = read(text));
        } catch (error) {
          if (error instanceof FileRefusal) {
            return;
          }
          throw error;
        }
        const unsavable = dives.filter(
          dive =>
            dive.status === 'ready' && !diveSchema.safeParse(dive).success,
        );
        expect(unsavable).toEqual([]);
      },
    ),
    {numRuns: 1000},
  );
});
