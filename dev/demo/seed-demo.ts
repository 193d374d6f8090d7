import sharp from 'sharp';
import {localDateAt} from '../../models/calendar';
import type {DevApi} from '../server';
import {demoAccount} from './account';
import type {Drawing} from './records';

/** Every test's copy of the demo account has the same pictures. */
const drawn = new Map<string, Promise<Buffer>>();

export function toJpeg({width, height, shapes}: Drawing): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  const jpeg =
    drawn.get(svg) ?? sharp(Buffer.from(svg)).jpeg({quality: 90}).toBuffer();
  drawn.set(svg, jpeg);
  return jpeg;
}

/** Fills an empty account with the demo data, and leaves any other as it is. */
export async function seedDemo(api: DevApi, email: string): Promise<void> {
  if (await api.hasRecords(email)) {
    return;
  }
  const edits = demoAccount(localDateAt(Date.now()));
  await api.seed(email, edits);
  await Promise.all(
    edits.map(
      async ({id, drawing}) =>
        drawing && api.storePhoto(email, id, await toJpeg(drawing)),
    ),
  );
}
