/* global expect */
/** What must hold once a simulation has settled. */
import {outboxRepository} from '../../client/src/repositories/outboxRepository.js';
import {findRoute, listPlans} from '../support/phoneData.js';

const ORDER_FIELDS = [
  'id',
  'number',
  'version',
  'status',
  'cancelRequested',
  'externalDocNo',
  'errorText',
  'revision',
];
const CONTENT_FIELDS = ['clientId', 'comment', 'total', 'lines'];
const CLIENT_FIELDS = ['id', 'name', 'note', 'syncState', 'externalId'];
const PLAN_FIELDS = ['id', 'targetVisits', 'revision'];
const STOP_FIELDS = ['id', 'position', 'status', 'checkInAt'];

function pickFields(record, fields) {
  return Object.fromEntries(fields.map(field => [field, record[field]]));
}

/** Returns `fields` of each record by id, so that the order does not matter. */
function indexFields(records, fields) {
  return Object.fromEntries(
    records.map(record => [record.id, pickFields(record, fields)]),
  );
}

/** An order that was cancelled before it left its phone exists only there. */
function isPhoneOnly({status, revision}) {
  return status === 'draft' || (status === 'cancelled' && revision === 0);
}

async function listPhoneOrders({phones}) {
  return (await Promise.all(phones.map(phone => phone.listOrders()))).flat();
}

/** Each sent order is in accounting once, or shows its refusal or cancellation. */
async function checkOrders(simulation) {
  const {company, accounting, intents} = simulation;
  const orders = [
    ...(await company.selectRows('orders')),
    ...(await listPhoneOrders(simulation)).filter(
      order => isPhoneOnly(order) && order.status === 'cancelled',
    ),
  ];
  expect(orders.map(({comment}) => comment).sort()).toEqual(
    [...intents.orderComments].sort(),
  );

  const acceptedOrders = orders
    .filter(({status}) => status === 'accepted')
    .map(order => ({...order, documentNumber: order.externalDocNo}));
  const liveDocuments = accounting
    .getDocuments()
    .filter(({status}) => status === 'accepted');
  const fields = ['comment', 'version', 'total', 'documentNumber'];
  expect(indexFields(acceptedOrders, fields)).toEqual(
    indexFields(liveDocuments, fields),
  );

  const isExplained = ({id, status, errorText}) =>
    status === 'accepted' ||
    (status === 'error' && errorText) ||
    (status === 'cancelled' && intents.cancelledIds.includes(id));
  expect(orders.filter(order => !isExplained(order))).toEqual([]);
}

async function checkDrafts(simulation) {
  const orderIds = (await listPhoneOrders(simulation)).map(({id}) => id);
  expect(orderIds).toEqual(expect.arrayContaining(simulation.intents.draftIds));
}

/** No new client is lost or doubled. */
async function checkClients({company, intents}) {
  const names = await company
    .selectRows('clients')
    .whereLike('name', 'New client %')
    .pluck('name');
  expect(names.sort()).toEqual([...intents.clientNames].sort());
}

async function checkVisits({company, intents}) {
  const visitedStopIds = (await company.selectRows('routes'))
    .flatMap(route => route.stops)
    .filter(stop => stop.status === 'visited')
    .map(stop => stop.id);
  expect(new Set(visitedStopIds)).toEqual(new Set(intents.visitedStopIds));
}

async function checkPhoneEqualsServer({company}, {user, phone}) {
  const listVisibleRows = table =>
    company
      .selectRows(table)
      .where(user.role === 'rep' ? {repId: user.id} : {});
  const expectSame = (phoneRecords, serverRows, fields) =>
    expect(indexFields(phoneRecords, fields)).toEqual(
      indexFields(serverRows, fields),
    );

  const orders = (await phone.listOrders()).filter(
    order => !isPhoneOnly(order),
  );
  const serverOrders = await listVisibleRows('orders');
  expectSame(orders, serverOrders, ORDER_FIELDS);
  // A refused order keeps the correction that its user has not sent yet.
  const editedIds = orders.filter(order => order.isModified).map(({id}) => id);
  const isUnedited = ({id}) => !editedIds.includes(id);
  expectSame(
    orders.filter(isUnedited),
    serverOrders.filter(isUnedited),
    CONTENT_FIELDS,
  );

  const serverClients = await company.selectRows('clients');
  expectSame(await phone.listClients(), serverClients, CLIENT_FIELDS);
  const serverPlans = await listVisibleRows('plans');
  expectSame(await listPlans(phone), serverPlans, PLAN_FIELDS);
  for (const route of await listVisibleRows('routes')) {
    const {stops} = await findRoute(phone, {id: route.repId});
    expectSame(stops, route.stops, STOP_FIELDS);
  }
  expect(await outboxRepository.listAll(phone.session.database)).toEqual([]);
  expect(phone.controls.records.crashReports).toEqual([]);
}

export async function checkInvariants(simulation) {
  await checkOrders(simulation);
  await checkDrafts(simulation);
  await checkClients(simulation);
  await checkVisits(simulation);
  for (const device of simulation.devices) {
    await checkPhoneEqualsServer(simulation, device);
  }
}

/** Invoice numbers count up from 1, and accounting has each under its order. */
export async function checkConsecutiveNumbers({company, accounting}) {
  const orders = await company.selectRows('orders').orderBy('invoiceNo');
  expect(orders.map(({number}) => number)).toEqual(
    orders.map((order, index) => `INV-${index + 1}`),
  );
  const documents = accounting.getDocuments().filter(({number}) => number);
  expect(indexFields(orders, ['number'])).toMatchObject(
    indexFields(documents, ['number']),
  );
}

/** No number names two orders, on the server and in accounting together. */
export async function checkUniqueNumbers({company, accounting}) {
  const records = [
    ...(await company.selectRows('orders')),
    ...accounting.getDocuments().filter(({number}) => number),
  ];
  const idsByNumber = new Map(records.map(({number, id}) => [number, id]));
  expect(
    records.filter(({number, id}) => idsByNumber.get(number) !== id),
  ).toEqual([]);
}
