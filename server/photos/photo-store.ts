import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {PoolClient} from 'pg';
import {lockAccount} from '../accounts/accounts';
import {saveUnderNewAnchor} from '../accounts/anchors';
import type {ServerContext} from '../context';
import {query, transaction} from '../database';
import {ApiError} from '../errors';
import {cleanImage, writeImage} from './clean-image';
import {copyWhole, photoPath, removeWhole} from './photo-folder';

export function photoNotFound(): ApiError {
  return new ApiError('not_found', 'This account has no such photo.');
}

function commitFile(
  {pool, photoDirectory, limits, now}: ServerContext,
  accountId: string,
  id: string,
  {file, format, bytes}: {file: string; format: string; bytes: number},
): Promise<string> {
  return transaction(pool, async db => {
    const account = await lockAccount(db, accountId);
    const {anchor} = await saveUnderNewAnchor(db, account, now());
    const [photo] = await query<{otherBytes: number}>(
      db,
      `SELECT (
         SELECT coalesce(sum(bytes), 0) FROM photo_files WHERE account_id = $1 AND id <> $2
       ) AS "otherBytes"
       FROM records
       WHERE account_id = $1 AND id = $2 AND body->>'type' = 'photo' AND NOT erased`,
      [accountId, id],
    );
    if (!photo) {
      throw photoNotFound();
    }
    if (photo.otherBytes + bytes > limits.accountPhotoBytes) {
      throw new ApiError(
        'photo_storage_full',
        'This account has no room for more photos.',
      );
    }
    await query(
      db,
      `INSERT INTO photo_files (account_id, id, format, bytes) VALUES ($1, $2, $3, $4)
       ON CONFLICT (account_id, id) DO UPDATE SET format = $3, bytes = $4`,
      [accountId, id, format, bytes],
    );
    await copyWhole(file, photoPath(photoDirectory, accountId, id));
    return anchor;
  });
}

/**
 * Stores the file of a photo whose record has synced, and returns the commit's
 * anchor. A repeat replaces the file and is counted once.
 */
export async function storePhoto(
  context: ServerContext,
  accountId: string,
  id: string,
  source: string | Uint8Array,
): Promise<string> {
  const image = await cleanImage(source, context.limits.photoPixels);
  const scratch = await mkdtemp(path.join(tmpdir(), 'leadline-'));
  try {
    const file = path.join(scratch, id);
    const bytes = await writeImage(image, file);
    return await commitFile(context, accountId, id, {
      file,
      format: image.format,
      bytes,
    });
  } finally {
    await rm(scratch, {recursive: true});
  }
}

/** Finds a photo's file, unless the photo or what it belongs to is deleted. */
export async function findPhoto(
  {pool, photoDirectory}: ServerContext,
  accountId: string,
  id: string,
): Promise<{file: string; contentType: string}> {
  const [photo] = await query<{format: string}>(
    pool,
    `SELECT format FROM photo_files JOIN records photo USING (account_id, id)
     WHERE account_id = $1 AND id = $2 AND NOT deleted AND (
       SELECT deleted FROM records WHERE account_id = $1 AND id = photo.parent_id
     ) IS NOT TRUE`,
    [accountId, id],
  );
  if (!photo) {
    throw photoNotFound();
  }
  return {
    file: photoPath(photoDirectory, accountId, id),
    contentType: `image/${photo.format}`,
  };
}

/** Goes by the ids and not the rows, as a restore can leave a file without one. */
export async function erasePhotos(
  db: PoolClient,
  directory: string,
  accountId: string,
  ids: readonly string[],
): Promise<void> {
  await query(
    db,
    'DELETE FROM photo_files WHERE account_id = $1 AND id = ANY($2)',
    [accountId, ids],
  );
  await Promise.all(
    ids.map(id => removeWhole(photoPath(directory, accountId, id))),
  );
}
