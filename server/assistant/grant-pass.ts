import {randomUUID} from 'node:crypto';
import {pino} from 'pino';
import {emailSchema} from '../../models/api';
import {createPool, query} from '../database';
import {describeError} from '../logging';
import {recordPass} from './passes';

async function main(): Promise<void> {
  const {DATABASE_URL} = process.env;
  const [address, ...extra] = process.argv.slice(2);
  const email = emailSchema.safeParse(address).data;
  if (!DATABASE_URL || !email || extra.length > 0) {
    throw new Error('Usage: DATABASE_URL=… npm run grant-pass -- EMAIL');
  }
  const pool = createPool(DATABASE_URL, pino());
  const [account] = await query<{id: string}>(
    pool,
    'SELECT id FROM accounts WHERE email = $1',
    [email],
  );
  if (!account) {
    throw new Error(`${email} has no account. They must sign in once first.`);
  }
  const pass = await recordPass(
    pool,
    account.id,
    `granted-${randomUUID()}`,
    Date.now(),
  );
  console.log(`${email} has a pass until ${pass.expiresAt}.`);
  await pool.end();
}

main().catch((error: Error) => {
  console.error(describeError(error.cause ?? error));
  process.exit(1);
});
