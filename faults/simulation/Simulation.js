import {countWaitingOrders} from '../../backend/src/models/forwardingModel.js';
import {startConnectedCompany, waitUntil} from '../../dev/testing/index.js';
import {openTestPhone} from '../../dev/testing/testPhone.js';
import {signInAgain} from '../support/restorableServer.js';
import {runRandomAction} from './actions.js';
import {
  createFaultyAccountingSettings,
  createFaultyNetwork,
} from './injectedFaults.js';
import {createRandom} from './random.js';

/** Two reps and a supervisor of one company, at work while faults are injected. */
export class Simulation {
  intents = {
    orderComments: [],
    draftIds: [],
    cancelledIds: [],
    clientNames: [],
    visitedStopIds: [],
  };
  devices = [];

  constructor(server, seed) {
    this.server = server;
    this.random = createRandom(seed);
    this.network = createFaultyNetwork(this.random);
  }

  get phones() {
    return this.devices.map(({phone}) => phone);
  }

  get supervisorPhone() {
    return this.phones[0];
  }

  async start() {
    Object.assign(this, await startConnectedCompany(this.server));
    const {supervisor, rep, otherRep} = this.company;
    for (const user of [supervisor, rep, otherRep]) {
      const phone = await openTestPhone({serverUrl: this.server.url, user});
      phone.interceptRequest = this.network.interceptRequest;
      this.devices.push({user, phone});
    }
    this.accounting.configure(createFaultyAccountingSettings(this.random));
  }

  async runSteps(stepCount) {
    for (let step = 0; step < stepCount; step += 1) {
      await runRandomAction(this);
    }
  }

  /** Restores the server from `backup`; every user then enters their password. */
  async restoreServer(backup) {
    await this.server.restore(backup);
    for (const {user, phone} of this.devices) {
      phone.interceptRequest = null;
      await signInAgain(phone, user);
      phone.interceptRequest = this.network.interceptRequest;
    }
  }

  /** Ends the faults, and waits until nothing is on its way anywhere. */
  async settle() {
    this.accounting.configure({decideOrder: null, decideClient: null});
    for (const phone of this.phones) {
      phone.interceptRequest = null;
      phone.controls.setOnline(true);
    }
    await this.syncPhones();
    await this.network.deliverLateRequests();
    await waitUntil(async () => {
      await this.supervisorPhone.stores.syncStore.syncNow();
      return (await this.syncPhones()) && !(await this.hasWaitingWork());
    });
    await this.company.waitForRefresh();
    await this.syncPhones();
  }

  /** Tells whether every phone synced without an error. */
  async syncPhones() {
    await Promise.all(this.phones.map(phone => phone.sync()));
    return this.phones.every(({stores}) => !stores.syncStore.error);
  }

  async hasWaitingWork() {
    const {server, company} = this;
    return (
      (await company
        .selectRows('clients')
        .where({syncState: 'pending'})
        .first()) || (await countWaitingOrders(server.database, company.id)) > 0
    );
  }

  async stop() {
    await Promise.all(this.phones.map(phone => phone.stop()));
    await this.accounting.close();
  }
}
