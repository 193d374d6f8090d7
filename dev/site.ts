import path from 'node:path';
import express, {type Express, json, type RequestHandler} from 'express';
import {emailSchema} from '../models/api';
import {AIRPLANE_COOKIE, API_PATH} from './addresses';
import {seedDemo} from './demo/seed-demo';
import type {DevApi} from './server';

export const VITE_CONFIG = path.join(__dirname, 'browser/vite.config.mjs');

const hangUpInAirplaneMode: RequestHandler = (request, _response, next) => {
  if (
    request.headers.cookie?.includes(AIRPLANE_COOKIE) &&
    !request.path.startsWith('/dev/')
  ) {
    request.socket.destroy();
  } else {
    next();
  }
};

/** The API as the browser entry reaches it. The caller adds the page. */
export function createSite(api: DevApi): Express {
  return express()
    .post(`${API_PATH}/dev/demo`, json(), async (request, response) => {
      await seedDemo(api, emailSchema.parse(request.body.email));
      response.sendStatus(204);
    })
    .use(API_PATH, hangUpInAirplaneMode, api.app);
}
