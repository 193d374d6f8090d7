import type {Refusal, SyncPage, SyncReset} from '../../models/sync/protocol';
import {type Account, lockAccount} from '../accounts/accounts';
import {hasAnchor} from '../accounts/anchors';
import type {ServerContext} from '../context';
import {transaction} from '../database';
import {planPush, readChanges} from './push-plan';
import {
  findRecords,
  readPage,
  type StoredPage,
  type VersionRange,
  writeRecords,
} from './record-table';
import type {Exchange} from './request';
import type {Change} from './validation';

export type SyncAnswer = SyncReset | (Omit<SyncPage, 'records'> & StoredPage);

interface PushOutcome {
  account: Account;
  refused: Refusal[];
  /** The versions that hold exactly what the device sent. */
  echoes?: VersionRange;
}

/** False when the device has seen a commit that this database never made. */
async function sharesHistory(
  {pool}: ServerContext,
  account: Account,
  {cursor, anchor, uploadAnchor}: Exchange,
): Promise<boolean> {
  return (
    cursor <= account.version &&
    (!anchor || (await hasAnchor(pool, account, anchor))) &&
    (!uploadAnchor || (await hasAnchor(pool, account, uploadAnchor)))
  );
}

function push(
  {pool, limits, now}: ServerContext,
  accountId: string,
  changes: readonly Change[],
  cursor: number,
): Promise<PushOutcome> {
  return transaction(pool, async db => {
    const before = await lockAccount(db, accountId);
    const stored = await findRecords(
      db,
      accountId,
      changes.map(change => change.id),
    );
    const {asSent, corrected, refused, addedCount} = planPush(
      changes,
      {stored, recordCount: before.recordCount, cursor},
      limits,
    );
    const account = await writeRecords(db, before, {
      records: [...asSent, ...corrected],
      addedCount,
      now: now(),
    });
    const echoes = {
      after: before.version,
      upTo: before.version + asSent.length,
    };
    return {account, refused, echoes};
  });
}

/** Commits a device's changes, then reads the next page of what it lacks. */
export async function sync(
  context: ServerContext,
  caller: Account,
  exchange: Exchange,
): Promise<SyncAnswer> {
  const {pool, limits, now} = context;
  if (!(await sharesHistory(context, caller, exchange))) {
    return {reset: true, serverTime: now()};
  }
  const {changes, refused: malformed} = readChanges(
    exchange.changes,
    limits,
    now(),
  );
  const {account, refused, echoes}: PushOutcome =
    changes.length > 0
      ? await push(context, caller.id, changes, exchange.cursor)
      : {account: caller, refused: []};
  const wanted = {after: exchange.cursor, upTo: account.version};
  return {
    ...(await readPage(pool, account.id, {wanted, skipped: echoes}, limits)),
    refused: [...malformed, ...refused],
    latest: account.version,
    anchor: account.anchor,
    serverTime: now(),
  };
}
