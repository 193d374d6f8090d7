import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {createInbox, type Inbox} from '../../dev/inbox';
import {createThrowawayDatabase} from '../../dev/postgres';
import {createApiClient} from './api-client';

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type ServerProcess = Awaited<ReturnType<Deployment['start']>>;

const ROOT = path.join(__dirname, '../..');

export const BUILT_SERVER = ['dist/server/main.js'];
export const SOURCE_SERVER = ['--import', 'tsx', 'server/main.ts'];
/** The SMTP listener refuses this recipient, and quotes it as Postfix does. */
export const REJECTED_EMAIL = 'no-mailbox@example.com';

export async function buildServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build'], {cwd: ROOT});
}

async function listenForMail(inbox: Inbox) {
  const senders: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, _session, done) =>
      done(
        address === REJECTED_EMAIL
          ? new Error(`<${address}>: user unknown`)
          : null,
      ),
    async onData(stream, {envelope}, done) {
      const {from, subject = '', text = ''} = await simpleParser(stream);
      senders.push(String(from?.text));
      await inbox.send({to: envelope.rcptTo[0]!.address, subject, text});
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    senders,
    close: () => new Promise<void>(resolve => smtp.close(() => resolve())),
  };
}

/** A database, a photo directory and an SMTP listener, for production processes on loopback. */
export async function createDeployment() {
  const inbox = createInbox();
  const database = await createThrowawayDatabase();
  const smtp = await listenForMail(inbox);
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Leadline <hello@example.com>',
    TOKEN_SECRET: 'a long secret that only the tests use',
    PHOTO_DIR: await mkdtemp(path.join(tmpdir(), 'leadline-photos-')),
    HOST: '127.0.0.1',
    PORT: '0',
  };
  const launched: Array<{stop(signal: NodeJS.Signals): Promise<unknown>}> = [];

  function launch(nodeArguments: string[], overrides = {}) {
    const child = spawn(process.execPath, nodeArguments, {
      cwd: ROOT,
      env: {...process.env, ...settings, ...overrides},
    });
    let output = '';
    child.stdout.on('data', text => (output += text));
    child.stderr.on('data', text => (output += text));
    const exited = once(child, 'close').then(([code]) => ({code, output}));
    const stop = (signal: NodeJS.Signals) => {
      child.kill(signal);
      return exited;
    };
    launched.push({stop});
    return {child, exited, stop};
  }

  return {
    settings,
    senders: smtp.senders,
    launch,
    /** Resolves once the process has logged its port. */
    async start(nodeArguments: string[], overrides = {}) {
      const {child, exited, stop} = launch(nodeArguments, overrides);
      const [firstOutput] = await Promise.race([
        once(child.stdout, 'data'),
        exited.then(({output}) => Promise.reject(new Error(output))),
      ]);
      const port = String(firstOutput).match(/"port":(\d+)/)![1];
      return {
        ...createApiClient(`http://127.0.0.1:${port}`, inbox),
        pid: child.pid!,
        stop,
      };
    },
    async close() {
      await Promise.all(launched.map(({stop}) => stop('SIGKILL')));
      await smtp.close();
      await database.drop();
      await rm(settings.PHOTO_DIR, {recursive: true, force: true});
    },
  };
}
