import {checkHealth} from '../services/healthService.js';

export async function getHealth(request, response) {
  response.json(await checkHealth(request.context));
}
