import type {
  FileTransfer,
  TransferAnswer,
  TransferRequest,
} from '../../../services/ports';
import {readFile, writeFile} from './files';

function send(
  {url, accessToken}: TransferRequest,
  init?: RequestInit,
): Promise<Response> {
  return fetch(url, {
    ...init,
    headers: {Authorization: `Bearer ${accessToken}`},
    cache: 'no-store',
    redirect: 'manual',
  });
}

function answerOf({status, headers}: Response, body: string): TransferAnswer {
  return {status, contentType: headers.get('Content-Type'), body};
}

export const transfer: FileTransfer = {
  async upload({fields, fileField, ...request}) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      form.append(name, value);
    }
    form.append(fileField, await readFile(request.path));
    const response = await send(request, {method: 'POST', body: form});
    return answerOf(response, await response.text());
  },

  async download(request) {
    const response = await send(request);
    const content = await response.blob();
    if (response.status === 200 && content.type.startsWith('image/')) {
      await writeFile(request.path, content);
    }
    return answerOf(response, '');
  },
};
