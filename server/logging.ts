import type {Logger} from 'pino';

/** Leaves out the error's other properties, where libraries keep the rows and requests that failed. */
export function logFailure(
  logger: Logger,
  message: string,
  error: unknown,
): void {
  const {code, stack, cause}: NodeJS.ErrnoException = Object(error);
  // fetch reports every network error as "fetch failed", with the reason in `cause`.
  logger.error({code, stack, cause: describeError(cause)}, message);
}

/** The error's `message`, or its `code` if the message is empty, as in an AggregateError. */
export function describeError(error: unknown): string | undefined {
  const {message, code}: NodeJS.ErrnoException = Object(error);
  return message || code;
}
