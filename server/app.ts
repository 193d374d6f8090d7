import express, {type Express} from 'express';
import {strictTransportSecurity, xContentTypeOptions} from 'helmet';
import {accountRoutes} from './accounts/routes';
import {assistantRoutes} from './assistant/routes';
import {requireAccount} from './auth/require-account';
import {authRoutes} from './auth/routes';
import type {ServerContext} from './context';
import {query} from './database';
import {answerErrors, refuseUnknownRoute} from './errors';
import {photoRoutes} from './photos/routes';
import {syncRoutes} from './sync/routes';

export function createApp(context: ServerContext): Express {
  const app = express();
  // No answer is cached, so hashing each one would be wasted.
  app.disable('etag');
  app.disable('x-powered-by');
  // Helmet's other headers protect web pages, and this server has none.
  app.use(strictTransportSecurity(), xContentTypeOptions());
  // iOS would write responses to its URL cache, which a sign-out does not clear.
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await query(context.pool, 'SELECT 1');
    response.json({ok: true});
  });
  // A request that falls through a router waits for the next event loop turn.
  app.post('/auth/:action', authRoutes(context));

  // Every route below this line is private.
  app.use(requireAccount(context));
  app.use(syncRoutes(context));
  app.use(photoRoutes(context));
  app.use(assistantRoutes(context));
  app.use(accountRoutes(context));

  app.use(refuseUnknownRoute, answerErrors(context.logger));
  return app;
}
