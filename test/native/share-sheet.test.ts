import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {fileURLToPath} from 'node:url';
import {filesOnPhone} from './support/native-fs';
import {native, startApp} from './support/native-modules';

const {open} = native.share;
const CSV = {name: 'dives.csv', mimeType: 'text/csv', content: '\uFEFFŁódź 🐠'};
const PDF = {
  name: 'Дахаб / Шарм #2.pdf',
  mimeType: 'application/pdf',
  content: new Uint8Array([37, 0, 255]),
};

beforeEach(() => {
  jest.useFakeTimers();
  open.mockResolvedValue({success: true});
});

test('hands over text and bytes under their names', async () => {
  expect(await startApp().shareSheet.share([CSV, PDF])).toBe('shared');
  const paths = open.mock.lastCall[0].urls.map(url => fileURLToPath(url));
  expect(paths.map(path => [basename(path), readFileSync(path)])).toEqual([
    ['dives.csv', Buffer.from(CSV.content)],
    ['Дахаб - Шарм #2.pdf', Buffer.from(PDF.content)],
  ]);
});

test('closing the sheet is no error', async () => {
  open.mockResolvedValue({success: false, message: 'CANCELED'});
  expect(await startApp().shareSheet.share([CSV])).toBe('cancelled');
});

test('the receiving app has ten minutes to read the files', async () => {
  await startApp().shareSheet.share([PDF]);
  await jest.advanceTimersByTimeAsync(9 * 60_000);
  expect(filesOnPhone()).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(filesOnPhone()).toEqual([]);
});

test('files left by a closed app go at the next start', async () => {
  await startApp().shareSheet.share([PDF]);
  await startApp().shareSheet.share([CSV]);
  expect(filesOnPhone().map(path => basename(path))).toEqual([CSV.name]);
});
