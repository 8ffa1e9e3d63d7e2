import compression from 'compression';
import {Router} from 'express';
import {putClient, putClientLocation} from '../controllers/clientController.js';
import {postOrder, postOrderCancel} from '../controllers/orderController.js';
import {putPlan} from '../controllers/planController.js';
import {postCheckIn, putRoute} from '../controllers/routeController.js';
import {getSync} from '../controllers/syncController.js';
import {requireSupervisor} from '../middleware/access.js';

const compressResponse = compression({threshold: 512});

export const salesRouter = Router()
  .get('/sync', compressResponse, getSync)
  .post('/orders', postOrder)
  .post('/orders/:id/cancel', postOrderCancel)
  .put('/clients/:id', putClient)
  .put('/clients/:id/location', requireSupervisor, putClientLocation)
  .post('/checkins', postCheckIn)
  .put('/routes/:id', requireSupervisor, putRoute)
  .put('/plans/:id', requireSupervisor, putPlan);
