import type {Logger} from 'pino';

/** Leaves out the error's other properties, where libraries keep the rows and requests that failed. */
export function logFailure(logger: Logger, what: string, error: unknown): void {
  const {code, stack}: NodeJS.ErrnoException = Object(error);
  logger.error({code, stack}, what);
}
