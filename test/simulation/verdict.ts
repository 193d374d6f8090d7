import assert from 'node:assert';
import {stringify} from 'safe-stable-stringify';
import {type Fields, PROTOCOL_VERSION} from '../../models/sync/protocol';
import {syncAll} from '../support/test-phone';
import {copiesOn, EMAILS, signIn, type World} from './world';

/** What a new phone would download. */
async function copiesOnServer({
  server,
  phones,
}: World): Promise<Record<string, Fields>> {
  const {accessToken} = await phones[0].grant();
  const copies = {};
  let page = {cursor: 0, more: true, records: []};
  while (page.more) {
    const request = {
      protocol: PROTOCOL_VERSION,
      cursor: page.cursor,
      anchor: null,
      changes: [],
    };
    page = (await server.post('/sync', request, accessToken)).body;
    page.records.forEach(({id, data}) => (copies[id] = data));
  }
  return copies;
}

/** With the faults over, every phone syncs this account twice. Throws unless all is well then. */
export async function judgeAccount(world: World, email: string) {
  for (const phone of world.phones) {
    await signIn(world, phone, email);
  }
  await syncAll(...world.phones);

  const final = await copiesOnServer(world);
  const text = stringify(final);
  for (const other of EMAILS.filter(address => address !== email)) {
    assert(!text.includes(other), `Crossed accounts: ${email} holds ${text}`);
  }

  for (const phone of world.phones) {
    const {pendingCount, refusedCount} = await phone.queue();
    assert(
      pendingCount + refusedCount === 0,
      `Not converged: ${phone.name} still has records to send`,
    );
    const held = stringify(await copiesOn(phone));
    assert(
      held === text,
      `Not converged: ${phone.name} holds ${held}, the server ${text}`,
    );
  }

  const histories = world.histories.get(email);
  for (const id of Object.keys(final)) {
    assert(histories.has(id), `Crossed accounts: ${email} never made ${id}`);
  }
  for (const [id, history] of histories) {
    history.judge(id, final[id] ?? {});
  }
}
