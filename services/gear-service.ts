import {addDays, type CalendarDate} from '../models/calendar';
import type {Gear, ServiceRecord} from '../models/gear/gear';
import {compareGear} from '../models/gear/inventory';
import {
  type GearStatus,
  serviceCountdown,
  serviceStart,
} from '../models/gear/servicing';
import {compareText} from '../models/text';
import type {Topic} from './database/database';
import type {LocalData} from './database/local-data';
import type {Reader} from './database/sql';
import {readTotals} from './logbook/logbook-service';

/** What a gear status is worked out from. */
export const GEAR_STATUS_TOPICS: Topic[] = ['gear', 'service', 'dive'];

/**
 * A countdown stops at 0, so no dive beyond the longest interval can change
 * one. Reading only that many keeps the cost the same in any logbook.
 */
async function readDiveCounter(
  db: Reader,
  gear: readonly Gear[],
): Promise<(after: CalendarDate) => number> {
  const longestInterval = gear.reduce(
    (longest, item) => Math.max(longest, item.serviceIntervalDives ?? 0),
    0,
  );
  const days = await db.query<{date: CalendarDate; dives: number}>(
    `SELECT date, COUNT(*) AS dives FROM (
      SELECT date FROM dives ORDER BY date DESC LIMIT CAST(? AS INTEGER)
    ) GROUP BY date`,
    [longestInterval],
  );
  return after =>
    days.reduce((sum, day) => (day.date > after ? sum + day.dives : sum), 0);
}

/** Every item, retired ones too, by category and name. */
export async function readGearStatuses({
  db,
  records,
}: LocalData): Promise<GearStatus[]> {
  const [gear, services] = await Promise.all([
    records.all('gear'),
    records.all('service'),
  ]);
  const countDivesAfter = await readDiveCounter(db, gear);
  const lastServiceOn = new Map(
    services
      .sort((a, b) => compareText(a.date, b.date))
      .map(record => [record.gearId, record.date]),
  );
  return gear.sort(compareGear).map(item => ({
    ...item,
    service: serviceCountdown(
      item,
      lastServiceOn.get(item.id) ?? null,
      countDivesAfter,
    ),
  }));
}

export interface GearHistory {
  item: GearStatus;
  /** Newest first. */
  services: ServiceRecord[];
  /** All dives after `item.service.since`, also those beyond the interval. */
  divesSince: number;
}

export async function readGearHistory(
  data: LocalData,
  gearId: string,
): Promise<GearHistory | null> {
  const [item, services] = await Promise.all([
    data.records.find('gear', gearId),
    data.records.childrenOf('service', [gearId]),
  ]);
  if (!item) {
    return null;
  }
  services.sort((a, b) => compareText(b.date, a.date));
  const lastServiceOn = services[0]?.date ?? null;
  const since = serviceStart(item, lastServiceOn);
  const divesSince =
    since === null
      ? 0
      : (await readTotals(data, {from: addDays(since, 1)})).diveCount;
  const service = serviceCountdown(item, lastServiceOn, () => divesSince);
  return {item: {...item, service}, services, divesSince};
}
