import {Router} from 'express';
import {requireUser} from '../middleware/access.js';
import {accountingRouter} from './accountingRoutes.js';

export const apiRouter = Router();

apiRouter.use(requireUser);
apiRouter.use(accountingRouter);
