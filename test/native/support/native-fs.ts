import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {installNative} from './phone';

/** The space shows up any path that is confused with an address. */
export const SANDBOX = fs.mkdtempSync(join(tmpdir(), 'leadline phone-'));

export function putFile(path: string, content: string | Uint8Array) {
  const absolute = join(SANDBOX, path);
  fs.mkdirSync(dirname(absolute), {recursive: true});
  fs.writeFileSync(absolute, content);
  return absolute;
}

export function filesOnPhone() {
  return fs
    .readdirSync(SANDBOX, {recursive: true, encoding: 'utf8'})
    .filter(path => fs.statSync(join(SANDBOX, path)).isFile());
}

export function deleteApp() {
  fs.rmSync(SANDBOX, {recursive: true, force: true});
}

/** As strict as iOS: it replaces no file and makes no folder unasked. */
export const nativeFs = installNative('ReactNativeFs', {
  getConstants: () => ({
    CachesDirectoryPath: `${SANDBOX}/Caches`,
    DocumentDirectoryPath: `${SANDBOX}/Documents`,
    MainBundlePath: `${SANDBOX}/Bundle`,
  }),
  exists: async path => fs.existsSync(path),
  mkdir: async path => fs.mkdirSync(path, {recursive: true}),
  stat: async path => ({size: fs.statSync(path).size}),
  unlink: async path => fs.rmSync(path, {recursive: true}),
  readFile: async path => fs.readFileSync(path, 'base64'),
  readFileAssets: async path =>
    fs.readFileSync(`${SANDBOX}/apk/${path}`, 'base64'),
  writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
  copyFile: async (from, to) =>
    fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL),
  async moveFile(from, to) {
    fs.linkSync(from, to);
    fs.unlinkSync(from);
  },
});

beforeEach(() => {
  fs.mkdirSync(SANDBOX, {recursive: true});
});
afterEach(deleteApp);
