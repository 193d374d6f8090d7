import {isPresent} from '../../models/collections';
import type {Language} from '../../models/language';
import type {PaperworkFacts} from '../../models/trips/facts';
import type {FileStore, SharedFile} from '../ports';
import {cardsFor, shopForm} from './content';
import {type Gap, photoGapsOf, photosOf, type Source} from './gaps';
import {createWriter} from './writer';

interface PaperworkOptions {
  language: Language;
  email: string;
  /** Null, or a rejection, for a photo that is not on this device. */
  readPhoto(id: string): Promise<Uint8Array | null>;
  readFont: FileStore['readFont'];
}

export interface Paperwork {
  file: SharedFile & {content: Uint8Array};
  pageCount: number;
  gaps: Gap[];
  /** Letters that the font lacks, which print as question marks. */
  missingLetters: string[];
}

/** Even in four-byte letters, the name then fits a file system's 255 bytes. */
const MAX_NAME_PART = 24;

function fileName(parts: string[]): string {
  const safeParts = parts.map(part => {
    const words = part.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    return [...words.join('-')]
      .slice(0, MAX_NAME_PART)
      .join('')
      .replace(/-$/, '');
  });
  return `${safeParts.filter(Boolean).join('_')}.pdf`;
}

async function readPhotos(
  ids: string[],
  readPhoto: PaperworkOptions['readPhoto'],
): Promise<Map<string, Uint8Array>> {
  const files = await Promise.all(
    ids.map(async id => {
      const bytes = await readPhoto(id).catch(() => null);
      return bytes && ([id, bytes] as const);
    }),
  );
  return new Map(files.filter(isPresent));
}

/** Makes the shop's PDF from what is on this device, and says what it lacks. */
export async function makePaperwork(
  facts: PaperworkFacts,
  {language, email, readPhoto, readFont}: PaperworkOptions,
): Promise<Paperwork> {
  const writer = createWriter(language);
  const form = shopForm(facts, email, writer);
  const cards = cardsFor(facts);
  const [{printForm}, photos] = await Promise.all([
    // Loaded only here, so that starting the app does not pay for pdf-lib.
    import('./pdf'),
    readPhotos(
      cards.flatMap(photosOf).map(({photoId}) => photoId),
      readPhoto,
    ),
  ]);
  const printed = await printForm(form, {language, photos, readFont});

  const sources: Source[] = [
    ...cards,
    {type: 'contact'},
    {type: 'experience'},
    {type: 'body'},
    {type: 'trip'},
  ];
  const gaps = sources.map(source => ({
    source,
    fields: writer.blanksOf(source),
    photos:
      'card' in source ? photoGapsOf(source, printed.printedPhotoIds) : [],
  }));
  const {profile, trip} = facts;
  return {
    file: {
      name: fileName([
        profile.displayName ?? form.title,
        trip.destination,
        trip.startDate,
      ]),
      mimeType: 'application/pdf',
      content: printed.bytes,
    },
    pageCount: printed.pageCount,
    gaps: gaps.filter(gap => gap.fields.length + gap.photos.length > 0),
    missingLetters: printed.missingLetters,
  };
}
