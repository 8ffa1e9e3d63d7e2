import {Router} from 'express';
import {requireCurrentEpoch, requireUser} from '../middleware/access.js';
import {accountingRouter} from './accountingRoutes.js';
import {accountRouter} from './accountRoutes.js';
import {publicRouter} from './publicRoutes.js';
import {recoveryRouter} from './recoveryRoutes.js';
import {salesRouter} from './salesRoutes.js';

export const apiRouter = Router();

apiRouter.use(publicRouter);
apiRouter.use(requireUser, requireCurrentEpoch);
apiRouter.use(accountingRouter);
apiRouter.use(salesRouter);
apiRouter.use(accountRouter);
apiRouter.use(recoveryRouter);
