import {newUserSchema, userChangeSchema} from '@routebook/domain';
import {
  changeUser,
  inviteUser,
  renewInvitation,
} from '../services/userService.js';
import {parseInput} from '../utils/ApiError.js';
import {parsePathId} from './parsePathId.js';

export async function postUser(request, response) {
  const fields = parseInput(newUserSchema, request.body);
  response.json(await inviteUser(request.context, request.user, fields));
}

export async function patchUser(request, response) {
  const id = parsePathId(request);
  const changes = parseInput(userChangeSchema, request.body);
  response.json(await changeUser(request.context, request.user, id, changes));
}

export async function postInvitation(request, response) {
  const id = parsePathId(request);
  response.json(await renewInvitation(request.context, request.user, id));
}
