export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

interface Scale {
  /** shown = stored × factor + offset */
  factor: number;
  offset: number;
  /** Decimals that a diver cares about. */
  decimals: number;
  /** Decimals of a value that needs no rounding, so that a typed 78.8 °F reads back as typed. */
  exactDecimals?: number;
}

const scale = (decimals: number, factor = 1, offset = 0): Scale => ({
  factor,
  offset,
  decimals,
});

const UNITS = {
  m: scale(1),
  ft: {...scale(0, 3.281), exactDecimals: 1},
  celsius: scale(1),
  fahrenheit: {...scale(0, 9 / 5, 32), exactDecimals: 1},
  kg: {...scale(1), exactDecimals: 2},
  lb: scale(1, 2.205),
  bar: scale(0),
  psi: scale(0, 14.504),
  cm: scale(0),
  inch: scale(0, 1 / 2.54),
  litre: scale(1),
  mm: scale(1),
  min: scale(0),
} satisfies Record<string, Scale>;
export type Unit = keyof typeof UNITS;

export interface Range {
  min: number;
  max: number;
}

/** Every measured value: its unit in each system, and its range in the metric one. */
export const QUANTITIES = {
  depth: {metric: 'm', imperial: 'ft', min: 0, max: 330},
  duration: {metric: 'min', imperial: 'min', min: 1, max: 600},
  temperature: {metric: 'celsius', imperial: 'fahrenheit', min: -2, max: 40},
  lead: {metric: 'kg', imperial: 'lb', min: 0, max: 40},
  pressure: {metric: 'bar', imperial: 'psi', min: 0, max: 350},
  tankVolume: {metric: 'litre', imperial: 'litre', min: 1, max: 50},
  thickness: {metric: 'mm', imperial: 'mm', min: 0, max: 15},
  bodyWeight: {metric: 'kg', imperial: 'lb', min: 20, max: 250},
  height: {metric: 'cm', imperial: 'inch', min: 100, max: 240},
} as const satisfies Record<string, Record<UnitSystem, Unit> & Range>;
export type Quantity = keyof typeof QUANTITIES;

export function unitOf(quantity: Quantity, system: UnitSystem): Unit {
  return QUANTITIES[quantity][system];
}

export function fromMetric(stored: number, unit: Unit): number {
  return stored * UNITS[unit].factor + UNITS[unit].offset;
}

export function toMetric(shown: number, unit: Unit): number {
  return (shown - UNITS[unit].offset) / UNITS[unit].factor;
}

/** Rounds half up, also where binary fractions leave a half a hair short. */
export function roundTo(value: number, decimals: number): number {
  const shift = 10 ** decimals;
  // Adding 0 turns -0 into 0, which would otherwise print as "-0".
  return Math.round(value * shift + 1e-9) / shift + 0;
}

/** A stored value as the diver reads it. */
export function shownValue(
  quantity: Quantity,
  stored: number,
  system: UnitSystem,
): number {
  const unit = unitOf(quantity, system);
  const {decimals, exactDecimals = decimals}: Scale = UNITS[unit];
  const value = fromMetric(stored, unit);
  const exact = roundTo(value, exactDecimals);
  return Math.abs(value - exact) < 1e-9 ? exact : roundTo(value, decimals);
}

/** The limits as error messages state them, in whole units. */
export function shownRange(quantity: Quantity, system: UnitSystem): Range {
  const {min, max} = QUANTITIES[quantity];
  const unit = unitOf(quantity, system);
  return {
    min: roundTo(fromMetric(min, unit), 0),
    max: roundTo(fromMetric(max, unit), 0),
  };
}

/**
 * A typed value as it is stored: converted, not rounded. The shown limits
 * (1083 ft, 28 °F) lie just outside the metric ones, so they are clamped.
 * Anything further out is left for the schema to refuse.
 */
export function storedValue(
  quantity: Quantity,
  typed: number,
  system: UnitSystem,
): number {
  const stored = toMetric(typed, unitOf(quantity, system));
  const shown = shownRange(quantity, system);
  const {min, max} = QUANTITIES[quantity];
  return typed < shown.min || typed > shown.max
    ? stored
    : Math.min(max, Math.max(min, stored));
}

export const INCHES_PER_FOOT = 12;

export function feetAndInches(heightCm: number): {
  feet: number;
  inches: number;
} {
  const total = roundTo(fromMetric(heightCm, 'inch'), 0);
  return {
    feet: Math.floor(total / INCHES_PER_FOOT),
    inches: total % INCHES_PER_FOOT,
  };
}

const THOUSANDS = /^([1-9]\d{0,2})[\s,.](\d{3})$/;

/**
 * Reads a typed number with a decimal comma or point; null for anything else.
 * In a field whose `max` reaches the thousands, "3,000" is three thousand.
 */
export function parseTypedNumber(text: string, max: number): number | null {
  const typed = text.trim().replace('−', '-');
  const plain = (max < 1000 ? typed : typed.replace(THOUSANDS, '$1$2')).replace(
    ',',
    '.',
  );
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : null;
}

/** Advised lead as it can be put on a belt: whole pounds in imperial. */
export function wearableLeadKg(kg: number, system: UnitSystem): number {
  return system === 'imperial'
    ? toMetric(roundTo(fromMetric(kg, 'lb'), 0), 'lb')
    : kg;
}

/** A depth as cards and guides quote it: 30 m is 100 ft, not 98. It stays the same in whole metres. */
export function quotedDepthM(depthM: number, system: UnitSystem): number {
  const quoted = toMetric(roundTo(fromMetric(depthM, 'ft') / 5, 0) * 5, 'ft');
  return system === 'imperial' && roundTo(quoted, 0) === roundTo(depthM, 0)
    ? quoted
    : depthM;
}

/** The next whole unit up (+1) or down (−1), within the quantity's range. */
export function stepValue(
  quantity: Quantity,
  stored: number,
  by: 1 | -1,
  system: UnitSystem,
): number {
  const shown = shownValue(quantity, stored, system);
  const next = by === 1 ? Math.floor(shown) + 1 : Math.ceil(shown) - 1;
  const {min, max} = shownRange(quantity, system);
  return storedValue(quantity, Math.min(max, Math.max(min, next)), system);
}
