import {z} from 'zod';
import {ERROR_STATUS, type ErrorCode} from '../../models/api';

/** `unreachable` is anything but our server's own word: no answer, half of one, or a stranger's. */
export type ApiErrorCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string = code) {
    super(message);
    this.code = code;
  }
}

export function isApiError(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function throwUnreachable(cause: unknown): never {
  throw new ApiError('unreachable', String(cause));
}

const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
  }),
});

/** The body of a successful answer. Throws an `ApiError` for any other. */
export function readAnswer<Answer>(
  status: number,
  text: string,
  schema: z.ZodType<Answer>,
): Answer {
  const body = status === 204 ? null : parseJson(text);
  if (status >= 200 && status < 300) {
    const answer = schema.safeParse(body);
    return answer.success ? answer.data : throwUnreachable(answer.error);
  }
  const refusal = errorBodySchema.safeParse(body).data?.error;
  throw refusal && ERROR_STATUS[refusal.code] === status
    ? new ApiError(refusal.code, refusal.message)
    : new ApiError('unreachable', `HTTP ${status}`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    return throwUnreachable(error);
  }
}
