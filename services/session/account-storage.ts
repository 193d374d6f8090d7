import {v5 as idFromName} from 'uuid';
import type {Database} from '../database/database';
import {readLocalValue, setLocalValues} from '../database/local-values';
import type {Adapters} from '../ports';
import {prepareResend} from '../sync/resend';

const OWNER_KEY = 'accountId';

/** Each email has its own database and folder, under a name that any file system takes. */
export function storageOf(email: string): {
  databaseName: string;
  photoFolder: string;
} {
  const key = idFromName(`mailto:${email}`, idFromName.URL);
  return {databaseName: `leadline-${key}.db`, photoFolder: `photos/${key}`};
}

export async function eraseStorage(
  {databases, files}: Pick<Adapters, 'databases' | 'files'>,
  email: string,
): Promise<void> {
  const {databaseName, photoFolder} = storageOf(email);
  await databases.remove(databaseName);
  await files.remove(photoFolder);
}

/** Marks a new database as this account's. False if it is an earlier account's of the same email. */
export async function claimDatabase(
  db: Database,
  accountId: string,
): Promise<boolean> {
  const owner = await readLocalValue<string>(db, OWNER_KEY);
  if (owner === null) {
    await db.write(() => setLocalValues({[OWNER_KEY]: accountId}));
  }
  return owner === null || owner === accountId;
}

/** Gives an earlier account's database to this one, and queues all of it for upload. */
export function handOverDatabase(
  db: Database,
  accountId: string,
): Promise<void> {
  return db.write(async () => {
    const {statements, topics} = await prepareResend(db);
    const owner = setLocalValues({[OWNER_KEY]: accountId});
    return {statements: [...statements, ...owner.statements], topics};
  });
}
