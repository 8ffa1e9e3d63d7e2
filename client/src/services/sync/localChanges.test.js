import {createId} from '@routebook/domain';
import {
  answerWithError,
  setUpConnectedPhone,
} from '../../../../dev/testing/phoneFixture';
import {routeRepository} from '../../repositories/routeRepository';
import {saveCheckIn, saveRoute} from '../routes/routeChanges';

const DATE = '2027-01-19';

const fixture = setUpConnectedPhone();
const isWrite = request => request.method !== 'GET';

function findRoute(phone) {
  return routeRepository.findByRepAndDate(
    phone.session.database,
    fixture.company.rep.id,
    DATE,
  );
}

async function planRoute(phone, clients) {
  const route = {
    repId: fixture.company.rep.id,
    date: DATE,
    clientIds: clients.map(client => client.id),
  };
  await phone.session.commitChange(transaction =>
    saveRoute(transaction, route),
  );
  await phone.sync();
}

test('a route edit and an offline check-in are both kept', async () => {
  const {phone, company} = fixture;
  const supervisorPhone = await fixture.openPhone(company.supervisor);
  const [first, second] = await phone.listClients();
  await planRoute(supervisorPhone, [first]);
  await phone.sync();
  phone.controls.setOnline(false);
  const [stop] = (await findRoute(phone)).stops;
  const visit = {status: 'visited', checkInAt: new Date().toISOString()};
  await phone.session.commitChange(transaction =>
    saveCheckIn(transaction, stop, visit),
  );

  await planRoute(supervisorPhone, [second]);
  phone.controls.setOnline(true);
  await phone.sync();
  await supervisorPhone.sync();

  const expectedStops = [
    {clientId: second.id, status: 'planned'},
    {clientId: first.id, status: 'visited'},
  ];
  expect((await findRoute(phone)).stops).toMatchObject(expectedStops);
  expect((await findRoute(supervisorPhone)).stops).toMatchObject(expectedStops);
});

test('an offline check-in counts when its route is stored under another id', async () => {
  const {supervisor} = fixture.company;
  const phone = await fixture.openPhone(supervisor);
  const [client] = await phone.listClients();
  const key = {repId: supervisor.id, date: DATE};
  const findOwnRoute = () =>
    routeRepository.findByRepAndDate(
      phone.session.database,
      supervisor.id,
      DATE,
    );
  phone.controls.setOnline(false);
  await phone.session.commitChange(transaction =>
    saveRoute(transaction, {...key, clientIds: [client.id]}),
  );
  const [stop] = (await findOwnRoute()).stops;
  const visit = {status: 'visited', checkInAt: new Date().toISOString()};
  await phone.session.commitChange(transaction =>
    saveCheckIn(transaction, stop, visit),
  );
  const id = createId();
  await supervisor.api
    .put(`/routes/${id}`)
    .send({...key, stops: []})
    .expect(200);

  phone.controls.setOnline(true);
  await phone.sync();

  expect(await findOwnRoute()).toMatchObject({id, stops: [visit]});
});

test('a pull brings a new debt and keeps an unsent note', async () => {
  const {phone, company, accounting} = fixture;
  const [client] = await phone.listClients();
  phone.interceptRequest = answerWithError(isWrite, 503, 'INTERNAL_ERROR');
  await phone.stores.clientStore.saveClient({...client, note: 'Ring twice'});

  accounting.catalog.clients[0].debt = '75.00';
  await company.refresh();
  await phone.sync();

  expect((await phone.listClients())[0]).toMatchObject({
    debt: '75.00',
    note: 'Ring twice',
  });
});

describe('a change that the server rejected', () => {
  async function saveRejectedClient(client) {
    const {phone} = fixture;
    phone.interceptRequest = answerWithError(isWrite, 422, 'VALIDATION_FAILED');
    const id = await phone.stores.clientStore.saveClient(client);
    await phone.sync();
    phone.interceptRequest = null;
    const [entry] = await phone.stores.syncStore.listRejectedChanges();
    return {entry, findClient: () => phone.stores.clientStore.findClient(id)};
  }

  test('stays on the phone with its reason', async () => {
    const {findClient} = await saveRejectedClient({name: 'New Shop'});

    expect(await findClient()).toMatchObject({
      name: 'New Shop',
      syncState: 'error',
      errorText: 'Injected VALIDATION_FAILED',
    });
  });

  test('can be retried', async () => {
    const {phone, company} = fixture;
    const {entry} = await saveRejectedClient({name: 'New Shop'});

    await phone.stores.syncStore.retryRejectedChange(entry.id);
    await phone.sync();

    expect(await company.getRow('clients', {id: entry.recordId})).toMatchObject(
      {name: 'New Shop'},
    );
  });

  test('is superseded by the next edit', async () => {
    const {phone} = fixture;
    const {entry} = await saveRejectedClient({name: 'New Shop'});

    await phone.stores.clientStore.saveClient({
      id: entry.recordId,
      name: 'Corrected Shop',
    });

    expect(await phone.stores.syncStore.listRejectedChanges()).toEqual([]);
  });

  test("gives way to the server's record when discarded", async () => {
    const {phone} = fixture;
    const [client] = await phone.listClients();
    const {entry, findClient} = await saveRejectedClient({
      ...client,
      note: 'Rejected',
    });

    await phone.stores.syncStore.discardRejectedChange(entry.id);
    await phone.sync();

    expect(await findClient()).toEqual(client);
  });
});
