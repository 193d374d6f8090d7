import {missingFields, withField} from '../../../models/import/mapping';
import {open, read, readOpened} from './reading';

const DIVE = {
  date: '2024-05-21',
  entryTime: '09:30',
  site: 'Arch',
  location: 'Gozo',
  maxDepthM: 18.5,
  bottomTimeMin: 47,
  waterTempC: 21,
  leadKg: 6,
  buddy: 'Kim',
  status: 'ready',
};

test.each([
  'No.;Date;Time In;Dive Site;Country;Avg. Depth;Max. Depth;Bottom Time;Air Temp;Water Temp;Weight used;Dive Buddy / Instructor',
  'Number;Divedate;Entrytime;Place;City;DepthAvg;Depth;Divetime;Airtemp;Watertemp;Weight;Buddy',
  'id;dive_date;DiveTime;siteName;location;avgDepthM;maxDepthM;duration_min;air_temp_c;waterTempC;leadKg;buddy_name',
  'Nr.;Datum;Einstiegszeit;Tauchplatz;Land;Ø Tiefe;Maximaltiefe in m;Dauer in Min.;Lufttemperatur;Wassertemperatur;Blei;Tauchpartner',
  'Nº;Fecha;Hora de entrada;Punto de buceo;País;Prof. media;Profundidad máxima;Tiempo de fondo;Temp. aire;Temperatura del agua;Lastre;Compañero',
  "N°;Date;Heure;Site;Lieu;Prof. moy.;Prof. max (m);Durée;T° air;Température de l'eau;Lestage;Binôme",
  'Duiknr;Datum;Tijd;Duikstek;Plaats;Gem. diepte;Max diepte;Duiktijd;Luchttemp;Watertemperatuur;Lood;Buddy',
  'Lp.;Data;Godzina;Miejsce nurkowania;Kraj;Średnia głębokość;Głębokość maks.;Czas nurkowania;Temp. powietrza;Temperatura wody;Balast;Partner',
  '№;Дата;Время начала;Дайв-сайт;Страна;Средняя глубина;Макс. глубина;Время погружения;Температура воздуха;Температура воды, °С;Грузы, кг;Напарник',
  'Dive;eventDate;Time down;Site;Locality;Avg depth;Depth;Actual bottom time;Air temp;H2O temp;Wt;Buddy',
  '#;Day;Time;Name;Region;Average (m);Max (m);Time;Air °C;Water °C;kg;Buddies',
])('%s', header => {
  const result = read(
    `${header}\n7;21.05.2024;9:30;Arch;Gozo;11;18,5;47;28;21;6;Kim`,
  );
  expect(result).toMatchObject({dives: [DIVE], questions: []});
});

test.each([
  [
    'units below the header',
    'Date,Depth,Duration\n,ft,sec\n2024-05-21,65.62,300',
    {maxDepthM: 20, bottomTimeMin: 5},
  ],
  [
    'groups above the header',
    ',Depth,,Time,\nDate,Avg,Max,In,Bottom\n2024-05-21,9,20,9:30,47',
    {maxDepthM: 20, entryTime: '09:30', bottomTimeMin: 47},
  ],
  [
    'a date in three columns',
    'Day,Month,Year,Depth,Minutes\n3,4,2024,20,47',
    {date: '2024-04-03', bottomTimeMin: 47},
  ],
  [
    'entry and exit times',
    'Date,Time in,Time out,Depth\n2024-05-21,23:40,0:27,20',
    {bottomTimeMin: 47},
  ],
  [
    'dates under no name',
    ',Time in (24hr),Depth,Duration\n21 May 2024,0930,20,47',
    {date: '2024-05-21', entryTime: '09:30'},
  ],
  [
    'a dive before dawn',
    'Date,Time,Duration,Depth\n2024-05-21,02:30,47,20',
    {entryTime: '02:30'},
  ],
  [
    'town and country',
    'Date,Site,City,Country,Depth,Time\n2024-05-21,Arch,Dahab,Egypt,20,47',
    {location: 'Dahab, Egypt'},
  ],
  [
    'country before town',
    'Date,Country,City,Depth,Time\n2024-05-21,Egypt,Dahab,20,47',
    {location: 'Dahab, Egypt'},
  ],
  [
    'entry and exit in one column',
    'Date,Time in/out,Depth\n2024-05-21,9:00 - 9:47,20',
    {entryTime: '09:00', bottomTimeMin: 47},
  ],
  [
    'both pressures in one column',
    'Date,Pressure (start-end),Depth,Duration\n2024-05-21,200/50,20,47',
    {startPressureBar: 200, endPressureBar: 50},
  ],
  [
    'pressures before and after',
    'Date,Air before,Air after,Depth,Duration\n2024-05-21,200,50,20,47',
    {startPressureBar: 200, endPressureBar: 50},
  ],
  [
    'abbreviated pressures',
    'Date,PresS,PresE,Depth,Duration\n2024-05-21,200,50,20,47',
    {startPressureBar: 200, endPressureBar: 50},
  ],
  [
    'a suit header in two words',
    'Date,Wet suit,Depth,Duration\n2024-05-21,5mm,20,47',
    {suitThicknessMm: 5},
  ],
  [
    'a psi value that parses as a time',
    'Date,In,Depth,Duration\n2024-05-21,2200,20,47',
    {entryTime: null},
  ],
  [
    'a system per row',
    'Date,Units,Depth,Duration\n2024-05-21,Imperial,65.62,47',
    {maxDepthM: 20},
  ],
  [
    'a second tank',
    'Date,Depth,Duration,O2 (2),O2 (1)\n2024-05-21,20,47,50,32',
    {gas: 'EAN32'},
  ],
])('%s', (_, text, dive) => {
  expect(read(text)).toMatchObject({
    dives: [{...dive, status: 'ready'}],
    questions: [],
  });
});

describe('the date order', () => {
  const readDates = (dates, header = 'Date') =>
    read(
      `${header},Depth,Duration\n${dates.map(date => `${date},18,45`).join('\n')}`,
    );

  test.each([
    [['03/04/2020', '25/04/2020'], '2020-04-03'],
    [['03/04/2020', '04/25/2020'], '2020-03-04'],
    [[...Array(3000).fill('03/04/20'), '04/25/20'], '2020-03-04'],
    [['04/04/2020'], '2020-04-04'],
  ])('is settled by any row that proves it (%#)', (dates, first) => {
    const {dives, questions} = readDates(dates);
    expect([dives[0].date, questions]).toEqual([first, []]);
  });

  test('is settled by the header', () => {
    expect(readDates(['03/04/2020'], 'Date (mm/dd/yyyy)')).toMatchObject({
      dives: [{date: '2020-03-04'}],
      questions: [],
    });
  });

  test.each([
    [['03.04.2020']],
    [['25/04/2020', '04/25/2020']],
    [['24-09-21', '24-09-22']],
  ])('is asked for %j', dates => {
    expect(readDates(dates).questions).toEqual(['dateOrder']);
  });
});

test.each([
  ['Depth,Duration', '30,45', 'metric', []],
  ['Depth,Duration', '75,45', 'imperial', []],
  ['Depth,Duration', '75,45', 'metric', ['maxDepthUnit']],
  ['Depth,Duration', '18,45', 'imperial', ['maxDepthUnit']],
  ['Depth,Duration,Temp', '30,45,80', 'metric', ['maxDepthUnit']],
  ['Depth (ft),Duration,Weight', '30,45,12', 'metric', ['leadUnit']],
  ['Depth (m),Duration,Weight', '18,45,24', 'metric', ['leadUnit']],
  ['Depth,Duration,Temp (C)', '75,45,12', 'metric', ['maxDepthUnit']],
  ['Depth,Duration', '18,0.75', 'metric', ['durationUnit']],
  ['Depth,Duration', '18,540', 'metric', ['durationUnit']],
])('%s of %s for a %s diver asks %j', (header, row, units, questions) => {
  expect(read(`Date,${header}\n2024-05-21,${row}`, {units}).questions).toEqual(
    questions,
  );
});

describe('changing the mapping', () => {
  function remapped(file, changes) {
    const mapping = changes.reduce(
      (current, [column, field]) =>
        withField(file.table, current, {columns: [column], field}, 'metric'),
      file.mapping,
    );
    return {...file, mapping};
  }

  test('moves a field to the chosen column, with that column’s unit', () => {
    const file = open(
      'Date,Depth,Planned (ft),Duration,Visibility,Notes\n2024-05-21,18,65.62,45,20 m,Seals',
    );
    const {dives} = readOpened(
      remapped(file, [
        [2, 'maxDepth'],
        [4, 'notes'],
      ]),
    );
    expect(dives).toMatchObject([
      {maxDepthM: 20, notes: 'Seals\nVisibility: 20 m'},
    ]);
  });

  test('reads a file with no header once its columns are named', () => {
    const file = open('21/05/2024;Arch;18;45\n22/05/2024;Cave;12;50', {
      anyTable: true,
    });
    expect(missingFields(file.mapping)).toEqual(['maxDepth', 'duration']);
    const {dives} = readOpened(
      remapped(file, [...['date', 'site', 'maxDepth', 'duration'].entries()]),
    );
    expect(dives).toMatchObject([
      {date: '2024-05-21', status: 'ready'},
      {site: 'Cave', status: 'ready'},
    ]);
  });
});
