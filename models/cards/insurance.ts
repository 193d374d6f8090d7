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
  const [number] =
    /\+?\d(?:[\s.)-]*\d|\/\d|\s*\(\d+\))+/.exec(
      line.replace(/(\+\d+\s*)\(0\)/, '$1'),
    ) ?? [];
  return number?.replace(/[^\d+]/g, '') ?? null;
}
