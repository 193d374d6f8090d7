import {z} from 'zod';
import {LANGUAGES} from './language';

export const CODE_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());
const codeSchema = z.string().length(CODE_LENGTH).regex(/^\d+$/);

/** `POST /auth/code`, answered with `{sent: true}` for known and unknown addresses alike. */
export const codeRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default('en'),
});
export const codeSentSchema = z.object({sent: z.literal(true)});

/** `POST /auth/verify` */
export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema,
});

/** `POST /auth/refresh` and `POST /auth/logout` */
export const refreshRequestSchema = z.object({
  refreshToken: z.string().min(1).max(200),
});

/** The answer to `/auth/verify` and `/auth/refresh`. */
export const grantSchema = z.object({
  accountId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Grant = z.output<typeof grantSchema>;

/** `POST /photos` is multipart: the photo record's id, then the file. */
export const PHOTO_FORM = {idField: 'id', fileField: 'file'} as const;

/** Every error that the API answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unsupported_protocol: 400,
  wrong_code: 400,
  expired_code: 400,
  unauthorized: 401,
  invalid_refresh_token: 401,
  assistant_locked: 402,
  pass_refused: 403,
  not_found: 404,
  too_large: 413,
  photo_storage_full: 413,
  unsupported_photo: 415,
  rate_limited: 429,
  internal: 500,
  mail_failed: 502,
  model_failed: 502,
  assistant_unavailable: 503,
  database_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  error: {code: ErrorCode; message: string; field?: string};
}
