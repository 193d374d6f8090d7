import {exists, stat} from '@dr.pogodin/react-native-fs';
import BlobUtil, {
  type FetchBlobResponse,
  type ReactNativeBlobUtilResponseInfo,
  type StatefulPromise,
} from 'react-native-blob-util';
import type {FileTransfer, TransferAnswer} from '../services/ports';
import {moveIntoStore, storedPath} from './file-system';
import type {Scratch} from './scratch';

const STALL_MS = 60_000;

/** A redirect could take the token, or a card photo, to a hotel's login page. */
const OPTIONS = {followRedirect: false, timeout: STALL_MS};

/** On Android the library's timeout covers neither a download nor the sending of a body. */
function cancelOnStall(
  task: StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  const cancelLater = () => setTimeout(() => task.cancel(), STALL_MS);
  let timer = cancelLater();
  const onProgress = () => {
    clearTimeout(timer);
    timer = cancelLater();
  };
  return task
    .progress(onProgress)
    .uploadProgress(onProgress)
    .finally(() => clearTimeout(timer));
}

/** `name` must be in lower case. */
function getHeader(response: FetchBlobResponse, name: string): string | null {
  const headers = Object.entries<string>(response.info().headers);
  return headers.find(([key]) => key.toLowerCase() === name)?.[1] ?? null;
}

function toAnswer(response: FetchBlobResponse, body: string): TransferAnswer {
  // The status and headers arrive in a separate event, which the library does not await.
  const {status}: Partial<ReactNativeBlobUtilResponseInfo> = response.info();
  if (status === undefined) {
    throw new Error('The response has no HTTP status.');
  }
  return {status, contentType: getHeader(response, 'content-type'), body};
}

/** On iOS the library ignores write errors, so a full disk truncates the file silently. */
async function assertFileComplete(
  response: FetchBlobResponse,
  path: string,
): Promise<void> {
  const contentLength = getHeader(response, 'content-length');
  const {size} = await stat(path);
  if (contentLength !== null && size !== Number(contentLength)) {
    throw new Error(
      `The downloaded file has ${size} bytes, but Content-Length is ${contentLength}.`,
    );
  }
}

export function createTransfer(scratch: Scratch): FileTransfer {
  return {
    async upload({url, accessToken, path, fields, fileField}) {
      // Android would send an empty part in its place.
      if (!(await exists(storedPath(path)))) {
        throw new Error(`There is no file at ${path}.`);
      }
      const response = await cancelOnStall(
        BlobUtil.config(OPTIONS).fetch(
          'POST',
          url,
          {
            Authorization: `Bearer ${accessToken}`,
            'Content-Type': 'multipart/form-data',
          },
          [
            ...Object.entries(fields).map(([name, data]) => ({name, data})),
            {
              name: fileField,
              filename: 'photo',
              data: BlobUtil.wrap(storedPath(path)),
            },
          ],
        ),
      );
      return toAnswer(response, await response.text());
    },

    // The library writes any answer to the file, a cut-off one or an error page too.
    download: ({url, accessToken, path}) =>
      scratch.withFolder(async folder => {
        const received = `${folder}/download`;
        const response = await cancelOnStall(
          BlobUtil.config({...OPTIONS, path: received}).fetch('GET', url, {
            Authorization: `Bearer ${accessToken}`,
            // Without compression, Content-Length equals the file size.
            'Accept-Encoding': 'identity',
          }),
        );
        const answer = toAnswer(response, '');
        if (
          answer.status === 200 &&
          /^image\//i.test(answer.contentType ?? '')
        ) {
          await assertFileComplete(response, received);
          await moveIntoStore(received, path);
        }
        return answer;
      }),
  };
}
