import {Router} from 'express';
import {postActivation, postLogin} from '../controllers/authController.js';
import {getHealth} from '../controllers/healthController.js';

/** The only routes that need no token. */
export const publicRouter = Router()
  .get('/health', getHealth)
  .post('/auth/login', postLogin)
  .post('/auth/activate', postActivation);
