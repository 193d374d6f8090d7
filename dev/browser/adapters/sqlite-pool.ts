import loadSqlite, {type SAHPoolUtil} from '@sqlite.org/sqlite-wasm';

const POOL_FOLDER = 'databases';
const RETRY_MS = 10;

/** Only a worker's file handles have this call. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{close(): void}>;
}

async function isHeld(file: WorkerFileHandle): Promise<boolean> {
  try {
    (await file.createSyncAccessHandle()).close();
    return false;
  } catch (error) {
    if ((error as DOMException).name === 'NoModificationAllowedError') {
      return true;
    }
    throw error;
  }
}

async function untilReleased(folder: FileSystemDirectoryHandle): Promise<void> {
  for await (const entry of folder.values()) {
    if (entry instanceof FileSystemDirectoryHandle) {
      await untilReleased(entry);
    } else {
      while (await isHeld(entry as WorkerFileHandle)) {
        await new Promise(resolve => setTimeout(resolve, RETRY_MS));
      }
    }
  }
}

/** After a reload, the old page's worker can hold the files a moment longer, which would fail the pool. */
export async function openPool(): Promise<SAHPoolUtil> {
  const [sqlite] = await Promise.all([
    loadSqlite(),
    navigator.storage
      .getDirectory()
      .then(root => root.getDirectoryHandle(POOL_FOLDER, {create: true}))
      .then(untilReleased),
  ]);
  return sqlite.installOpfsSAHPoolVfs({directory: POOL_FOLDER});
}
