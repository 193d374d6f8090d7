import {read} from './reading';

/** Prepends a date and a depth to each of `rows`. */
function readRows(header, rows) {
  const lines = rows.map((row, index) => `2024-05-${index + 10},18,${row}`);
  return read([`Date,Depth,${header}`, ...lines].join('\n')).dives;
}

function readMinutes(header, rows) {
  return readRows(header, rows).map(dive => dive.bottomTimeMin);
}

describe('a running total', () => {
  test.each([
    ['ascending minutes', ['45,1045', '50,1095', '40,1135']],
    ['descending minutes', ['45,135', '50,90', '40,40']],
    ['h:mm:ss', ['45,3:45:00', '50,4:35:00', '40,5:15:00']],
  ])('in %s is not the duration', (_, rows) => {
    expect(readMinutes('Minutes,Total bottom time', rows)).toEqual([
      45, 50, 40,
    ]);
  });

  test('is not preferred to entry and exit times', () => {
    const rows = [40, 80, 120, 160, 200, 240].map(
      total => `9:00,9:40,${total}`,
    );
    expect(readMinutes('In,Out,Total time', rows)).toEqual(Array(6).fill(40));
  });

  test('is not inferred from three sorted durations', () => {
    expect(readMinutes('Total time', ['40', '45', '50'])).toEqual([40, 45, 50]);
  });
});

test('a blank bottom time falls back to the run time', () => {
  expect(readMinutes('Runtime,Bottom time', ['47,40', '52,'])).toEqual([
    40, 52,
  ]);
});

test('entry and exit times wrap at noon on a 12-hour clock', () => {
  expect(readMinutes('Time in,Time out', ['12:30,1:15'])).toEqual([45]);
});

test('an exit before the entry is flagged with both times', () => {
  expect(readRows('Time in,Time out', ['9:45,9:00'])[0].problems).toEqual([
    {field: 'duration', kind: 'outOfRange', cell: '09:45–09:00'},
  ]);
});

test('1:05 among bare minutes is h:mm', () => {
  expect(readMinutes('Dive time (min)', ['45', '52', '1:05'])).toEqual([
    45, 52, 65,
  ]);
});

test('the unit is inferred from every row of a long file', () => {
  const text = `Date,Depth,Duration\n${'2024-05-01,18,45\n'.repeat(300)}2024-05-02,18,1:05`;
  expect(read(text).dives.at(-1).bottomTimeMin).toBe(65);
});

test('a dive time in seconds is not an entry time', () => {
  expect(readMinutes('Dive time', ['1800', '2100'])).toEqual([30, 35]);
});
