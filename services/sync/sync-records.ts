import type {ApiClient} from '../backend/api-client';
import {postSync} from '../backend/sync-api';
import {type Database, NO_COMMIT} from '../database/database';
import {readBookmark, setBookmark} from './bookmark';
import {prepareAnswer} from './incoming';
import {
  NOTHING_OUTGOING,
  type OutboxRange,
  readLastRevision,
  takeOutgoing,
} from './outgoing';
import {prepareResend} from './resend';

interface Run {
  db: Database;
  api: ApiClient;
  /** 0 to 1 while more pages are to come. */
  onProgress(progress: number | null): void;
}

/** Leaves the bookmark alone if a later upload has replaced `confirmedAnchor`. */
function clearUploadAnchor(
  db: Database,
  confirmedAnchor: string,
): Promise<void> {
  return db.write(async () => {
    const bookmark = await readBookmark(db);
    return bookmark.uploadAnchor === confirmedAnchor
      ? {statements: setBookmark({...bookmark, uploadAnchor: null}), topics: []}
      : NO_COMMIT;
  });
}

async function exchangePages({
  db,
  api,
  onProgress,
}: Run): Promise<'done' | 'reset'> {
  const start = await readBookmark(db);
  const {uploadAnchor} = start;
  let {cursor, anchor} = start;
  const retries: OutboxRange = {
    lane: 'refused',
    afterRevision: 0,
    upToRevision: await readLastRevision(db, 'refused'),
  };
  // The first request is empty: no stamp leaves before the server has told the time.
  let outgoing = NOTHING_OUTGOING;
  let more = true;

  while (more || outgoing.entries.length > 0) {
    // Only edits made by now are sure to be older than the time in the answer.
    const upToRevision = await readLastRevision(db, 'waiting');
    const sent = outgoing;
    const answer = await postSync(
      api,
      {cursor, anchor, uploadAnchor, changes: sent.changes},
      sent.sizeBytes,
    );
    if ('reset' in answer) {
      await db.write(() => prepareResend(db));
      return 'reset';
    }
    await db.write(() => prepareAnswer(db, sent, answer));
    ({cursor, anchor, more} = answer);
    onProgress(
      more ? (cursor - start.cursor) / (answer.latest - start.cursor) : null,
    );

    outgoing = await takeOutgoing(
      db,
      {lane: 'waiting', afterRevision: 0, upToRevision},
      answer.serverTime,
    );
    if (outgoing.entries.length === 0) {
      outgoing = await takeOutgoing(db, retries, answer.serverTime);
      retries.afterRevision =
        outgoing.entries.at(-1)?.revision ?? retries.upToRevision;
    }
  }
  if (uploadAnchor) {
    await clearUploadAnchor(db, uploadAnchor);
  }
  return 'done';
}

/** Pulls and pushes until neither side has more. It can be cut off anywhere and run again. */
export async function syncRecords(run: Run): Promise<void> {
  if ((await exchangePages(run)) === 'done') {
    return;
  }
  if ((await exchangePages(run)) === 'reset') {
    throw new Error('The server answered `reset` twice in one run.');
  }
}
