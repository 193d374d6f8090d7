import {once} from 'node:events';
import {access, constants, mkdir} from 'node:fs/promises';
import {createServer, type Server} from 'node:http';
import {pino} from 'pino';
import {SECOND_MS} from '../models/calendar';
import {createApp} from './app';
import {createChatModel} from './assistant/chat-model';
import type {ServerContext} from './context';
import {checkEncoding, createPool} from './database';
import {DEFAULT_LIMITS} from './limits';
import {describeError} from './logging';
import {createSmtpMailer} from './mail/mailer';
import {migrate} from './migrate';
import {restrictImageLibrary} from './photos/clean-image';
import {readSettings, type Settings} from './settings';
import {sweepHourly} from './sweep';

const SHUTDOWN_GRACE_MS = 20 * SECOND_MS;
const IDLE_CHECK_MS = 100;

function rejectSetting(setting: string): (error: unknown) => never {
  return error => {
    throw new Error(`${setting} cannot be used: ${describeError(error)}`);
  };
}

async function prepareContext(settings: Settings): Promise<ServerContext> {
  const logger = pino();
  await mkdir(settings.PHOTO_DIR, {recursive: true})
    .then(() => access(settings.PHOTO_DIR, constants.W_OK))
    .catch(rejectSetting('PHOTO_DIR'));
  await migrate(settings.DATABASE_URL, logger).catch(
    rejectSetting('DATABASE_URL'),
  );
  const pool = createPool(settings.DATABASE_URL, logger);
  await checkEncoding(pool).catch(rejectSetting('DATABASE_URL'));
  return {
    pool,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    model: createChatModel(settings),
    photoDirectory: settings.PHOTO_DIR,
    secret: settings.TOKEN_SECRET,
    limits: DEFAULT_LIMITS,
    now: Date.now,
    logger,
  };
}

/** Takes no new requests, and gives those under way time to finish. */
async function drain(server: Server): Promise<void> {
  const idleCheck = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_MS,
  );
  const deadline = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_GRACE_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(deadline);
}

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const context = await prepareContext(settings);
  restrictImageLibrary();

  const app = createApp(context).set('trust proxy', settings.TRUST_PROXY);
  const server = createServer(app).listen(settings.PORT, settings.HOST);
  await once(server, 'listening').catch(rejectSetting('HOST or PORT'));

  const stopping = new AbortController();
  process.on('SIGINT', () => stopping.abort());
  process.on('SIGTERM', () => stopping.abort());
  context.logger.info(server.address(), 'listening');

  await Promise.all([
    sweepHourly(context, stopping.signal),
    once(stopping.signal, 'abort').then(() => drain(server)),
  ]);
  await context.pool.end();
  context.logger.info('stopped');
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
