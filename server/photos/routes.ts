import {rm} from 'node:fs/promises';
import {type RequestHandler, Router} from 'express';
import multer, {diskStorage, MulterError} from 'multer';
import {z} from 'zod';
import {PHOTO_FORM} from '../../models/api';
import {recordId} from '../../models/fields';
import {accountOf} from '../auth/require-account';
import type {ServerContext} from '../context';
import {ApiError, parseRequest} from '../errors';
import {KIB} from '../limits';
import {findPhoto, photoNotFound, storePhoto} from './photo-store';

const formSchema = z.object({[PHOTO_FORM.idField]: recordId});

function malformedForm(): ApiError {
  return new ApiError(
    'invalid_request',
    'Send a multipart form with an id and one file.',
  );
}

/** Spools the upload to a temporary file, so that slow senders hold no memory. */
function receiveFile(maxBytes: number): RequestHandler {
  const receive = multer({
    storage: diskStorage({}),
    limits: {fileSize: maxBytes, files: 1, fields: 8, fieldSize: KIB},
  }).single(PHOTO_FORM.fileField);

  function explain(error: Error): Error {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      return new ApiError(
        'too_large',
        `A photo may have ${maxBytes} bytes at most.`,
      );
    }
    const isDiskFailure = 'syscall' in error;
    return isDiskFailure ? error : malformedForm();
  }
  return (request, response, next) =>
    receive(request, response, (error: unknown) =>
      next(error ? explain(error as Error) : undefined),
    );
}

export function photoRoutes(context: ServerContext): Router {
  return Router()
    .post(
      '/photos',
      receiveFile(context.limits.photoBytes),
      async ({body, file}, response) => {
        if (!file) {
          throw malformedForm();
        }
        try {
          const {id} = parseRequest(formSchema, body);
          const anchor = await storePhoto(
            context,
            accountOf(response).id,
            id,
            file.path,
          );
          response.json({remoteUrl: `/photos/${id}`, anchor});
        } finally {
          await rm(file.path, {force: true});
        }
      },
    )
    .get('/photos/:id', async ({params: {id}}, response, next) => {
      if (!recordId.safeParse(id).success) {
        throw photoNotFound();
      }
      const {file, contentType} = await findPhoto(
        context,
        accountOf(response).id,
        id,
      );
      response.sendFile(
        file,
        {headers: {'Content-Type': contentType}, dotfiles: 'allow'},
        (error?: NodeJS.ErrnoException) => {
          if (error && error.code !== 'ECONNABORTED') {
            next(error.code === 'ENOENT' ? photoNotFound() : error);
          }
        },
      );
    });
}
