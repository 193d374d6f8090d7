import {z} from 'zod';
import {diveSchema} from '../dives/dive';
import {AL80} from '../dives/tanks';
import {measure, optional} from '../fields';
import {profileSchema} from '../profile';
import {SUIT_STEPS} from './steps';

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

/**
 * The question that can be answered while inputs are being typed. The suit
 * needs only a temperature, so any other bad value takes away just the lead.
 */
export function answerableInputs(
  typed: Partial<Record<keyof CalculatorInputs, unknown>>,
): CalculatorInputs | null {
  const {waterTempC, suitStep} = typed;
  return (
    calculatorSchema.safeParse(typed).data ??
    calculatorSchema.safeParse({waterTempC, suitStep}).data ??
    null
  );
}
