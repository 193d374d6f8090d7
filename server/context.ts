import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {PassVerifier, TravelModel} from './assistant/ports';
import type {Limits} from './limits';
import type {Mailer} from './mail/mailer';

/** Everything that an entry point hands to the server. */
export interface ServerContext {
  pool: Pool;
  mailer: Mailer;
  /** Without one, the assistant is not available. */
  model?: TravelModel;
  /** Without one, no purchase is accepted. */
  passVerifier?: PassVerifier;
  photoDirectory: string;
  /** Keys the digests of codes and tokens. */
  secret: string;
  limits: Limits;
  now: () => number;
  logger: Logger;
}
