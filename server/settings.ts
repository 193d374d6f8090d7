import {z} from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_CONTEXT_TOKENS = 4096;

const modelSettingsSchema = z
  .object({
    MODEL_URL: z
      .url({
        protocol: /^https?$/,
        error: 'must be an http:// or https:// address',
      })
      .optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_KEY: z.string().optional(),
    MODEL_CONTEXT: z.coerce
      .number('must be a number of tokens')
      .min(MIN_CONTEXT_TOKENS, `must be ${MIN_CONTEXT_TOKENS} or more`)
      .default(MIN_CONTEXT_TOKENS),
  })
  .refine(({MODEL_URL, MODEL_NAME}) => !MODEL_URL || MODEL_NAME, {
    path: ['MODEL_NAME'],
  });
export type ModelSettings = z.output<typeof modelSettingsSchema>;

const settingsSchema = modelSettingsSchema.safeExtend({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// address',
  }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an email address'),
  TOKEN_SECRET: z
    .string()
    .min(
      MIN_SECRET_LENGTH,
      `must have ${MIN_SECRET_LENGTH} characters or more`,
    ),
  PHOTO_DIR: z.string(),
  HOST: z.string().optional(),
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUST_PROXY: z.coerce
    .number('must be the number of proxies in front of the server')
    .int()
    .min(0)
    .default(0),
});
export type Settings = z.output<typeof settingsSchema>;

/** Throws one message that names every wrong setting and repeats no value. */
function read<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(given);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return `${name} ${name in given ? message : 'is not set'}.`;
  });
  throw new Error(problems.join('\n'));
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return read(settingsSchema, environment);
}

export function readModelSettings(
  environment: NodeJS.ProcessEnv,
): ModelSettings {
  return read(modelSettingsSchema, environment);
}
