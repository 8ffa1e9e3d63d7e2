import {pingDatabase} from '../models/healthModel.js';
import {ApiError} from '../utils/ApiError.js';

export async function checkHealth({database, logger}) {
  try {
    await pingDatabase(database);
  } catch (error) {
    logger.warn({err: error}, 'Health check failed');
    throw new ApiError('SERVICE_UNAVAILABLE', 'The database does not answer.');
  }
  return {status: 'ok'};
}
