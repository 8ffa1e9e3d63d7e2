import {Router} from 'express';
import {
  postConnectionTest,
  postRefresh,
  putConnection,
} from '../controllers/accountingController.js';
import {requireAdmin} from '../middleware/access.js';

export const accountingRouter = Router()
  .put('/company/accounting', requireAdmin, putConnection)
  .post('/company/accounting/test', requireAdmin, postConnectionTest)
  .post('/company/accounting/refresh', postRefresh);
