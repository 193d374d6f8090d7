import {randomUUID} from 'node:crypto';
import {certificationSchema} from '../../../models/cards/certification';
import {insuranceSchema} from '../../../models/cards/insurance';
import {gearSchema} from '../../../models/gear/gear';
import {profileSchema} from '../../../models/profile';
import {tripSchema} from '../../../models/trips/trip';

const entity = (schema, fields) => ({
  id: randomUUID(),
  ...schema.parse(fields),
});

export const card = (fields = {}) =>
  entity(certificationSchema, {
    agency: 'PADI',
    level: 'Open Water Diver',
    cardNumber: '1904EX0000',
    ...fields,
  });

export const policy = (
  validFrom = '2027-01-01',
  validTo = '2027-12-31',
  fields = {},
) =>
  entity(insuranceSchema, {
    insurer: 'Blue Cover',
    policyNumber: 'BC-77120',
    validFrom,
    validTo,
    ...fields,
  });

export const gearItem = (
  category,
  {dueOn = null, divesLeft = null, ...fields} = {},
) => ({
  ...entity(gearSchema, {category, ...fields}),
  service: {since: '2026-01-01', dueOn, divesLeft},
});

export const essentials = () =>
  ['regulator', 'bcd', 'mask', 'fins'].map(category => gearItem(category));

const NO_DIVES = {
  diveCount: 0,
  bottomTimeMin: 0,
  deepestM: null,
  lastDiveOn: null,
};

/** A diver who is ready for a trip from 16 to 23 January 2027. */
export function tripFacts({
  trip = {},
  profile = {},
  career = {},
  logged = {},
  ...others
} = {}) {
  return {
    trip: entity(tripSchema, {
      destination: 'Azores',
      startDate: '2027-01-16',
      endDate: '2027-01-23',
      ...trip,
    }),
    profile: profileSchema.parse({
      displayName: 'Marta Reyes',
      birthDate: '1988-04-02',
      ...profile,
    }),
    certifications: [card()],
    policies: [policy()],
    gear: essentials(),
    career: {...NO_DIVES, ...career},
    logged: {...NO_DIVES, ...logged},
    advice: null,
    lastDiveOn: null,
    loggedLeadKg: null,
    ...others,
  };
}
