import type {Commit} from '../database/database';
import type {Reader} from '../database/sql';
import {REQUEUE_PHOTOS} from '../photos/upload-queue';
import {readBookmark, setBookmark} from './bookmark';

/** For a server that lost data: keeps everything, and queues every record and photo again. */
export async function prepareResend(db: Reader): Promise<Commit> {
  return {
    statements: [
      ['INSERT OR REPLACE INTO outbox (id) SELECT id FROM records'],
      [REQUEUE_PHOTOS],
      ...setBookmark({
        ...(await readBookmark(db)),
        cursor: 0,
        anchor: null,
        uploadAnchor: null,
      }),
    ],
    topics: ['outbox', 'photoFile'],
  };
}
