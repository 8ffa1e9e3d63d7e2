import {Router} from 'express';
import {postLogout, putPassword} from '../controllers/authController.js';
import {patchCompany} from '../controllers/companyController.js';
import {
  patchUser,
  postInvitation,
  postUser,
} from '../controllers/userController.js';
import {requireAdmin} from '../middleware/access.js';

export const accountRouter = Router()
  .post('/auth/logout', postLogout)
  .put('/auth/password', putPassword)
  .post('/users', requireAdmin, postUser)
  .patch('/users/:id', requireAdmin, patchUser)
  .post('/users/:id/invitation', requireAdmin, postInvitation)
  .patch('/company', requireAdmin, patchCompany);
