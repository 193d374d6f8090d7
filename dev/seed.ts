import {chunk} from '../models/collections';
import {applyEdit, type Edit} from '../models/sync/edits';
import type {SyncRecord} from '../models/sync/protocol';
import {ensureAccount} from '../server/accounts/accounts';
import type {ServerContext} from '../server/context';
import {findRecords} from '../server/sync/record-table';
import {sync} from '../server/sync/sync';

/** Makes the edits as a device would, in an account that is created if needed. Returns its id. */
export async function seedAccount(
  context: ServerContext,
  email: string,
  edits: readonly Edit[],
): Promise<string> {
  const {pool, limits, now} = context;
  for (const page of chunk(edits, limits.pageRecords)) {
    const account = await ensureAccount(pool, email, now());
    const stored = await findRecords(
      pool,
      account.id,
      page.map(edit => edit.id),
    );
    const edited = new Map<string, SyncRecord>();
    for (const edit of page) {
      const record = applyEdit(
        edited.get(edit.id) ?? stored.get(edit.id)?.record,
        edit,
        now(),
      );
      if (record) {
        edited.set(record.id, record);
      }
    }
    const answer = await sync(context, account, {
      cursor: account.version,
      anchor: account.anchor,
      changes: [...edited.values()].map(record => ({...record})),
    });
    if ('refused' in answer && answer.refused.length > 0) {
      throw new Error(`The server refused ${JSON.stringify(answer.refused)}`);
    }
  }
  return (await ensureAccount(pool, email, now())).id;
}
