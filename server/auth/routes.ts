import {json, Router} from 'express';
import {
  codeRequestSchema,
  refreshRequestSchema,
  verifyRequestSchema,
} from '../../models/api';
import type {ServerContext} from '../context';
import {parseRequest} from '../errors';
import {KIB} from '../limits';
import {allowanceOf} from '../rate-limiter';
import {redeemCode, sendCode} from './codes';
import {refresh, signIn, signOut} from './tokens';

export function authRoutes(context: ServerContext): Router {
  const body = json({limit: 4 * KIB});
  return Router()
    .post('/auth/code', body, async (request, response) => {
      const {email, language} = parseRequest(codeRequestSchema, request.body);
      await allowanceOf(context, 'codesPerIp', String(request.ip)).spend();
      await sendCode(context, email, language);
      response.json({sent: true});
    })
    .post('/auth/verify', body, async (request, response) => {
      const {email, code} = parseRequest(verifyRequestSchema, request.body);
      await redeemCode(context, email, code);
      response.json(await signIn(context, email));
    })
    .post('/auth/refresh', body, async (request, response) => {
      const {refreshToken} = parseRequest(refreshRequestSchema, request.body);
      response.json(await refresh(context, refreshToken));
    })
    .post('/auth/logout', body, async (request, response) => {
      const {refreshToken} = parseRequest(refreshRequestSchema, request.body);
      await signOut(context, refreshToken);
      response.status(204).end();
    });
}
