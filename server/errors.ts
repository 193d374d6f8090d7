import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import type {z} from 'zod';
import {ERROR_STATUS, type ErrorBody, type ErrorCode} from '../models/api';
import {logFailure} from './logging';

interface ErrorDetails {
  field?: string;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** Thrown anywhere under a route, it becomes that route's JSON answer. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message, {cause: details.cause});
    this.code = code;
    this.details = details;
  }
}

export function parseRequest<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new ApiError('invalid_request', issue?.message ?? 'Invalid request.', {
    field: issue?.path.join('.') || undefined,
  });
}

export function refuseUnknownRoute(): never {
  throw new ApiError('not_found', 'There is no such route.');
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parser mark the caller's mistakes with a 4xx status.
  const {status = 500}: {status?: number} = Object(error);
  if (status === ERROR_STATUS.too_large) {
    return new ApiError('too_large', 'The request is too large.');
  }
  return status < 500
    ? new ApiError('invalid_request', 'The request is malformed.')
    : new ApiError('internal', 'The server failed.', {cause: error});
}

export function answerErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, {method, route}, response, _next) => {
    const failure = toApiError(error);
    const {code, message, details} = failure;
    const status = ERROR_STATUS[code];
    // The route's pattern holds nothing that the caller wrote.
    logger.info({method, route: route?.path, status}, code);
    if (status >= 500) {
      logFailure(logger, code, details.cause ?? failure);
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details.retryAfterSeconds) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    const body: ErrorBody = {error: {code, message, field: details.field}};
    response.status(status).type('json').json(body);
  };
}
