import fc from 'fast-check';
import {
  COMFORTS,
  LEAD_FEELS,
  SUIT_TYPES,
  TANK_MATERIALS,
  WATER_TYPES,
} from '../../../models/dives/dive';

export const maybe = values => fc.option(fc.constantFrom(...values));

const temperature = fc.integer({min: 140, max: 320}).map(tenths => tenths / 10);

const waterAndTank = {
  waterType: maybe(WATER_TYPES),
  tankMaterial: maybe(TANK_MATERIALS),
  tankLitres: maybe([9, 11.1, 12, 15]),
};

export const diveFields = {
  waterTempC: fc.option(temperature),
  suitType: maybe(SUIT_TYPES),
  suitThicknessMm: maybe([1, 2, 3, 4, 5, 6, 7]),
  comfort: maybe(COMFORTS),
  leadKg: fc.option(fc.nat(16)),
  leadFeel: maybe(LEAD_FEELS),
  ...waterAndTank,
};

export const questionFields = {
  waterTempC: temperature,
  bodyWeightKg: fc.integer({min: 20, max: 250}),
  ...waterAndTank,
};
