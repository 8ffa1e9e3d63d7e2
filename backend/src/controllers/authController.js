import {
  activationSchema,
  loginSchema,
  passwordChangeSchema,
} from '@routebook/domain';
import {
  activateUser,
  changePassword,
  logIn,
  logOut,
} from '../services/authService.js';
import {parseInput} from '../utils/ApiError.js';

export async function postLogin(request, response) {
  const credentials = parseInput(loginSchema, request.body);
  response.json(await logIn(request.context, credentials, request.ip));
}

export async function postActivation(request, response) {
  const activation = parseInput(activationSchema, request.body);
  response.json(await activateUser(request.context, activation, request.ip));
}

export async function postLogout(request, response) {
  await logOut(request.context, request.user);
  response.json({});
}

export async function putPassword(request, response) {
  const passwords = parseInput(passwordChangeSchema, request.body);
  response.json(await changePassword(request.context, request.user, passwords));
}
