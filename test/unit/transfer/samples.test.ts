import {fixture, read} from './reading';

const EXPECTED = JSON.parse(fixture('import/expected.json'));

function roughly(dive) {
  return Object.fromEntries(
    Object.entries(dive).map(([field, value]) => [
      field,
      typeof value === 'number' ? expect.closeTo(value, 1) : value,
    ]),
  );
}

test.each(Object.keys(EXPECTED))('%s gives its expected result', name => {
  const {imperial, dives, questions = []} = EXPECTED[name];
  const result = read(fixture(`import/${name}`), {
    units: imperial ? 'imperial' : 'metric',
  });
  expect(result).toMatchObject({
    questions,
    ...(dives && {dives: dives.map(roughly)}),
  });
});

describe('a row per sample', () => {
  const DEPTHS = [0, 4, 9, 14, 18.5, 17, 15, 12, 9, 5, 5, 0];
  const profile = row =>
    DEPTHS.map((depth, step) => row(step, depth)).join('\n');
  const summaryOf = text =>
    read(text).dives.map(dive => [
      dive.date,
      dive.entryTime,
      dive.maxDepthM,
      dive.bottomTimeMin,
      dive.waterTempC,
    ]);

  test('is grouped by number, date and time', () => {
    expect(
      summaryOf(`dive number,date,time,sample time (min),sample depth (m),sample temperature (C)
,2025-07-05,09:00:10,0:10,1.1,0
,2025-07-05,09:00:10,1:20,9.6,16
,2025-07-05,09:00:10,2:30,0,19
,2025-07-05,11:00:00,10:00,12,
,2025-07-05,11:00:00,44:20,0,`),
    ).toEqual([
      ['2025-07-05', '09:00', 9.6, 3, 16],
      ['2025-07-05', '11:00', 12, 44, null],
    ]);
  });

  test('with a time stamp of its own starts a dive where the clock restarts', () => {
    const dive = hour =>
      profile(
        (step, depth) =>
          `2025-07-05 ${hour}:${10 + step}:00,${step * 60},${depth}`,
      );
    expect(
      summaryOf(`Timestamp,Elapsed time (s),Depth\n${dive(10)}\n${dive(14)}`),
    ).toEqual([
      ['2025-07-05', '10:10', 18.5, 11, null],
      ['2025-07-05', '14:10', 18.5, 11, null],
    ]);
  });

  test('with no date is one dive that needs one', () => {
    const {dives} = read(
      `time;depth\n${profile((step, depth) => `${step}:00;${depth}`)}`,
    );
    expect(dives).toMatchObject([
      {
        maxDepthM: 18.5,
        bottomTimeMin: 11,
        problems: [{field: 'date', kind: 'missing'}],
      },
    ]);
  });

  test.each([
    ['Time (sec)', 'Time\u00a0 (sec)'],
    ['End Date\n', 'End Date\n,-,-\n'],
  ])('under a summary is found with %j written as %j', (plain, odd) => {
    const text = fixture('import/summary-over-samples.csv');
    expect(summaryOf(text.replace(plain, odd))).toEqual([
      ['2026-02-17', '13:05', 21.3, 45, 24],
    ]);
  });

  test('under a summary and a settings table is one dive', () => {
    expect(
      summaryOf(`Date,Duration,Max depth [m],Min temp [°C]
28.02.2024 08:50:00,00:41:10,16.4,23

Gas switches,Battery,Altitude level
1,80,2

Dive time [min:s],Depth [m],Temperature [°C]
00:02,1.4,25
20:00,16.2,23`),
    ).toEqual([['2024-02-28', '08:50', 16.4, 41, 23]]);
  });

  test('under a summary with a small "Max Time" reads it as seconds', () => {
    const text = fixture('import/summary-over-samples.csv').replace(
      '2712',
      '180',
    );
    expect(read(text).dives[0].bottomTimeMin).toBe(3);
  });

  test('under summaries pasted one below the other gives each dive', () => {
    const first = fixture('import/summary-over-samples.csv');
    expect(
      summaryOf(
        first +
          first
            .replaceAll('2/17', '2/18')
            .replace('False', 'True')
            .replaceAll(/,2(\d)$/gm, ',7$1'),
      ),
    ).toEqual([
      ['2026-02-17', '13:05', 21.3, 45, 24],
      ['2026-02-18', '13:05', expect.closeTo(6.49), 45, expect.closeTo(23.33)],
    ]);
  });
});
