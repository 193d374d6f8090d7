import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Limits} from './limits';
import type {Mailer} from './mail/mailer';

/** Everything that an entry point hands to the server. */
export interface ServerContext {
  pool: Pool;
  mailer: Mailer;
  photoDirectory: string;
  /** Keys the digests of codes and tokens. */
  secret: string;
  limits: Limits;
  now: () => number;
  logger: Logger;
}
