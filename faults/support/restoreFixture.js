/* global afterAll, afterEach, beforeAll, beforeEach */
import {startConnectedCompany, waitUntil} from '../../dev/testing/index.js';
import {openTestPhone} from '../../dev/testing/testPhone.js';
import {signInAgain, startRestorableServer} from './restorableServer.js';

/**
 * Registers Jest hooks that give each test a connected company and its rep's
 * phone on a restorable server. Returns an object that the hooks fill.
 */
export function setUpRestoreFixture() {
  const usersByPhone = new Map();
  const fixture = {
    async openPhone(user) {
      const phone = await openTestPhone({serverUrl: fixture.server.url, user});
      usersByPhone.set(phone, user);
      return phone;
    },

    /** Restores `backup` while every phone is offline. */
    async restore(backup) {
      for (const phone of usersByPhone.keys()) {
        phone.controls.setOnline(false);
      }
      await fixture.server.restore(backup);
    },

    /** Brings `phone` back and waits until it has sent all that it can. */
    async reconnect(phone) {
      await signInAgain(phone, usersByPhone.get(phone));
      await waitUntil(async () => {
        await phone.sync();
        return !phone.stores.syncStore.error;
      });
    },

    /** Makes accounting fail every call about an order, so that orders stay queued. */
    blockOrders() {
      fixture.accounting.configure({
        interceptRequest: ({path}) => path.startsWith('/orders') && 503,
      });
    },

    unblockOrders() {
      fixture.accounting.configure({interceptRequest: null});
    },
  };

  beforeAll(async () => {
    fixture.server = await startRestorableServer();
  });
  beforeEach(async () => {
    Object.assign(fixture, await startConnectedCompany(fixture.server));
    fixture.phone = await fixture.openPhone(fixture.company.rep);
  });
  afterEach(async () => {
    await Promise.all([...usersByPhone.keys()].map(phone => phone.stop()));
    usersByPhone.clear();
    await fixture.accounting.close();
  });
  afterAll(() => fixture.server.stop());

  return fixture;
}
