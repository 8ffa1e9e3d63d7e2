import {createId} from '@routebook/domain';
import {createBreakpoint} from '../../../../dev/testing/index.js';
import {setUpConnectedCompany} from '../../../../dev/testing/serverFixture.js';

const {company, accounting} = setUpConnectedCompany({hangMs: 0});

function waitForClient(client, expected) {
  return company.waitForRow('clients', client, expected);
}

function findCornerShops() {
  return company.selectRows('clients').where({name: 'Corner Shop'});
}

test('sends a new client before its order and keeps one copy of it', async () => {
  const client = await company.saveClient();
  const order = await company.sendOrder({clientId: client.id});

  await company.waitForOrder(order, {status: 'accepted'});
  await company.refresh();

  const [{clientExternalId}] = accounting.getDocuments();
  expect(await findCornerShops()).toMatchObject([
    {id: client.id, externalId: clientExternalId, syncState: 'synced'},
  ]);
  expect(accounting.catalog.clients).toHaveLength(3);
});

test('gives the orders of a refused client its reason', async () => {
  accounting.configure({
    decideClient: () => ({behavior: 'refuse', reason: 'No tax ID'}),
  });

  const client = await company.saveClient();
  const order = await company.sendOrder({clientId: client.id});

  await company.waitForOrder(order, {status: 'error', errorText: 'No tax ID'});
  expect(await company.getRow('clients', client)).toMatchObject({
    syncState: 'error',
    errorText: 'No tax ID',
  });
});

test('tries a refused client again when its order is resent', async () => {
  accounting.configure({decideClient: () => ({behavior: 'refuse'})});
  const client = await company.saveClient();
  const order = await company.sendOrder({clientId: client.id});
  await company.waitForOrder(order, {status: 'error'});

  accounting.configure({decideClient: null});
  await company.uploadOrder({...order, version: 2});

  await company.waitForOrder(order, {status: 'accepted'});
  expect((await company.getRow('clients', client)).errorText).toBeNull();
});

test('sends an edit that was made while accounting refused the client', async () => {
  const breakpoint = createBreakpoint();
  accounting.configure({
    decideClient: ({taxId}) =>
      !taxId && breakpoint.pause().then(() => ({behavior: 'refuse'})),
  });
  const client = await company.saveClient();
  await breakpoint.reached;

  await company.saveClient({id: client.id, taxId: '42'});
  breakpoint.resume();

  await waitForClient(client, {syncState: 'synced'});
  expect(accounting.catalog.clients.at(-1).taxId).toBe('42');
});

test("accepts other clients' orders while one client times out", async () => {
  accounting.configure({
    decideClient: () => ({behavior: 'timeoutBeforeStoring'}),
  });
  const client = await company.saveClient();
  const blockedOrder = await company.sendOrder({clientId: client.id});

  await company.waitForOrder(await company.sendOrder(), {status: 'accepted'});

  expect((await company.getRow('orders', blockedOrder)).status).toBe('queued');
});

test('a refresh links a client whose response was lost', async () => {
  accounting.configure({
    decideClient: () => ({behavior: 'timeoutAfterStoring'}),
  });
  const client = await company.saveClient({note: 'Ours'});
  await waitForClient(client, {failureCount: 1});

  await company.refresh();

  expect(await findCornerShops()).toMatchObject([
    {id: client.id, syncState: 'synced', note: 'Ours', archived: false},
  ]);
});

test('keeps the link that a refresh made while the call was in progress', async () => {
  const breakpoint = createBreakpoint();
  accounting.configure({decideClient: breakpoint.pause});
  const client = await company.saveClient();
  await breakpoint.reached;
  accounting.catalog.clients[0].clientId = client.id;
  accounting.catalog.clients[0].externalId = 'C9';

  await company.refresh();
  breakpoint.resume();

  const order = await company.sendOrder({clientId: client.id});
  await company.waitForOrder(order, {status: 'accepted'});
  expect(await company.getRow('clients', client)).toMatchObject({
    externalId: 'C9',
    archived: false,
  });
});

test('archives a new client that accounting matches to a listed one, and sends its order', async () => {
  const id = createId();
  accounting.catalog.clients[1].clientId = id;

  await company.saveClient({id});
  const order = await company.sendOrder({clientId: id});

  await company.waitForOrder(order, {status: 'accepted'});
  expect(accounting.getDocuments()).toMatchObject([{clientExternalId: 'C2'}]);
  expect((await company.getRow('clients', {id})).archived).toBe(true);
});

test('settles an edit of a client that was archived as a duplicate', async () => {
  const id = createId();
  accounting.catalog.clients[1].clientId = id;
  await waitForClient(await company.saveClient({id}), {archived: true});

  await company.saveClient({id, note: 'Edited'});

  const client = await waitForClient({id}, {syncState: 'synced'});
  expect(client).toMatchObject({archived: true, note: 'Edited'});
});
