import {writeFileSync} from 'node:fs';
import {DeviceEventEmitter} from 'react-native';
import {filesOnPhone, putFile} from './support/native-fs';
import {native, startApp} from './support/native-modules';

const {cancelRequest, fetchBlob, fetchBlobForm} = native.blobUtil;
const REQUEST = {url: 'https://api.test/photos', accessToken: 't', path: 'a/1'};
const UPLOAD = {...REQUEST, fields: {id: '1'}, fileField: 'file'};
const STORED = 'Documents/leadline/files/a/1';

/** As on Android: status and headers come in an event, not with the result. */
function answering(status, headers, body, failure = null) {
  return ({path}, taskId, _method, _url, _headers, _form, done) =>
    setImmediate(() => {
      DeviceEventEmitter.emit('ReactNativeBlobUtilState', {
        taskId,
        status,
        headers,
      });
      if (path) {
        writeFileSync(path, body);
      }
      done(failure, path ? 'path' : 'utf8', path ?? body);
    });
}

test('an upload sends the fields before the file, and follows no redirect', async () => {
  const path = putFile(STORED, 'jpeg');
  fetchBlobForm.mockImplementation(
    answering(413, {'Content-Type': 'application/json'}, '{}'),
  );

  expect(await startApp().transfer.upload(UPLOAD)).toEqual({
    status: 413,
    contentType: 'application/json',
    body: '{}',
  });
  const [options, , ...sent] = fetchBlobForm.mock.lastCall;
  expect(options.followRedirect).toBe(false);
  expect(sent.slice(0, 4)).toEqual([
    'POST',
    REQUEST.url,
    {Authorization: 'Bearer t', 'Content-Type': 'multipart/form-data'},
    [
      {name: 'id', data: '1'},
      {
        name: 'file',
        filename: 'photo',
        data: `ReactNativeBlobUtil-file://${path}`,
      },
    ],
  ]);
});

test('a missing file is not sent as an empty one', async () => {
  await expect(startApp().transfer.upload(UPLOAD)).rejects.toThrow('no file');
  expect(fetchBlobForm).not.toHaveBeenCalled();
});

test.each([
  ['a photo', 200, 'image/jpeg', [STORED]],
  ["a hotel's login page", 200, 'text/html', []],
  ['an answer of no type', 200, null, []],
  ['a redirect', 302, 'image/gif', []],
  ['a refusal', 401, 'application/json', []],
])('downloading %s', async (_, status, contentType, left) => {
  const headers = contentType ? {'content-type': contentType} : {};
  fetchBlob.mockImplementation(answering(status, headers, 'content'));

  const answer = await startApp().transfer.download(REQUEST);
  expect(answer).toEqual({status, contentType, body: ''});
  expect(filesOnPhone()).toEqual(left);
  expect(fetchBlob.mock.lastCall[0].followRedirect).toBe(false);
});

test('a download that breaks off leaves nothing', async () => {
  fetchBlob.mockImplementation(
    answering(
      200,
      {'Content-Type': 'image/png'},
      'half',
      'Download interrupted.',
    ),
  );
  await expect(startApp().transfer.download(REQUEST)).rejects.toThrow(
    'interrupted',
  );
  expect(filesOnPhone()).toEqual([]);
});

test('a download that matches its Content-Length is stored', async () => {
  const headers = {'Content-Type': 'image/png', 'Content-Length': '8'};
  fetchBlob.mockImplementation(answering(200, headers, '12345678'));

  await startApp().transfer.download(REQUEST);
  expect(filesOnPhone()).toEqual([STORED]);
});

test('a download that a full disk truncated is rejected', async () => {
  const headers = {'Content-Type': 'image/png', 'Content-Length': '8'};
  fetchBlob.mockImplementation(answering(200, headers, '1234'));

  await expect(startApp().transfer.download(REQUEST)).rejects.toThrow(
    'has 4 bytes, but Content-Length is 8',
  );
  expect(filesOnPhone()).toEqual([]);
});

test('a slow transfer goes on, and one that stalls for a minute is given up', async () => {
  jest.useFakeTimers();
  const outcome = startApp()
    .transfer.download(REQUEST)
    .catch(error => error.message);
  for (const written of [1, 2, 3]) {
    await jest.advanceTimersByTimeAsync(50_000);
    const taskId = fetchBlob.mock.lastCall[1];
    DeviceEventEmitter.emit('ReactNativeBlobUtilProgress', {taskId, written});
  }
  expect(cancelRequest).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(60_000);
  expect(await outcome).toBe('canceled');
  expect(cancelRequest).toHaveBeenCalledTimes(1);
});
