import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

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
