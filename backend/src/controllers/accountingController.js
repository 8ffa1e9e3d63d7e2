import {accountingConnectionSchema} from '@routebook/domain';
import {
  refreshNow,
  saveConnection,
  testConnection,
} from '../services/accounting/connectionService.js';
import {parseInput} from '../utils/ApiError.js';

export async function putConnection({context, user, body}, response) {
  const connection = parseInput(accountingConnectionSchema, body);
  response.json(await saveConnection(context, user, connection));
}

export async function postConnectionTest({context, body}, response) {
  const connection = parseInput(accountingConnectionSchema, body);
  response.json(await testConnection(context, connection));
}

export async function postRefresh({context, user}, response) {
  await refreshNow(context, user);
  response.status(202).json({});
}
