import {groupBy} from '../collections';
import type {Gear, ServiceRecord} from '../gear/gear';
import {compareGear} from '../gear/inventory';
import {compareText} from '../text';
import {type CsvColumn, writeCsv} from './csv';

interface GearRow {
  /** Tells two items of the same make and model apart. */
  number: number;
  item: Gear;
  service: ServiceRecord | null;
}

const GEAR_COLUMNS: ReadonlyArray<CsvColumn<GearRow>> = [
  {title: 'Item', cell: ({number}) => number},
  {title: 'Category', cell: ({item}) => item.category},
  {title: 'Make', cell: ({item}) => item.make},
  {title: 'Model', cell: ({item}) => item.model},
  {title: 'Serial number', cell: ({item}) => item.serial},
  {title: 'Size', cell: ({item}) => item.size},
  {title: 'Thickness (mm)', cell: ({item}) => item.thicknessMm},
  {title: 'Purchased on', cell: ({item}) => item.purchasedOn},
  {title: 'Added on', cell: ({item}) => item.addedOn},
  {
    title: 'Service interval (months)',
    cell: ({item}) => item.serviceIntervalMonths,
  },
  {
    title: 'Service interval (dives)',
    cell: ({item}) => item.serviceIntervalDives,
  },
  {title: 'Retired', cell: ({item}) => (item.retired ? 'yes' : 'no')},
  {title: 'Serviced on', cell: ({service}) => service?.date ?? null},
  {title: 'Service shop', cell: ({service}) => service?.shop ?? null},
  {title: 'Service notes', cell: ({service}) => service?.notes ?? null},
];

/** A row for each service, oldest first, and one for an item that has had none. */
export function gearCsv(
  gear: readonly Gear[],
  services: readonly ServiceRecord[],
): Promise<string> {
  const histories = groupBy(
    [...services].sort((a, b) => compareText(a.date, b.date)),
    service => service.gearId,
  );
  const rows = [...gear].sort(compareGear).flatMap((item, index) =>
    (histories.get(item.id) ?? [null]).map(service => ({
      number: index + 1,
      item,
      service,
    })),
  );
  return writeCsv(GEAR_COLUMNS, rows);
}
