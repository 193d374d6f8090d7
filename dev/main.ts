import {once} from 'node:events';
import path from 'node:path';
import {createChatModel} from '../server/assistant/chat-model';
import {readModelSettings} from '../server/settings';
import {DEMO_EMAIL} from './addresses';
import {seedDemo} from './demo/seed-demo';
import {listenOnLoopback} from './loopback';
import {ensureDevDatabase} from './postgres';
import {createDevApi} from './server';
import {createSite, VITE_CONFIG} from './site';

const DEFAULT_PORT = 5173;
const DEFAULT_PHOTO_DIR = path.join(__dirname, '../.dev-data/photos');

async function main(): Promise<void> {
  const api = await createDevApi({
    databaseUrl: await ensureDevDatabase(),
    photoDirectory: process.env.PHOTO_DIR || DEFAULT_PHOTO_DIR,
    model: createChatModel(readModelSettings(process.env)),
    onCode: ({email, code}) =>
      console.log(`Sign-in code for ${email}: ${code}`),
  });
  await seedDemo(api, DEMO_EMAIL);

  const site = createSite(api);
  const {server, port, close} = await listenOnLoopback(
    site,
    Number(process.env.PORT || DEFAULT_PORT),
  ).catch((error: Error) => {
    throw new Error(`${error.message}\nSet PORT to a free port.`);
  });
  const {createServer} = await import('vite');
  const vite = await createServer({
    configFile: VITE_CONFIG,
    clearScreen: false,
    server: {middlewareMode: true, ws: {server}},
  });
  site.use(vite.middlewares);

  console.log(`Leadline is at http://localhost:${port}`);
  console.log(
    `Sign in with any email, or ${DEMO_EMAIL} for a full logbook. Codes are printed here.`,
  );

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await vite.close();
  await close();
  await api.close();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
