import {readDayDraft} from '../../services/logbook/day-service';
import {readDivePage} from '../../services/logbook/logbook-service';
import {readBookmark} from '../../services/sync/bookmark';
import {readQueueStatus} from '../../services/sync/queue-status';

export const RELEASES_FOLDER = `${__dirname}/../fixtures/releases`;
export const RELEASE_EMAIL = 'release@example.com';

/** What every phone of the account shows. */
export async function syncedContentsOf(data) {
  const rows = await data.db.query(
    'SELECT type, id FROM live_records ORDER BY id',
  );
  const numbersOf = async filter =>
    (await readDivePage(data, filter)).map(({number, id}) => `${number} ${id}`);
  return {
    records: await Promise.all(
      rows.map(({type, id}) => data.records.find(type, id)),
    ),
    logbook: await numbersOf({}),
    found: await numbersOf({search: 'reef'}),
  };
}

/** What only this phone holds. */
export async function localContentsOf(data) {
  return {
    draft: await readDayDraft(data),
    queue: await readQueueStatus(data),
    bookmark: await readBookmark(data.db),
  };
}
