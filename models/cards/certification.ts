import {z} from 'zod';
import {
  calendarDate,
  isInOrder,
  measure,
  optional,
  problem,
  recordId,
  text,
} from '../fields';

export const certificationSchema = z
  .object({
    agency: text(),
    level: text(),
    cardNumber: optional(text()),
    issuedOn: optional(calendarDate),
    expiresOn: optional(calendarDate),
    aboveEntryLevel: z.boolean().default(false),
    depthLimitM: optional(measure('depth')),
    frontPhotoId: optional(recordId),
    backPhotoId: optional(recordId),
  })
  .refine(
    card => isInOrder(card.issuedOn, card.expiresOn),
    problem('endBeforeStart', 'expiresOn'),
  );
export type CertificationData = z.output<typeof certificationSchema>;
export type Certification = CertificationData & {id: string};
