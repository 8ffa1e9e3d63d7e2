import {Router} from 'express';
import {requireCurrentEpoch, requireUser} from '../middleware/access.js';
import {parseJsonBody} from '../middleware/jsonBody.js';
import {accountingRouter} from './accountingRoutes.js';
import {accountRouter} from './accountRoutes.js';
import {publicRouter} from './publicRoutes.js';
import {recoveryRouter} from './recoveryRoutes.js';
import {salesRouter} from './salesRoutes.js';

export const apiRouter = Router();

apiRouter.use(publicRouter);
// Only a signed-in user can make the server parse a large body.
apiRouter.use(requireUser, requireCurrentEpoch, parseJsonBody);
apiRouter.use(accountingRouter);
apiRouter.use(salesRouter);
apiRouter.use(accountRouter);
apiRouter.use(recoveryRouter);
