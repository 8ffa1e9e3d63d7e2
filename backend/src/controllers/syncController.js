import {getSyncPage} from '../services/syncService.js';

export async function getSync(request, response) {
  const since = String(request.query.since ?? '');
  const pageJson = await getSyncPage(request.context, request.user, since);
  response.type('json').send(pageJson);
}
