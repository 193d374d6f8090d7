import {readFile} from 'node:fs/promises';
import {openNodeSqlite} from '../../dev/node-sqlite';
import type {
  DatabaseFiles,
  FileStore,
  FileTransfer,
  Network,
  Notifier,
  Reminder,
  SecretStore,
  SqlDriver,
} from '../../services/ports';

/** What a phone keeps when its app is killed. */
export function createDisk() {
  return {
    databases: new Map<string, SqlDriver>(),
    files: new Map<string, Uint8Array>(),
    pickerCache: new Map<string, Uint8Array>(),
    secrets: new Map<string, string>(),
    reminders: [] as readonly Reminder[],
  };
}
type Disk = ReturnType<typeof createDisk>;

function read(files: Map<string, Uint8Array>, path: string) {
  const bytes = files.get(path);
  if (!bytes) {
    throw new Error(`No such file: ${path}`);
  }
  return bytes;
}

function transferOf(disk: Disk, beforeWrite: () => void): FileTransfer {
  async function call({url, accessToken}, init: RequestInit = {}) {
    const response = await fetch(url, {
      ...init,
      headers: {Authorization: `Bearer ${accessToken}`},
      redirect: 'manual',
    });
    return {
      status: response.status,
      contentType: response.headers.get('content-type'),
      bytes: Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    async upload(request) {
      const body = new FormData();
      for (const [name, value] of Object.entries(request.fields)) {
        body.append(name, value);
      }
      body.append(
        request.fileField,
        new Blob([read(disk.files, request.path)]),
      );
      const {bytes, ...answer} = await call(request, {method: 'POST', body});
      return {...answer, body: bytes.toString()};
    },
    async download(request) {
      const {bytes, ...answer} = await call(request);
      if (answer.status === 200 && answer.contentType?.startsWith('image/')) {
        beforeWrite();
        disk.files.set(request.path, Uint8Array.from(bytes));
      }
      return {...answer, body: ''};
    },
  };
}

/** The storage ports over a disk. `beforeWrite` throws to make a write fail. */
export function portsOf(disk: Disk, beforeWrite: () => void) {
  const writing =
    <Args extends unknown[]>(write: (...args: Args) => unknown) =>
    async (...args: Args) => {
      beforeWrite();
      await write(...args);
    };

  const databases: DatabaseFiles = {
    async open(name) {
      const driver = disk.databases.get(name) ?? openNodeSqlite();
      disk.databases.set(name, driver);
      return {query: driver.query, batch: writing(driver.batch)};
    },
    remove: writing(name => disk.databases.delete(name)),
  };

  const secrets: SecretStore = {
    read: async key => disk.secrets.get(key) ?? null,
    write: writing((key, value) => disk.secrets.set(key, value)),
    remove: writing(key => disk.secrets.delete(key)),
  };

  const files: FileStore = {
    copyIn: writing((uri, path) =>
      disk.files.set(path, read(disk.pickerCache, uri)),
    ),
    readBytes: async path => read(disk.files, path),
    readFont: async name =>
      Uint8Array.from(
        await readFile(`${__dirname}/../../assets/fonts/${name}.ttf`),
      ),
    exists: async path => disk.files.has(path),
    remove: writing(removed => {
      for (const path of disk.files.keys()) {
        if (`${path}/`.startsWith(`${removed}/`)) {
          disk.files.delete(path);
        }
      }
    }),
    uriOf: async path => `memory:///${path}`,
  };

  const notifier: Notifier = {
    permission: async () => 'granted',
    requestPermission: async () => 'granted',
    replaceAll: writing(reminders => (disk.reminders = reminders)),
    cancelAll: writing(() => (disk.reminders = [])),
  };

  return {
    databases,
    secrets,
    files,
    notifier,
    transfer: transferOf(disk, beforeWrite),
  };
}

export function createTestNetwork(isOnline = true) {
  const listeners = new Set<(isOnline: boolean) => void>();
  const watch: Network['watch'] = listener => {
    listeners.add(listener);
    listener(isOnline);
    return () => listeners.delete(listener);
  };
  return {
    watch,
    report(isOnlineNow: boolean) {
      isOnline = isOnlineNow;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}
