import {randomUUID} from 'node:crypto';
import {Router} from 'express';
import multer from 'multer';
import {PHOTO_FORM} from '../../models/api';
import {isDeleted, parentIdOf} from '../../models/sync/fields';
import {ApiError} from '../../server/errors';
import {DEFAULT_LIMITS} from '../../server/limits';
import {cleanImage, throwUnsupported} from '../../server/photos/clean-image';
import {photoNotFound} from '../../server/photos/photo-store';
import {type FakeAccount, fakeAccountOf} from './state';

function isHidden({records}: FakeAccount, id: string): boolean {
  const {record} = records.get(id)!;
  const parent = records.get(parentIdOf(record)!)?.record;
  return isDeleted(record) || Boolean(parent && isDeleted(parent));
}

export function fakePhotoRoutes(): Router {
  return Router()
    .post(
      '/photos',
      multer().single(PHOTO_FORM.fileField),
      async ({body, file}, response) => {
        if (!file) {
          throw new ApiError('invalid_request', 'The file is missing.');
        }
        const {records, photos, anchors} = fakeAccountOf(response);
        const id = body[PHOTO_FORM.idField];
        if (records.get(id)?.record.type !== 'photo') {
          throw photoNotFound();
        }
        const {format, encoder} = await cleanImage(
          file.buffer,
          DEFAULT_LIMITS.photoPixels,
        );
        photos.set(id, {
          format,
          content: await encoder.toBuffer().catch(throwUnsupported),
        });
        const anchor = randomUUID();
        anchors.push(anchor);
        response.json({remoteUrl: `/photos/${id}`, anchor});
      },
    )
    .get('/photos/:id', ({params: {id}}, response) => {
      const account = fakeAccountOf(response);
      const photo = account.photos.get(id);
      if (!photo || isHidden(account, id)) {
        throw photoNotFound();
      }
      response.type(photo.format).send(photo.content);
    });
}
