import axios from 'axios';
import {ApiClient} from '../../../client/src/services/api/ApiClient.js';
import {
  loadAccount,
  saveAccount,
} from '../../../client/src/services/session/accountStorage.js';

/** Leaves the phone as the Sign-in screen would, unless it is signed in. */
export async function signInBeforeLaunch(adapters, {email, password}) {
  if (await loadAccount(adapters)) {
    return;
  }
  const serverUrl = adapters.config.defaultServerUrl;
  // Plain axios, because the fake phone may be set to start offline.
  const api = new ApiClient({http: {createClient: axios.create}, serverUrl});
  const {token, user} = await api.call('logIn', {body: {email, password}});
  await saveAccount(adapters, {mode: 'connected', serverUrl, user, token});
}
