import type {CalendarDate} from '../../models/calendar';
import type {Gear} from '../../models/gear/gear';
import type {TripFacts} from '../../models/trips/facts';
import type {Finding} from '../../models/trips/findings';
import type {TripStage} from '../../models/trips/timeline';
import type {Trip} from '../../models/trips/trip';
import {cardName} from '../../services/paperwork/gaps';
import {type Formatter, joinFacts} from '../../translation/formatter';

export function describeStage(now: TripStage, {t}: Formatter): string {
  switch (now.stage) {
    case 'ahead':
      return now.daysToGo === 1
        ? t('trips.stage.tomorrow')
        : t('trips.stage.ahead', {count: now.daysToGo});
    case 'underWay':
      return t('trips.stage.underWay', now);
    case 'past':
      return t('trips.stage.past');
  }
}

function describeDiving(
  {plannedDives: count, plannedMaxDepthM}: Trip,
  format: Formatter,
): string | null {
  const {t} = format;
  const depth = format.quantity('depth', plannedMaxDepthM);
  if (count === null) {
    return depth && t('trips.downTo', {depth});
  }
  return depth ? t('trips.divesTo', {count, depth}) : t('dive.count', {count});
}

/** "16 Jan – 23 Jan 2027 · 10 dives to 30 m · 17 °C" */
export function describePlan(trip: Trip, format: Formatter): string {
  return joinFacts(
    format.dateRange(trip.startDate, trip.endDate),
    describeDiving(trip, format),
    format.quantity('temperature', trip.waterTempC),
  );
}

/** "11 of 20 dives" */
export function describeProgress(
  {trip, logged}: TripFacts,
  {t}: Formatter,
): string {
  return trip.plannedDives
    ? t('trips.diving.ofPlanned', {
        logged: logged.diveCount,
        count: trip.plannedDives,
      })
    : t('dive.count', {count: logged.diveCount});
}

/** "Regulator" says more at a glance than its model, but "Other" says nothing. */
export function describeGear(item: Gear, format: Formatter): string {
  return item.category === 'other'
    ? format.gear(item)
    : format.t(`gear.categories.${item.category}`);
}

export function describeFinding(
  finding: Finding,
  {gear}: TripFacts,
  format: Formatter,
  today: CalendarDate,
): string {
  const {t} = format;
  const unbroken = (day: CalendarDate): string =>
    format.date(day).replace(/ /g, '\u00a0');
  // Only their names tell two regulators apart.
  const nameOf = (item: Gear): string =>
    gear.filter(other => !other.retired && other.category === item.category)
      .length > 1
      ? format.gear(item)
      : describeGear(item, format);

  switch (finding.reason) {
    case 'certified':
      return cardName({type: 'certification', card: finding.card});
    case 'entryLevelOnly':
      return t('trips.findings.entryLevelOnly', {
        depth: format.quantity('depth', finding.plannedM),
      });
    case 'beyondLimit':
      return t('trips.findings.beyondLimit', {
        depth: format.quantity('depth', finding.plannedM),
        limit: format.quantity('depth', finding.limitM),
      });
    case 'cardExpires':
      return t('trips.findings.cardExpires', {
        card: finding.card.level,
        date: unbroken(finding.day),
      });
    case 'uncovered':
    case 'longBreak':
      return t(`trips.findings.${finding.reason}`, {
        date: unbroken(finding.day),
      });
    case 'serviceDueByDate':
      return t(
        finding.day < today
          ? 'trips.findings.serviceWasDue'
          : 'trips.findings.serviceWillBeDue',
        {
          item: nameOf(finding.item),
          date: unbroken(finding.day),
        },
      );
    case 'serviceDueByDives':
      return t('trips.findings.serviceDueByDives', {
        item: nameOf(finding.item),
      });
    case 'serviceDuringTrip':
      return t('trips.findings.serviceDuringTrip', {
        item: nameOf(finding.item),
        count: finding.divesLeft,
      });
    case 'essentialsMissing':
    case 'unsized':
      return t(`trips.findings.${finding.reason}`, {
        items: finding.categories
          .map(category => t(`gear.categories.${category}`))
          .join(', '),
      });
    case 'noSuit':
      return t('trips.findings.noSuit', {
        suit: format.suggestedSuit(finding.step),
      });
    case 'suitTooThin':
      return t('trips.findings.suitTooThin', {
        suit: format.suggestedSuit(finding.step),
        thickness: format.quantity('thickness', finding.takenMm),
      });
    case 'suited': {
      const suit = format.suggestedSuit(finding.step);
      if (finding.personalLeadKg !== null) {
        return t('trips.findings.suitedWithPersonalLead', {
          suit,
          lead: format.advisedLead(finding.personalLeadKg),
        });
      }
      return finding.leadKg === null
        ? t('trips.findings.suited', {suit})
        : t('trips.findings.suitedWithLead', {
            suit,
            lead: format.advisedLead(finding.leadKg),
          });
    }
    default:
      return t(`trips.findings.${finding.reason}`);
  }
}
