import {Router} from 'express';
import {requireUser} from '../middleware/access.js';

export const apiRouter = Router();

apiRouter.use(requireUser);
