import express from 'express';
import {strictTransportSecurity, xContentTypeOptions} from 'helmet';
import {rejectUnknownRoute, sendError} from './middleware/errors.js';
import {logRequest} from './middleware/requestLog.js';
import {apiRouter} from './routes/index.js';

/** `context` is `{config, database, logger}`; services take it first. */
export function createApp(context) {
  const app = express();
  app.request.context = context;
  app.set('trust proxy', context.config.trustProxy);
  app.disable('x-powered-by');
  app.disable('etag');

  app.use(logRequest);
  app.use(strictTransportSecurity(), xContentTypeOptions());
  app.use((request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(apiRouter);
  app.use(rejectUnknownRoute);
  app.use(sendError);
  return app;
}
