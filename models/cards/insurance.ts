import {z} from 'zod';
import {
  calendarDate,
  isInOrder,
  optional,
  problem,
  recordId,
  text,
} from '../fields';

export const insuranceSchema = z
  .object({
    insurer: text(),
    policyNumber: optional(text()),
    validFrom: calendarDate,
    validTo: calendarDate,
    emergencyPhone: optional(text()),
    frontPhotoId: optional(recordId),
    backPhotoId: optional(recordId),
  })
  .refine(
    policy => isInOrder(policy.validFrom, policy.validTo),
    problem('endBeforeStart', 'validTo'),
  );
export type InsuranceData = z.output<typeof insuranceSchema>;
export type Insurance = InsuranceData & {id: string};

/** The first number in a line such as "+44 (0)20 7946 0000 (24 h)", as a phone dials it. */
export function diallableNumber(line: string): string | null {
  const runs = line
    .replace(/(\+\d+\s*)\(0\)/, '$1')
    .replace(/\((\d+)\)/g, '$1')
    .replace(/[\s./-]/g, '')
    .match(/\+?\d+/g);
  // Anything shorter is an opening time or an extension, and anything longer is two numbers.
  return runs?.find(run => /^\+?\d{6,15}$/.test(run)) ?? null;
}
