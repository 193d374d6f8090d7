import {addDays, addMonths, type CalendarDate} from '../../models/calendar';
import type {InputOf} from '../../models/sync/record-types';
import {type DemoEdit, demoRecord} from './records';

type Service = Omit<InputOf<'service'>, 'gearId'>;

function owned(fields: InputOf<'gear'>, ...services: Service[]): DemoEdit[] {
  const item = demoRecord('gear', fields);
  return [
    item,
    ...services.map(service =>
      demoRecord('service', {
        shop: 'Harbour Dive Workshop',
        ...service,
        gearId: item.id,
      }),
    ),
  ];
}

/** The regulator is overdue, and the computer is nearly due. */
export function demoGear(today: CalendarDate): DemoEdit[] {
  const ago = (months: number, days: number): CalendarDate =>
    addDays(addMonths(today, -months), -days);
  return [
    owned(
      {
        category: 'regulator',
        make: 'Apeks',
        model: 'XTX50',
        serial: '21 0486 117',
        purchasedOn: ago(50, 3),
        serviceIntervalMonths: 12,
        serviceIntervalDives: 100,
      },
      {date: ago(13, 25), notes: 'Both stages overhauled. New mouthpiece.'},
      {date: ago(26, 9), notes: 'Service kit fitted. Gauge hose replaced.'},
      {date: ago(38, 17), shop: 'North Quay Divers'},
    ),
    owned(
      {
        category: 'bcd',
        make: 'Scubapro',
        model: 'Hydros Pro',
        size: 'L',
        serial: 'H7730215',
        purchasedOn: ago(44, 12),
        serviceIntervalMonths: 24,
        serviceIntervalDives: 100,
      },
      {date: ago(13, 25), notes: 'Inflator and dump valves cleaned.'},
    ),
    owned(
      {
        category: 'computer',
        make: 'Suunto',
        model: 'Zoop Novo',
        serial: '2044100387',
        purchasedOn: ago(58, 20),
        serviceIntervalMonths: 24,
      },
      {date: ago(23, 12), notes: 'New battery and O-ring. Pressure tested.'},
    ),
    owned({
      category: 'wetsuit',
      make: 'Bare',
      model: 'Reactive',
      size: 'L',
      thicknessMm: 5,
      purchasedOn: ago(33, 6),
    }),
    owned({
      category: 'wetsuit',
      make: 'Mares',
      model: 'Reef',
      size: 'L',
      thicknessMm: 3,
      purchasedOn: ago(60, 14),
    }),
    owned({
      category: 'mask',
      make: 'TUSA',
      model: 'Freedom HD',
      purchasedOn: ago(21, 2),
    }),
    owned({
      category: 'fins',
      make: 'Mares',
      model: 'Avanti Quattro',
      size: 'R',
      purchasedOn: ago(60, 14),
    }),
    owned({
      category: 'torch',
      make: 'OrcaTorch',
      model: 'D710',
      purchasedOn: ago(9, 11),
    }),
    owned({category: 'other', model: 'Reef hook', purchasedOn: ago(22, 8)}),
    owned({
      category: 'mask',
      make: 'Cressi',
      model: 'F1',
      purchasedOn: ago(70, 5),
      retired: true,
    }),
  ].flat();
}
