import {randomUUID} from 'node:crypto';
import {addDays, addMonths, type CalendarDate} from '../../models/calendar';
import {lastDayOfYearFrom} from '../../models/cards/cover';
import {findKnownLevel} from '../../models/cards/levels';
import type {Card} from '../../models/cards/wallet';
import type {InputOf} from '../../models/sync/record-types';
import {formatterFor} from '../../translation/formatter';
import {drawCard, type PrintedCard} from './card-drawings';
import {DEMO_DIVER} from './profile';
import {type DemoEdit, demoPhoto, demoRecord} from './records';

const format = formatterFor('en', 'metric');

function photographed<Type extends Card['type']>(
  type: Type,
  fields: InputOf<Type>,
  print: PrintedCard,
): DemoEdit[] {
  const owner = {ownerType: type, ownerId: randomUUID()};
  const front = demoPhoto(owner, drawCard(print, 'front'));
  const back = demoPhoto(owner, drawCard(print, 'back'));
  const sides = {frontPhotoId: front.id, backPhotoId: back.id};
  return [demoRecord(type, {...fields, ...sides}, owner.ownerId), front, back];
}

function certification(
  fields: Record<'agency' | 'level' | 'cardNumber' | 'issuedOn', string>,
  colours: PrintedCard['colours'],
): DemoEdit[] {
  const {agency, level, cardNumber, issuedOn} = fields;
  return photographed(
    'certification',
    {...fields, ...findKnownLevel(agency, level)},
    {
      issuer: agency,
      title: level,
      emblem: 'manta',
      colours,
      lines: [
        ['Diver', DEMO_DIVER],
        ['Card number', cardNumber],
        ['Issued', format.date(issuedOn)],
      ],
    },
  );
}

/** The current policy has 20 days left. */
function policies(today: CalendarDate): DemoEdit[] {
  const cover = {
    insurer: 'Bluewater Dive Cover',
    policyNumber: 'BW-4471-0923',
    emergencyPhone: '+44 20 7946 0321',
  };
  const validTo = addDays(today, 20);
  const validFrom = addMonths(addDays(validTo, 1), -12);
  const yearBefore = addMonths(validFrom, -12);
  return [
    demoRecord('insurance', {
      ...cover,
      validFrom: yearBefore,
      validTo: lastDayOfYearFrom(yearBefore),
    }),
    ...photographed(
      'insurance',
      {...cover, validFrom, validTo},
      {
        issuer: 'Bluewater',
        title: 'Dive Cover Worldwide',
        emblem: 'shield',
        colours: ['#e2604a', '#6e1c22'],
        lines: [
          ['Member', DEMO_DIVER],
          ['Policy number', cover.policyNumber],
          ['Valid until', format.date(validTo)],
          ['Emergencies', cover.emergencyPhone],
        ],
      },
    ),
  ];
}

export function demoCards(today: CalendarDate): DemoEdit[] {
  // The years of the demo logbook's first holidays.
  const firstYear = Number(addMonths(today, -8).slice(0, 4)) - 5;
  return [
    ...certification(
      {
        agency: 'PADI',
        level: 'Open Water Diver',
        cardNumber: '0402EX5531',
        issuedOn: `${firstYear}-02-09`,
      },
      ['#4a9be0', '#123a6b'],
    ),
    ...certification(
      {
        agency: 'PADI',
        level: 'Advanced Open Water',
        cardNumber: '1105EX8207',
        issuedOn: `${firstYear + 1}-05-12`,
      },
      ['#2fb7b0', '#0b4a5c'],
    ),
    demoRecord('certification', {
      agency: 'SSI',
      level: 'Nitrox',
      cardNumber: '7730EX4418',
      issuedOn: `${firstYear + 4}-03-02`,
    }),
    ...policies(today),
  ];
}
