import express, {type Express, json, Router} from 'express';
import {pino} from 'pino';
import {z} from 'zod';
import {emailSchema} from '../models/api';
import {HOUR_MS} from '../models/calendar';
import type {Edit} from '../models/sync/edits';
import {ensureAccount} from '../server/accounts/accounts';
import {createApp} from '../server/app';
import type {TravelModel} from '../server/assistant/ports';
import type {ServerContext} from '../server/context';
import {createPool} from '../server/database';
import {answerErrors, ApiError, parseRequest} from '../server/errors';
import {DEFAULT_LIMITS, type Limits, MIB} from '../server/limits';
import {migrate} from '../server/migrate';
import {storePhoto} from '../server/photos/photo-store';
import {ageFreeDay} from './assistant/age-free-day';
import {localPassVerifier} from './assistant/local-pass-verifier';
import {standInModel} from './assistant/stand-in-model';
import {createInbox, type Inbox, type InboxMail} from './inbox';
import {seedAccount} from './seed';

interface DevApiOptions {
  databaseUrl: string;
  photoDirectory: string;
  model?: TravelModel;
  onCode?: (mail: InboxMail) => void;
}

export interface DevApi {
  app: Express;
  /** Creates the account if needed, and returns its id. */
  seed(email: string, edits: readonly Edit[]): Promise<string>;
  hasRecords(email: string): Promise<boolean>;
  /** Stores the JPEG or PNG of a photo record that has been seeded. */
  storePhoto(email: string, id: string, image: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

const ROOMY_RATE = {count: 1_000_000, perMs: HOUR_MS};

/** On one machine, every sign-in comes from the same address. */
export const DEV_LIMITS: Limits = {
  ...DEFAULT_LIMITS,
  codesPerAddress: ROOMY_RATE,
  codesPerIp: ROOMY_RATE,
};

const inboxQuerySchema = z.object({email: z.string().optional()});
const seedSchema = z.object({
  email: emailSchema,
  edits: z.array(z.custom<Edit>()),
});

function devRoutes(context: ServerContext, inbox: Inbox): Router {
  return Router()
    .get('/inbox', (request, response) => {
      response.json(
        inbox.list(parseRequest(inboxQuerySchema, request.query).email),
      );
    })
    .post('/seed', json({limit: 64 * MIB}), async (request, response) => {
      const {email, edits} = parseRequest(seedSchema, request.body);
      const accountId = await seedAccount(context, email, edits).catch(
        (error: Error) => {
          throw new ApiError('invalid_request', error.message);
        },
      );
      response.json({accountId});
    })
    .post('/age-free-day', json(), async (request, response) => {
      await ageFreeDay(context, parseRequest(emailSchema, request.body?.email));
      response.sendStatus(204);
    })
    .use(answerErrors(context.logger));
}

/** The real API, with stand-ins for SMTP, the model and the store, and a way to fill an account. */
export async function createDevApi({
  databaseUrl,
  photoDirectory,
  model = standInModel,
  onCode,
}: DevApiOptions): Promise<DevApi> {
  const logger = pino({level: 'warn'});
  await migrate(databaseUrl, logger);
  const inbox = createInbox(onCode);
  const pool = createPool(databaseUrl, logger);
  const context: ServerContext = {
    pool,
    mailer: inbox,
    model,
    passVerifier: localPassVerifier,
    photoDirectory,
    secret: 'a secret for development only',
    limits: DEV_LIMITS,
    now: Date.now,
    logger,
  };
  const accountFor = (email: string) => ensureAccount(pool, email, Date.now());

  return {
    app: express()
      .use('/dev', devRoutes(context, inbox))
      .use(createApp(context)),
    seed: (email, edits) => seedAccount(context, email, edits),
    hasRecords: async email => (await accountFor(email)).recordCount > 0,
    storePhoto: async (email, id, image) => {
      await storePhoto(context, (await accountFor(email)).id, id, image);
    },
    close: () => pool.end(),
  };
}
