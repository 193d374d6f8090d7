import {z} from 'zod';
import {ERROR_STATUS, PHOTO_FORM} from '../../models/api';
import type {FileTransfer} from '../ports';
import type {ApiClient} from './api-client';
import {ApiError, readAnswer, throwUnreachable} from './api-error';

const uploadedSchema = z.object({remoteUrl: z.string(), anchor: z.string()});

export interface PhotoApi {
  /** Returns the commit's anchor. Safe to repeat: the server keeps one file for each id. */
  upload(id: string, path: string): Promise<string>;
  /** False when the server has no such file, or not yet. */
  download(id: string, path: string): Promise<boolean>;
}

export function createPhotoApi(
  api: ApiClient,
  transfer: FileTransfer,
): PhotoApi {
  return {
    upload: (id, path) =>
      api.authorized('/photos', async target => {
        const {status, body} = await transfer
          .upload({
            ...target,
            path,
            fields: {[PHOTO_FORM.idField]: id},
            fileField: PHOTO_FORM.fileField,
          })
          .catch(throwUnreachable);
        return readAnswer(status, body, uploadedSchema).anchor;
      }),

    download: (id, path) =>
      api.authorized(`/photos/${id}`, async target => {
        const {status, contentType} = await transfer
          .download({...target, path})
          .catch(throwUnreachable);
        if (status === 200 && contentType?.startsWith('image/')) {
          return true;
        }
        if (status === ERROR_STATUS.not_found) {
          return false;
        }
        throw new ApiError(
          status === ERROR_STATUS.unauthorized ? 'unauthorized' : 'unreachable',
        );
      }),
  };
}
