import {createStores} from '../../client/src/models/createStores.js';
import {createSession} from '../../client/src/services/session/createSession.js';
import {createFakeAdapters} from '../adapters/index.js';

/** Opens a fresh free-mode phone: its stores, and the fake device's `controls`. */
export async function createTestTrader() {
  const {adapters, controls} = createFakeAdapters();
  const session = await createSession({adapters, account: {mode: 'free'}});
  return {...(await createStores(session)), controls};
}
