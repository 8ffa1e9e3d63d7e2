import {authenticate} from '../services/sessionService.js';
import {ApiError} from '../utils/ApiError.js';

/** Sets `request.user` to the row of the token's user. */
export async function requireUser(request, response, next) {
  request.user = await authenticate(
    request.context,
    request.headers.authorization,
  );
  next();
}

/** Stops a phone's writes until it has pulled, and so learned of, a restore. */
export function requireCurrentEpoch(request, response, next) {
  const epoch = request.get('Database-Epoch');
  if (epoch && epoch !== request.user.databaseEpoch) {
    throw new ApiError(
      'DATABASE_RESTORED',
      'Database-Epoch is out of date. Call GET /sync before writing.',
    );
  }
  next();
}

export function requireSupervisor(request, response, next) {
  if (request.user.role !== 'supervisor') {
    throw new ApiError('FORBIDDEN', 'The route requires role supervisor.');
  }
  next();
}

export function requireAdmin(request, response, next) {
  if (!request.user.isAdmin) {
    throw new ApiError('FORBIDDEN', 'The route requires an admin.');
  }
  next();
}
