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
