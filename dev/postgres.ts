import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import {Client, DatabaseError, escapeIdentifier} from 'pg';

interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

const DEV_DATABASE = 'leadline_dev';
const MAINTENANCE_DATABASE = 'postgres';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const EXAMPLE =
  'DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/DATABASE';

const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** pg reads the PG* settings itself, but lacks psql's defaults for the socket and the user. */
function localUrl(): string {
  const {PGHOST, PGPORT, PGUSER} = process.env;
  const socket = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT || 5432}`),
  );
  const options = new URLSearchParams({
    host: PGHOST || socket || 'localhost',
    user: PGUSER || userInfo().username,
  });
  return `postgresql:///${DEV_DATABASE}?${options}`;
}

function configuredUrl(): string {
  return process.env.DATABASE_URL || localUrl();
}

/** Not through `URL`, which refuses a socket address that has a user and no host. */
function withDatabase(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

function advice(error: unknown, {host, port, user}: Client): string {
  if (!(error instanceof DatabaseError)) {
    const {message, code}: NodeJS.ErrnoException = Object(error);
    return `Could not connect to PostgreSQL at ${host}, port ${port} (${code ?? message}).\nStart it, or set ${EXAMPLE}`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `The PostgreSQL role "${user}" may not create databases.\nRun: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'\nOr name a role that may: ${EXAMPLE}`;
  }
  return `PostgreSQL refused: ${error.message}.\nIf the role is missing, run: sudo -u postgres createuser --createdb ${user}\nOr set ${EXAMPLE}`;
}

/** Resolves to false if the address names a database that does not exist. */
async function tryOn(url: string, sql: string): Promise<boolean> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(sql);
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNKNOWN_DATABASE) {
      return false;
    }
    throw new Error(advice(error, client));
  } finally {
    await client.end();
  }
}

async function administer(sql: string): Promise<void> {
  const url = configuredUrl();
  if (
    !(await tryOn(url, sql)) &&
    !(await tryOn(withDatabase(url, MAINTENANCE_DATABASE), sql))
  ) {
    throw new Error(`Name a database that exists: ${EXAMPLE}`);
  }
}

/** The address of `DATABASE_URL`'s database, else of the local `leadline_dev`. Creates it if missing. */
export async function ensureDevDatabase(): Promise<string> {
  const url = configuredUrl();
  if (!(await tryOn(url, 'SELECT 1'))) {
    const {database = DEV_DATABASE} = new Client(url);
    await administer(`CREATE DATABASE ${escapeIdentifier(database)}`);
  }
  return url;
}

/** `sqlOptions` is appended to CREATE DATABASE. */
export async function createThrowawayDatabase(
  sqlOptions: string = '',
): Promise<ThrowawayDatabase> {
  const name = `leadline_test_${randomBytes(6).toString('hex')}`;
  await administer(`CREATE DATABASE ${name} ${sqlOptions}`);
  return {
    url: withDatabase(configuredUrl(), name),
    drop: () => administer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
