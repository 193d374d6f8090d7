import type {RequestHandler} from 'express';
import {destination, type Logger, pino} from 'pino';

/** Writes JSON lines to standard output in batches, as one write per request is costly. */
export function createLogger(): Logger {
  return pino(destination({sync: false, minLength: 4096, periodicFlush: 200}));
}

/** Leaves out the error's other properties, where libraries keep the rows and requests that failed. */
export function logFailure(logger: Logger, what: string, error: unknown): void {
  const {code, stack}: NodeJS.ErrnoException = Object(error);
  logger.error({code, stack}, what);
}

/** Logs the route's pattern, and so nothing that the caller wrote. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () =>
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - start),
      }),
    );
    next();
  };
}
