import {readFileSync, writeFileSync} from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {filesOnPhone, nativeFs, putFile} from './support/native-fs';
import {startApp} from './support/native-modules';
import {runAsAndroid} from './support/phone';

const BYTES = new Uint8Array([255, 216, 0, 128]);
const picked = (content = BYTES) =>
  pathToFileURL(putFile('tmp/żółw 100%.jpg', content)).href;

test('a file is copied in, over an older one, and kept out of backups', async () => {
  const mkdir = jest.spyOn(nativeFs, 'mkdir');
  const {files} = startApp();
  await files.copyIn(picked(new Uint8Array([1])), 'ana/photos/1');
  await files.copyIn(picked(), 'ana/photos/1');

  expect(await files.readBytes('ana/photos/1')).toEqual(BYTES);
  const shown = readFileSync(fileURLToPath(await files.uriOf('ana/photos/1')));
  expect([...shown]).toEqual([...BYTES]);
  expect(mkdir).toHaveBeenCalledWith(expect.stringMatching(/ana\/photos$/), {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a copy that breaks off leaves nothing', async () => {
  jest.spyOn(nativeFs, 'copyFile').mockImplementation(async (_, to) => {
    writeFileSync(to, 'half');
    throw new Error('No space left');
  });
  await expect(startApp().files.copyIn('file:///a', 'a')).rejects.toThrow(
    'space',
  );
  expect(filesOnPhone()).toEqual([]);
});

test('removing takes a whole folder, and a missing one is no error', async () => {
  const {files} = startApp();
  await files.copyIn(picked(), 'ana/1');
  await files.copyIn(picked(), 'ben/1');
  await files.remove('ana');
  await files.remove('ana');
  expect(await files.exists('ana/1')).toBe(false);
  expect(await files.exists('ben/1')).toBe(true);
});

test('a file that cannot be removed is reported', async () => {
  const {files} = startApp();
  await files.copyIn(picked(), 'ana/1');
  jest.spyOn(nativeFs, 'unlink').mockRejectedValue(new Error('Busy'));
  await expect(files.remove('ana')).rejects.toThrow('Busy');
});

test.each([
  ['iOS', 'Bundle', () => {}],
  ['Android', 'apk/fonts', runAsAndroid],
])('fonts on %s are read from %s', async (_, folder, choosePlatform) => {
  choosePlatform();
  putFile(`${folder}/SourceSans3-Bold.ttf`, BYTES);
  expect(await startApp().files.readFont('SourceSans3-Bold')).toEqual(BYTES);
});
