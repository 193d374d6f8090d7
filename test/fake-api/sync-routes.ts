import {randomUUID} from 'node:crypto';
import {Router} from 'express';
import type {Refusal, SyncResponse} from '../../models/sync/protocol';
import {DEFAULT_LIMITS} from '../../server/limits';
import {planPush, readChanges} from '../../server/sync/push-plan';
import {type Exchange, readExchange} from '../../server/sync/request';
import {type FakeAccount, fakeAccountOf, type FakeState} from './state';

function push(
  account: FakeAccount,
  exchange: Exchange,
  now: number,
): Refusal[] {
  const {records, anchors} = account;
  const {changes, refused} = readChanges(exchange.changes, DEFAULT_LIMITS, now);
  const plan = planPush(
    changes,
    {stored: records, recordCount: records.size, cursor: exchange.cursor},
    DEFAULT_LIMITS,
  );
  const written = [...plan.asSent, ...plan.corrected];
  for (const {record} of written) {
    account.version += 1;
    records.delete(record.id);
    records.set(record.id, {record, version: account.version});
  }
  if (written.length > 0) {
    anchors.push(randomUUID());
  }
  return [...refused, ...plan.refused];
}

/** Unlike the real server it echoes what was pushed, which the protocol allows. */
function sync(
  account: FakeAccount,
  exchange: Exchange,
  now: number,
): SyncResponse {
  const {cursor, anchor, uploadAnchor} = exchange;
  if (
    cursor > account.version ||
    (anchor && !account.anchors.includes(anchor)) ||
    (uploadAnchor && !account.anchors.includes(uploadAnchor))
  ) {
    return {reset: true, serverTime: now};
  }
  const refused = push(account, exchange, now);
  const unread = [...account.records.values()].filter(
    ({version}) => version > cursor,
  );
  const page = unread.slice(0, DEFAULT_LIMITS.pageRecords);
  return {
    records: page.map(({record}) => record),
    refused,
    cursor: page.at(-1)?.version ?? cursor,
    more: unread.length > page.length,
    latest: account.version,
    anchor: account.anchors.at(-1) ?? null,
    serverTime: now,
  };
}

export function fakeSyncRoutes({now}: FakeState): Router {
  return Router().post('/sync', ({body}, response) => {
    response.json(
      sync(fakeAccountOf(response), readExchange(body, DEFAULT_LIMITS), now()),
    );
  });
}
