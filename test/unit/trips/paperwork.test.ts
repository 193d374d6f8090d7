import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import fc from 'fast-check';
import sharp from 'sharp';
import {makePaperwork} from '../../../services/paperwork/paperwork-service';
import {readPdfPages} from '../../support/pdf';
import {card, policy, tripFacts} from './facts';

const photos = new Map();

function storePhoto(bytes) {
  const id = randomUUID();
  photos.set(id, bytes);
  return id;
}

const image = () =>
  sharp({create: {width: 140, height: 88, channels: 3, background: 'navy'}});

const make = (changes, email = 'marta@example.com') =>
  makePaperwork(tripFacts(changes), {
    language: 'en',
    email,
    readPhoto: async id =>
      photos.get(id) ?? Promise.reject(new Error('No such file')),
    readFont: name => readFile(`assets/fonts/${name}.ttf`),
  });

const pagesOf = async changes =>
  readPdfPages((await make(changes)).file.content);

test('a complete record prints in full, with nothing to warn of', async () => {
  const frontPhotoId = storePhoto(await image().jpeg().toBuffer());
  const backPhotoId = storePhoto(await image().png().toBuffer());
  const paperwork = await make({
    profile: {
      nationality: 'Spanish',
      phone: '+34 600 100 200',
      medicalOn: '2026-10-01',
      emergencyName: 'Jeff Griffiths',
      emergencyPhone: '+44 7700 900123',
      heightCm: 172,
      bodyWeightKg: 68,
      shoeSizeEU: 42,
      suitSize: 'M',
    },
    career: {diveCount: 148, deepestM: 34.2, lastDiveOn: '2026-12-11'},
    trip: {
      shopName: 'Pico Blue',
      plannedDives: 10,
      plannedMaxDepthM: 30,
      waterTempC: 0,
      rentals: [
        {category: 'bcd', size: 'M'},
        {category: 'torch', oneSize: true},
      ],
    },
    advice: {suggestedStep: '7', leadKg: 7, personalLeadKg: null},
    loggedLeadKg: 0,
    certifications: [card({frontPhotoId, backPhotoId})],
    policies: [
      policy('2027-01-01', '2027-12-31', {emergencyPhone: '112', frontPhotoId}),
      policy('2026-01-01', '2026-12-31', {insurer: 'Last Year'}),
    ],
  });
  const [form, cards] = readPdfPages(paperwork.file.content);

  expect(paperwork).toMatchObject({
    file: {
      name: 'Marta-Reyes_Azores_2027-01-16.pdf',
      mimeType: 'application/pdf',
    },
    pageCount: 2,
    gaps: [],
    missingLetters: [],
  });
  for (const text of [
    'Full name Marta Reyes Date of birth 2 Apr 1988 Nationality Spanish',
    'Email marta@example.com Phone +34 600 100 200',
    'Last dive medical 1 Oct 2026',
    'Emergency contact Jeff Griffiths',
    'Total dives 148 Last dive 11 Dec 2026 Deepest dive 34.2 m / 112 ft',
    'PADI Open Water Diver 1904EX0000',
    'Blue Cover 112 BC-77120 1 Jan 2027 31 Dec 2027',
    'Dive shop Pico Blue',
    '0 °C / 32 °F',
    '172 cm / 5 ft 8 in',
    '68 kg / 149.9 lb',
    'EU 42 / UK 8 / US men 9',
    'Suggested suit 7 mm',
    '7 kg / 15 lb Logged lead in this suit 0 kg / 0 lb',
    'BCD M Torch One size',
    'Diver’s signature',
    'Page 1 of 2',
  ]) {
    expect(form).toContain(text);
  }
  expect(form).not.toContain('Last Year');
  expect(cards).toContain('PADI Open Water Diver Front Back Blue Cover Front');
});

test('an empty record prints one page to fill in, and names the blanks', async () => {
  const {file, gaps} = await make({
    profile: {displayName: null, birthDate: null},
    certifications: [],
    policies: [],
  });
  const pages = readPdfPages(file.content);

  expect(file.name).toBe('Diver-information_Azores_2027-01-16.pdf');
  expect(pages).toEqual([
    expect.stringContaining('Full name Date of birth Nationality'),
  ]);
  expect(pages[0]).not.toMatch(/null|undefined/);
  expect(gaps).toMatchObject([
    {
      source: {type: 'contact'},
      fields: [
        'nationality',
        'phone',
        'emergencyName',
        'emergencyPhone',
        'medical',
      ],
    },
    {
      source: {type: 'experience'},
      fields: ['diveCount', 'lastDive', 'deepest'],
    },
    {
      source: {type: 'body'},
      fields: ['height', 'bodyWeight', 'suitSize', 'shoeSize'],
    },
    {
      source: {type: 'trip'},
      fields: ['shop', 'plannedDives', 'plannedDepth', 'waterTemp'],
    },
  ]);
});

test.each([
  'Małgorzata Żółć-Święcicka',
  'Фёдор Йошкар-Олинский',
  'Zoe\u0308 Schäffler',
])('the name %s reads back', async displayName => {
  const [form] = await pagesOf({profile: {displayName}});

  expect(form).toContain(`Full name ${displayName.normalize()} Date of birth`);
});

test('the starting lead is the figure from the logbook when there is one', async () => {
  const [form] = await pagesOf({
    advice: {suggestedStep: '5', leadKg: 5.5, personalLeadKg: 9},
  });

  expect(form).toContain('Starting lead (salt water, AL80) 9 kg / 20 lb');
});

test('a long email address prints on one line', async () => {
  const email = 'malgorzata.zolc-swiecicka@mail.example.com';
  const {file} = await make({}, email);

  expect(readPdfPages(file.content)[0]).toContain(`Email ${email} Phone`);
});

test('a letter that the font lacks is named, and prints as a question mark', async () => {
  const {file, missingLetters} = await make({
    profile: {displayName: '海\tYuki\n🐠\u200d'},
  });

  expect(missingLetters).toEqual(['海', '🐠']);
  expect(readPdfPages(file.content)[0]).toContain('Full name ? Yuki ? Date');
});

const cutOff = async file => (await file.toBuffer()).subarray(0, -20);

test.each([
  ['missing', async () => undefined],
  ['empty', async () => new Uint8Array()],
  [
    'not an image',
    async () => Buffer.from('<html>Sign in to the hotel’s Wi-Fi</html>'),
  ],
  ['a cut-off JPEG', () => cutOff(image().jpeg())],
  [
    'a PNG with a hole',
    async () => (await image().png().toBuffer()).fill(0, 100, 140),
  ],
  ['a cut-off PNG', () => cutOff(image().png())],
])(
  'a photo that is %s is named, and the PDF is still made',
  async (_kind, bytes) => {
    const damaged = card({
      frontPhotoId: storePhoto(await image().jpeg().toBuffer()),
      backPhotoId: storePhoto(await bytes()),
    });
    const {file, gaps} = await make({certifications: [damaged]});

    expect(gaps).toContainEqual({
      source: {type: 'certification', card: damaged},
      fields: [],
      photos: ['back'],
    });
    expect(readPdfPages(file.content).join()).toContain('Card photos');
  },
);

test('a long table flows onto more pages, each with its head and number', async () => {
  const numbers = Array.from({length: 50}, (_, index) => `No${1000 + index}`);
  const pages = await pagesOf({
    certifications: numbers.map(cardNumber => card({cardNumber})),
  });

  expect(pages.join().match(/No\d+/g)).toEqual(numbers);
  expect(pages[1]).toMatch(/^Agency Level Card number/);
  pages.forEach((page, index) =>
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`),
  );
});

test('any text gives a PDF, under a name that any file system takes', async () => {
  const anyText = fc
    .string({unit: 'grapheme', maxLength: 40, size: 'max'})
    .map(text => `../${text}`);
  await fc.assert(
    fc.asyncProperty(anyText, async text => {
      const {file} = await make({
        profile: {displayName: text},
        trip: {destination: text},
      });

      expect(file.name).toMatch(/^[^\s/\\:*?"<>|%#.]*2027-01-16\.pdf$/);
      expect(Buffer.byteLength(file.name)).toBeLessThan(256);
    }),
    {numRuns: 15},
  );
});
