/**
 * What a user or a phone does in one step. Each action takes the simulation and
 * one of its `{user, phone}` devices, and records in `intents` what the user
 * was told is saved. A comment identifies an order whatever ids it is given.
 */
import {setTimeout as sleep} from 'node:timers/promises';
import {canCancelOrder, canEditOrder} from '@routebook/domain';
import {
  cancelOrder,
  findRoute,
  savePhoneClient,
  savePlan,
  saveRoute,
  visitStop,
} from '../support/phoneData.js';

/** Sync can finish an order between the user's look at it and their tap. */
const EXPECTED_ERROR_CODES = ['ORDER_NOT_CANCELLABLE', 'ORDER_NOT_EDITABLE'];

/** Runs `act(phone, order)` on one matching order of any phone, if there is one. */
async function withAnyOrder({random, phones}, isMatching, act) {
  const candidates = [];
  for (const phone of phones) {
    const orders = (await phone.listOrders()).filter(isMatching);
    candidates.push(...orders.map(order => ({phone, order})));
  }
  const candidate = random.pickItem(candidates);
  if (candidate) {
    await act(candidate.phone, candidate.order);
  }
}

async function buildDraft({random}, phone) {
  const client = random.pickItem(await phone.listClients());
  return phone.buildDraft({clientId: client.id});
}

function changeQuantity({random}, order) {
  const qty = String(1 + random.drawInteger(99));
  return {...order, lines: order.lines.map(line => ({...line, qty}))};
}

async function sendDraft({intents}, phone, draft) {
  const comment = `Order ${intents.orderComments.length + 1}`;
  await phone.stores.salesOrderStore.sendOrder({...draft, comment});
  intents.orderComments.push(comment);
}

const isDraft = order => order.status === 'draft';
const isCancellable = order =>
  !isDraft(order) && canCancelOrder(order, 'connected');
const isRefused = order => order.status === 'error' && canEditOrder(order);

const ACTIONS = {
  async sendNewOrder(simulation, {phone}) {
    await sendDraft(simulation, phone, await buildDraft(simulation, phone));
  },

  async saveDraft(simulation, {phone}) {
    const draft = await buildDraft(simulation, phone);
    await phone.stores.salesOrderStore.saveDraft(draft);
    simulation.intents.draftIds.push(draft.id);
  },

  sendSavedDraft: simulation =>
    withAnyOrder(simulation, isDraft, (phone, draft) =>
      sendDraft(simulation, phone, draft),
    ),

  editRefusedOrder: simulation =>
    withAnyOrder(simulation, isRefused, ({stores}, order) =>
      stores.salesOrderStore.saveDraft(changeQuantity(simulation, order)),
    ),

  resendRefusedOrder: simulation =>
    withAnyOrder(simulation, isRefused, ({stores}, order) =>
      stores.salesOrderStore.sendOrder(changeQuantity(simulation, order)),
    ),

  cancelOrder: simulation =>
    withAnyOrder(simulation, isCancellable, async (phone, order) => {
      await cancelOrder(phone, order);
      simulation.intents.cancelledIds.push(order.id);
    }),

  async createClient({intents}, {phone}) {
    const name = `New client ${intents.clientNames.length + 1}`;
    await savePhoneClient(phone, {name});
    intents.clientNames.push(name);
  },

  async editClientNote({random}, {phone}) {
    const client = random.pickItem(await phone.listClients());
    const note = `Note ${random.drawInteger(100)}`;
    await savePhoneClient(phone, {...client, note});
  },

  async checkIn({random, intents}, {user, phone}) {
    const stop = random.pickItem((await findRoute(phone, user))?.stops ?? []);
    if (stop) {
      await visitStop(phone, stop);
      intents.visitedStopIds.push(stop.id);
    }
  },

  async saveRoute({random, devices, supervisorPhone}) {
    const clientIds = (await supervisorPhone.listClients())
      .filter(() => random.drawInteger(3) > 0)
      .map(({id}) => id);
    await saveRoute(supervisorPhone, random.pickItem(devices).user, clientIds);
  },

  savePlan({random, supervisorPhone}, {user}) {
    return savePlan(supervisorPhone, user, random.drawInteger(100));
  },

  goOffline: (simulation, {phone}) => phone.controls.setOnline(false),

  syncNow(simulation, {phone}) {
    phone.controls.setOnline(true);
    return phone.stores.syncStore.syncNow();
  },

  /** A request in transit is cut off, and its answer is never stored. */
  restartApp: (simulation, {phone}) => phone.restart(),

  deliverLateRequests: ({network}) => network.deliverLateRequests(),

  wait: ({random}) => sleep(random.drawInteger(60)),
};

const ACTION_WEIGHTS = {
  sendNewOrder: 5,
  saveDraft: 1,
  sendSavedDraft: 1,
  editRefusedOrder: 2,
  resendRefusedOrder: 7,
  cancelOrder: 3,
  createClient: 1,
  editClientNote: 1,
  checkIn: 3,
  saveRoute: 2,
  savePlan: 1,
  goOffline: 1,
  syncNow: 8,
  restartApp: 2,
  deliverLateRequests: 2,
  wait: 3,
};

export async function runRandomAction(simulation) {
  const {random, devices} = simulation;
  const runAction = ACTIONS[random.pickKey(ACTION_WEIGHTS)];
  try {
    await runAction(simulation, random.pickItem(devices));
  } catch (error) {
    if (!EXPECTED_ERROR_CODES.includes(error.code)) {
      throw error;
    }
  }
}
