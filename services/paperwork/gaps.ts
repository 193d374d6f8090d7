import type {Certification} from '../../models/cards/certification';
import type {Insurance} from '../../models/cards/insurance';
import type {en} from '../../translation/resources/en';

const SIDES = ['front', 'back'] as const;

export type CardSource =
  | {type: 'certification'; card: Certification}
  | {type: 'insurance'; card: Insurance};

/** Where a part of the form comes from, and so where to fill a gap. */
export type Source =
  {type: 'contact' | 'experience' | 'body' | 'trip'} | CardSource;

export type FieldKey = keyof typeof en.paperwork.fields;
type PhotoGap = keyof typeof en.paperwork.photoGaps;

/** What the form lacks from one source. */
export interface Gap {
  source: Source;
  fields: FieldKey[];
  photos: PhotoGap[];
}

export function cardName({type, card}: CardSource): string {
  return type === 'insurance' ? card.insurer : `${card.agency} ${card.level}`;
}

export function photosOf({
  card,
}: CardSource): Array<{side: (typeof SIDES)[number]; photoId: string}> {
  return SIDES.flatMap(side => {
    const photoId = card[`${side}PhotoId`];
    return photoId === null ? [] : {side, photoId};
  });
}

/** Many cards have nothing on the back, so one side is enough. */
export function photoGapsOf(
  source: CardSource,
  printedPhotoIds: ReadonlySet<string>,
): PhotoGap[] {
  const photos = photosOf(source);
  return photos.length === 0
    ? ['none']
    : photos
        .filter(({photoId}) => !printedPhotoIds.has(photoId))
        .map(({side}) => side);
}

export function keyOf(source: Source): string {
  return 'card' in source ? source.card.id : source.type;
}
