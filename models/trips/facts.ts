import type {Advice} from '../advice';
import type {CalendarDate} from '../calendar';
import type {Certification} from '../cards/certification';
import type {Insurance} from '../cards/insurance';
import type {Totals} from '../dives/totals';
import type {GearStatus} from '../gear/servicing';
import type {Profile} from '../profile';
import type {Trip} from './trip';

export interface DiverFacts {
  profile: Profile;
  certifications: Certification[];
  policies: Insurance[];
  gear: GearStatus[];
  /** Dives from before this logbook count. */
  lastDiveOn: CalendarDate | null;
}

export type TripAdvice = Pick<
  Advice,
  'suggestedStep' | 'leadKg' | 'personalLeadKg'
>;

/** Everything that a trip's readiness and packing list come from. */
export interface TripFacts extends DiverFacts {
  trip: Trip;
  /** Of the dives within the trip's dates. */
  logged: Totals;
  /** Null without a water temperature. */
  advice: TripAdvice | null;
}

/** Adds what takes a pass over the whole logbook. */
export interface PaperworkFacts extends TripFacts {
  career: Totals;
  /** In the suggested suit. */
  loggedLeadKg: number | null;
}
