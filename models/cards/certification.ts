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
import {compareText} from '../text';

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

/** The card that a shop wants to see comes first. */
export function highestFirst(cards: readonly Certification[]): Certification[] {
  return [...cards].sort(
    (a, b) =>
      Number(b.aboveEntryLevel) - Number(a.aboveEntryLevel) ||
      (b.depthLimitM ?? 0) - (a.depthLimitM ?? 0) ||
      compareText(b.issuedOn ?? '', a.issuedOn ?? ''),
  );
}
