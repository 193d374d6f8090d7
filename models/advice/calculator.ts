import {z} from 'zod';
import {type DiveData, diveSchema, type Suit} from '../dives/dive';
import {AL80} from '../dives/tanks';
import {measure, optional} from '../fields';
import {profileSchema} from '../profile';
import {type UnitSystem, wearableLeadKg} from '../units';
import type {LeadAdvice} from './lead';
import {SUIT_OF_STEP, SUIT_STEPS} from './steps';

export const calculatorSchema = z.object({
  ...diveSchema.pick({waterType: true, tankMaterial: true, tankLitres: true})
    .shape,
  ...profileSchema.pick({bodyWeightKg: true, heightCm: true}).shape,
  waterTempC: measure('temperature'),
  suitStep: optional(z.enum(SUIT_STEPS)),
});
export type CalculatorInputs = z.output<typeof calculatorSchema>;

/** A typical holiday dive. */
export const OPENING_INPUTS = {
  waterTempC: 24,
  waterType: 'salt',
  tankMaterial: AL80.tankMaterial,
  tankLitres: AL80.tankLitres,
} as const;

/** The round figures that divers are taught in each system, which are not conversions of each other. */
export const WEIGHT_CHECK = {
  metric: {lead: 2, depth: 5, pressure: 50},
  imperial: {lead: 4, depth: 15, pressure: 700},
} as const;

/**
 * The question that can be answered while inputs are being typed. A bad value
 * takes away only what depends on it: the suit needs just a temperature, and
 * the lead needs no height.
 */
export function answerableInputs(
  typed: Partial<Record<keyof CalculatorInputs, unknown>>,
): CalculatorInputs | null {
  const {waterTempC, waterType, suitStep} = typed;
  return (
    calculatorSchema.safeParse(typed).data ??
    calculatorSchema.safeParse({...typed, heightCm: null}).data ??
    calculatorSchema.safeParse({...typed, heightCm: null, bodyWeightKg: null})
      .data ??
    calculatorSchema.safeParse({waterTempC, waterType, suitStep}).data ??
    null
  );
}

/** What to put in a new dive. The diver's own figure for the kit beats the formula's. */
export function kitToWear(
  {leadStep, leadKg, personalLeadKg}: LeadAdvice,
  units: UnitSystem,
): Suit & Pick<DiveData, 'leadKg'> {
  const kg = personalLeadKg ?? leadKg;
  return {
    ...SUIT_OF_STEP[leadStep],
    leadKg: kg === null ? null : wearableLeadKg(kg, units),
  };
}
