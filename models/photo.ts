import {z} from 'zod';
import {instant, recordId} from './fields';

export const PHOTO_OWNER_TYPES = [
  'dive',
  'certification',
  'insurance',
] as const;
export type PhotoOwnerType = (typeof PHOTO_OWNER_TYPES)[number];

/** What syncs of a photo. Its file and upload state stay on each device. */
export const photoSchema = z.object({
  ownerType: z.enum(PHOTO_OWNER_TYPES),
  ownerId: recordId,
  width: z.int().positive(),
  height: z.int().positive(),
  createdAt: instant,
});
export type PhotoData = z.output<typeof photoSchema>;
export type Photo = PhotoData & {id: string};
export type PhotoOwner = Pick<PhotoData, 'ownerType' | 'ownerId'>;

/** The longest side that the picker keeps. Cards are smaller, to keep the PDF small. */
export function maxSidePx(ownerType: PhotoOwnerType): number {
  return ownerType === 'dive' ? 2560 : 1400;
}
