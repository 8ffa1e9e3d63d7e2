import {Router} from 'express';
import {
  putClientCopy,
  putOrderCopy,
  putPlanCopy,
  putRouteCopy,
} from '../controllers/recoveryController.js';
import {requireSupervisor} from '../middleware/access.js';

export const recoveryRouter = Router()
  .put('/recovery/clients/:id', putClientCopy)
  .put('/recovery/orders/:id', putOrderCopy)
  .put('/recovery/plans/:id', requireSupervisor, putPlanCopy)
  .put('/recovery/routes/:id', putRouteCopy);
