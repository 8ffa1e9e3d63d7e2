/** The app below its screens, on the fake adapters, for tests in Node. */
import {createId} from '@routebook/domain';
import {SessionStore} from '../../client/src/models/session/SessionStore.js';
import {createFakeAdapters} from '../adapters/index.js';
import {waitUntil} from './waitUntil.js';

const FIRST_PAGE = {limit: 1000, offset: 0};

class TestPhone {
  /**
   * `(request, send) → response` stands between the app and the network;
   * `request` is an axios config.
   */
  interceptRequest = null;

  constructor(deviceOptions) {
    const {adapters, controls} = createFakeAdapters(deviceOptions);
    this.controls = controls;
    this.adapters = {
      ...adapters,
      http: {
        createClient: config => {
          const client = adapters.http.createClient(config);
          return {
            request: request =>
              this.interceptRequest
                ? this.interceptRequest(request, client.request)
                : client.request(request),
          };
        },
      },
    };
  }

  get stores() {
    return this.sessionStore.stores;
  }

  get session() {
    return this.sessionStore.session;
  }

  async start() {
    this.sessionStore = new SessionStore(this.adapters);
    await this.sessionStore.start();
  }

  stop() {
    return this.sessionStore.stop();
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  async signIn({email, password}) {
    await this.sessionStore.signIn({email, password});
    await this.sync();
  }

  /** Runs one sync now, whatever the outbox's backoff. */
  async sync() {
    await this.session.syncEngine.retryNow();
    await Promise.all([
      this.stores.syncStore.load(),
      this.stores.companyStore.load(),
    ]);
  }

  listProducts(filter = {}) {
    return this.stores.catalogStore.searchProducts(filter, FIRST_PAGE);
  }

  listClients(filter = {}) {
    return this.stores.clientStore.searchClients(filter, FIRST_PAGE);
  }

  listOrders(filter = {}) {
    return this.stores.salesOrderStore.searchOrders(filter, FIRST_PAGE);
  }

  findOrder({id}) {
    return this.stores.salesOrderStore.findOrder(id);
  }

  /** An unsaved draft; the client and each line's product default to the first. */
  async buildDraft({lines = [{}], ...fields} = {}) {
    const [client] = await this.listClients();
    const [firstProduct] = await this.listProducts();
    return {
      ...this.stores.salesOrderStore.createDraft(client.id),
      ...fields,
      lines: lines.map(({product = firstProduct, ...line}) => {
        const {id: productId, name, sku, unit, price} = product;
        return {
          id: createId(),
          productId,
          name,
          sku,
          unit,
          price,
          qty: '2',
          ...line,
        };
      }),
    };
  }

  async saveDraft(fields) {
    return this.stores.salesOrderStore.saveDraft(await this.buildDraft(fields));
  }

  async sendOrder(fields) {
    return this.stores.salesOrderStore.sendOrder(await this.buildDraft(fields));
  }

  /** Syncs until `order` has `status` on the phone, and returns it. */
  waitForStatus(order, status) {
    return waitUntil(async () => {
      await this.sync();
      const storedOrder = await this.findOrder(order);
      return storedOrder?.status === status && storedOrder;
    });
  }
}

/** Signs `user` in to `serverUrl` and syncs; without them, starts free mode. */
export async function openTestPhone({serverUrl, user, ...deviceOptions} = {}) {
  const phone = new TestPhone({
    config: {defaultServerUrl: serverUrl},
    ...deviceOptions,
  });
  await phone.start();
  await (user ? phone.signIn(user) : phone.sessionStore.startFreeMode());
  return phone;
}
