import {json, Router} from 'express';
import {postActivation, postLogin} from '../controllers/authController.js';
import {getHealth} from '../controllers/healthController.js';

const parseCredentials = json({limit: '16kb'});

/** The only routes that need no token. */
export const publicRouter = Router()
  .get('/health', getHealth)
  .post('/auth/login', parseCredentials, postLogin)
  .post('/auth/activate', parseCredentials, postActivation);
