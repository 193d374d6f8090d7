import {randomUUID} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {demoAccount} from '../../dev/demo/account';
import {addDays, localDateAt} from '../../models/calendar';
import {addDive, changeDive} from '../../models/dives/day-draft';
import {version} from '../../package.json';
import {
  keepDayDraft,
  readStartingPoint,
} from '../../services/logbook/day-service';
import {signedInPhone} from '../support/test-phone';
import {startTestServer} from '../support/test-server';
import {
  localContentsOf,
  RELEASE_EMAIL,
  RELEASES_FOLDER,
  syncedContentsOf,
} from './contents';

/** Records of every type, then an edit, a deletion, a photo and a draft that never left the phone. */
async function fill(phone) {
  const date = localDateAt(Date.now());
  const edits = demoAccount(date).filter(
    ({type, create}) => type !== 'dive' || create.date > addDays(date, -4),
  );
  await phone.save(...edits);
  await phone.sync();

  const [edited, deleted] = edits.filter(({type}) => type === 'dive');
  await phone.save(
    {type: 'dive', id: edited.id, update: {notes: 'Żółw и скат', leadKg: 0}},
    {type: 'dive', id: deleted.id, remove: true},
  );
  await phone.addPhoto(edited);
  const start = await readStartingPoint(phone.account, date);
  const diveId = randomUUID();
  const draft = addDive({date, start, entries: []}, diveId);
  await keepDayDraft(
    phone.account,
    changeDive(draft, diveId, {values: {site: 'Half typed'}}),
  );
}

async function main() {
  const server = await startTestServer();
  const phone = await signedInPhone(server, RELEASE_EMAIL);
  await fill(phone);
  await server.close();

  const [[fileName, {connection}]] = phone.disk.databases;
  const contents = {
    fileName,
    synced: await syncedContentsOf(phone.account),
    local: await localContentsOf(phone.account),
  };
  const stem = `${RELEASES_FOLDER}/${version}-phone`;
  // A released file is never written again.
  writeFileSync(`${stem}.db`, connection.serialize(), {flag: 'wx'});
  writeFileSync(`${stem}.json`, JSON.stringify(contents, null, 2));
}

void main();
