import {clientLocationSchema, clientSchema} from '@routebook/domain';
import {saveClient, saveClientLocation} from '../services/clientService.js';
import {parseInput} from '../utils/ApiError.js';
import {parsePathId} from './parsePathId.js';

export async function putClient(request, response) {
  const id = parsePathId(request);
  const edit = parseInput(clientSchema, request.body);
  response.json(await saveClient(request.context, request.user, id, edit));
}

export async function putClientLocation(request, response) {
  const id = parsePathId(request);
  const location = parseInput(clientLocationSchema, request.body);
  response.json(
    await saveClientLocation(request.context, request.user, id, location),
  );
}
