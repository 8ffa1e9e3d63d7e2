import {json, Router} from 'express';
import {requireCurrentEpoch, requireUser} from '../middleware/access.js';
import {accountingRouter} from './accountingRoutes.js';
import {accountRouter} from './accountRoutes.js';
import {publicRouter} from './publicRoutes.js';
import {recoveryRouter} from './recoveryRoutes.js';
import {salesRouter} from './salesRoutes.js';

export const apiRouter = Router();

apiRouter.use(publicRouter);
// Parsed JSON can take 20 times its size, so it must not wait for the session query.
apiRouter.use(requireUser, requireCurrentEpoch, json({limit: '1mb'}));
apiRouter.use(accountingRouter);
apiRouter.use(salesRouter);
apiRouter.use(accountRouter);
apiRouter.use(recoveryRouter);
