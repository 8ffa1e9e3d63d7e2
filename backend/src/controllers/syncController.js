import {getSyncPage} from '../services/syncService.js';

export async function getSync(request, response) {
  const since = String(request.query.since ?? '');
  response.json(await getSyncPage(request.context, request.user, since));
}
