import {read, readOne} from './reading';

test.each([
  ['2024/9/21', null],
  ['21.09.24', null],
  ['21-09-2024', null],
  ['20240921', null],
  ['45556', null],
  ['45556.625', '15:00'],
  ['9/21/24 3:07 PM', '15:07'],
  ['2024-09-21T23:30:59+08:00', '23:30'],
  ['2024-09-21T08:05:00.000Z', '08:05'],
  ['2024-09-21 00:00:00', null],
  ['21.9.2024 9.30', '09:30'],
  ['21-Sep-24', null],
  ['Saturday, September 21st, 2024 at 12:15 am', '00:15'],
  ['Sa., 21. September 2024', null],
  ['21 de septiembre de 2024', null],
  ['sam. 21 sept. 2024 14h30', '14:30'],
  ['21 września 2024', null],
  ['21 сентября 2024 г.', null],
])('the date %s', (Date, entryTime) => {
  expect(readOne({Date})).toMatchObject({
    date: '2024-09-21',
    entryTime,
    status: 'ready',
  });
});

test.each([
  ['9:05', '09:05'],
  ['09:05:59', '09:05'],
  ['12:05 AM', '00:05'],
  ['12:05pm', '12:05'],
  ['2 p.m.', '14:00'],
  ['14h30', '14:30'],
  ['14.30 Uhr', '14:30'],
  ['0930', '09:30'],
  ['930', '09:30'],
  ['0.4118055555', '09:53'],
  ['1899-12-30 10:15:00', '10:15'],
])('the time %s', (cell, entryTime) => {
  expect(readOne({'Time in': cell}).entryTime).toBe(entryTime);
});

test.each([
  ['51 min', 51],
  ['51m', 51],
  ["51'", 51],
  ['44,5', 45],
  ['68:12', 68],
  ['44:30', 45],
  ['45:00 min', 45],
  ['1:02:15', 62],
  ['0:48', 48],
  ['1:05 h', 65],
  ["00h38'", 38],
  ['1h05', 65],
  ['1 hr 2 mins', 62],
  ['45m 30s', 46],
  ['58:25:00', 58],
  ['8:25:00', 8],
  ['12:48:00 AM', 48],
  ['2712', 45],
  ['2\u00a0712', 45],
  ['0.03125', 45],
  ['52 мин', 52],
  ['PT45M', 45],
])('the duration %s', (Duration, minutes) => {
  expect(readOne({Duration}).bottomTimeMin).toBe(minutes);
});

test.each([
  ['Depth', "60'", 'maxDepthM', 18.29],
  ['Depth', '１８．５', 'maxDepthM', 18.5],
  ['Depth', '1.85e1', 'maxDepthM', 18.5],
  ['Depth', '18,5 м', 'maxDepthM', 18.5],
  ['Depth', '1083 ft', 'maxDepthM', 330],
  ['Temp', '19ºC', 'waterTempC', 19],
  ['Temp', '−1,5 °С', 'waterTempC', -1.5],
  ['Temp (°C)', '77 F', 'waterTempC', 25],
  ['Temp', '77°', 'waterTempC', 25],
  ['Temp', '22 \ufffdC / 72 \ufffdF', 'waterTempC', 22],
  ['Air in', '3,000', 'startPressureBar', 206.84],
  ['End pressure [bar]', '73.912', 'endPressureBar', 73.91],
  ['Enddruck in bar', '50', 'endPressureBar', 50],
  ['Weight', '22#', 'leadKg', 9.98],
])('%s of %s', (header, cell, field, value) => {
  expect(readOne({[header]: cell})).toMatchObject({
    [field]: expect.closeTo(value),
    status: 'ready',
  });
});

test.each(['', '-', '--', 'N/A', '#N/A', 'NaN', '[None]', '0', '0.0 C'])(
  'a temperature of "%s" is not recorded',
  Temp => {
    expect(readOne({Temp})).toMatchObject({waterTempC: null, status: 'ready'});
  },
);

test.each([
  ['2.5 shorty', 'shorty', 2.5, false],
  ['5mil', 'full', 5, false],
  ['Wet', 'full', null, false],
  ['5/4 mm', 'full', 5, true],
  ['Semi-dry 6,5 mm', 'semidry', 6.5, false],
  ['Trockentauchanzug', 'drysuit', null, false],
  ['semiseco', 'semidry', null, false],
  ['combinaison étanche', 'drysuit', null, false],
  ['natpak 7mm', 'full', 7, false],
  ['półsuchy', 'semidry', null, false],
  ['мокрый 5 мм', 'full', 5, false],
  ['rash guard', 'none', null, false],
  ['Boots 5mm, 3mm wetsuit', 'full', 3, true],
  ['5mm, no hood', 'full', 5, true],
  ['dry, Northern Shell', 'drysuit', null, true],
  ['no wetsuit', 'none', null, false],
  ['3mm shorty + 5mm full', 'full', 5, true],
  ['Proteus 2', null, null, true],
  ['no idea', null, null, true],
])('the suit %s', (Suit, suitType, suitThicknessMm, isKept) => {
  expect(readOne({Suit})).toMatchObject({
    suitType,
    suitThicknessMm,
    notes: isKept ? `Suit: ${Suit}` : null,
  });
});

test.each([
  ['AL80', 'aluminium', 11.1],
  ['HP 100', 'steel', 12.9],
  ['steel 80', 'steel', 10.2],
  ['77.4 cu ft', null, 11.1],
  ['12L', null, 12],
  ['15 l Stahl', 'steel', 15],
  ['2x12', null, 24],
  ['1x15', null, 15],
  ['Steel 2 x 12', 'steel', 24],
  ['12L x2', null, 24],
  ['2 AL80', 'aluminium', 22.2],
  ['300 bar 10 L', null, 10],
  ['D7', null, 14],
  ['alu', 'aluminium', null],
  ['AL40', 'aluminium', null],
])('the tank %s', (cell, tankMaterial, tankLitres) => {
  expect(readOne({'Tank size': cell})).toMatchObject({
    tankMaterial,
    tankLitres,
  });
});

test.each([
  [{O2: '0'}, 'Air'],
  [{O2: '21%'}, 'Air'],
  [{O2: '0.32'}, 'EAN32'],
  [{Gas: 'Pressluft'}, 'Air'],
  [{Gas: 'Nitrox (30)'}, 'EAN30'],
  [{Gas: 'Enriched air'}, 'Nitrox'],
  [{Gas: 'EAN', 'EAN %': '32.0'}, 'EAN32'],
  [{Gas: '32% O2'}, 'EAN32'],
  [{Gas: 'Tx 18/45'}, 'Tx18/45'],
  [{Gas: '25/25'}, 'Tx25/25'],
  [{O2: '21', He: '35'}, 'Tx21/35'],
  [{Gas: 'Air + EAN50'}, 'Air'],
  [{O2: '200'}, null],
])('the gas %j', (cells, gas) => {
  expect(readOne(cells).gas).toBe(gas);
});

test('a gas without a mix is kept in the notes', () => {
  expect(readOne({O2: 'Trimix'})).toMatchObject({
    gas: null,
    notes: 'O2: Trimix',
  });
});

test('choices are read where they are clear, and kept in the notes where not', () => {
  expect(readOne({Wasser: 'Süßwasser', Comfort: 'a bit cold'})).toMatchObject({
    waterType: 'fresh',
    comfort: 'cold',
  });
  expect(readOne({Comfort: 'not cold', Notes: 'Seals'})).toMatchObject({
    comfort: null,
    notes: 'Seals\nComfort: not cold',
  });
});

test.each([
  [{Date: ''}, 'date', 'missing'],
  [{Date: '2024-02-30'}, 'date', 'unreadable'],
  [{Date: 'May 2024'}, 'date', 'unreadable'],
  [{Date: '2024-05-01 25:00'}, 'date', 'unreadable'],
  [{Date: '2062-05-01'}, 'date', 'inFuture'],
  [{Depth: ''}, 'maxDepth', 'missing'],
  [{Depth: '18-20'}, 'maxDepth', 'unreadable'],
  [{Depth: '18 kg'}, 'maxDepth', 'unreadable'],
  [{Depth: '-5'}, 'maxDepth', 'outOfRange'],
  [{Duration: ''}, 'duration', 'missing'],
  [{Duration: '40+5'}, 'duration', 'unreadable'],
  [{Duration: '0:00:20'}, 'duration', 'outOfRange'],
  [{'Time in': 'morning'}, 'entryTime', 'unreadable'],
  [{'Temp (C)': '45'}, 'waterTemp', 'outOfRange'],
  [{Site: 'x'.repeat(201)}, 'site', 'tooLong'],
  [{Buddy: 'Ren\ufffd'}, 'buddy', 'brokenLetters'],
])('%j is flagged by field', (cells, field, kind) => {
  expect(readOne(cells)).toMatchObject({
    status: 'flagged',
    problems: [{field, kind}],
  });
});

test('a file that writes all its depths below zero means depths', () => {
  const {dives} = read(
    'Date,Depth,Duration\n2024-05-01,-18,40\n2024-05-02,-12,40',
  );
  expect(dives.map(dive => dive.maxDepthM)).toEqual([18, 12]);
});

test.each([
  ['Temp', [80, 82, 28], 'waterTemp'],
  ['Start pressure', [3000, 2900, 200], 'startPressure'],
  ['End pressure', [700, 500, 50], 'endPressure'],
])(
  'a metric outlier in an imperial %s column is flagged',
  (header, values, field) => {
    const rows = values.map(
      (value, index) => `2024-05-0${index + 1},18 m,40,${value}`,
    );
    const {dives} = read(`Date,Depth,Duration,${header}\n${rows.join('\n')}`);
    expect(dives.map(dive => dive.problems)).toMatchObject([
      [],
      [],
      [{field, kind: 'outOfRange'}],
    ]);
  },
);

test('a freezing temperature is accepted when the header states °F', () => {
  expect(readOne({'Temp (F)': '30'}).waterTempC).toBeCloseTo(-1.11);
});

test('tabs and line breaks separate buddies', () => {
  expect(readOne({Buddy: 'Kim Lee\t\t   Ana\nJo'}).buddy).toBe(
    'Kim Lee, Ana, Jo',
  );
});

test('a column may mix ways of writing', () => {
  const {dives} = read(
    'Date,Site,Depth,Duration,Tank\n2024-05-01,Arch,60 ft,1:05,AL80\n2024-05-02,ditto,12,55,12',
  );
  expect(dives).toMatchObject([
    {maxDepthM: expect.closeTo(18.29), bottomTimeMin: 65, tankLitres: 11.1},
    {site: 'Arch', maxDepthM: 12, bottomTimeMin: 55, tankLitres: 12},
  ]);
});
