import {createId} from '@routebook/domain';
import {
  openEventSocket,
  seedCompany,
  storeOrder,
  updateRow,
  waitUntil,
} from '../../../dev/testing/index.js';
import {setUpServerFixture} from '../../../dev/testing/serverFixture.js';
import {publishEvent} from '../models/eventModel.js';
import {startServer} from '../startServer.js';

const {server, company} = setUpServerFixture();

function connect(user, url = server.url) {
  return openEventSocket(url, user.token);
}

/** Events arrive in commit order, so a final marker shows that none is late. */
async function collectEvents(connection, companyId = company.id) {
  await publishEvent(server.database, {companyId, type: 'marker'});
  await connection.waitForEvent('marker');
  return connection.eventTypes.filter(
    type => !['marker', 'heartbeat'].includes(type),
  );
}

function startSecondInstance(configOverrides) {
  return startServer({...server.config, ...configOverrides});
}

async function changeRepRecords() {
  const {rep, supervisor, clients} = company;
  const routeId = createId();
  const stop = {id: createId(), clientId: clients[0].id};
  await storeOrder(company, rep);
  await supervisor.api
    .put(`/routes/${routeId}`)
    .send({repId: rep.id, date: '2026-01-15', stops: [stop]})
    .expect(200);
  await rep.api
    .post('/checkins')
    .send({
      ...stop,
      routeId,
      stopId: stop.id,
      status: 'visited',
      checkInAt: '2026-01-15T09:00:00Z',
    })
    .expect(200);
  await supervisor.api
    .put(`/plans/${createId()}`)
    .send({repId: rep.id, month: '2026-01', targetSum: '1', targetVisits: 1})
    .expect(200);
  await rep.api.put(`/clients/${createId()}`).send({name: 'New'}).expect(200);
}

describe('the handshake', () => {
  test.each([undefined, 'unknown'])('refuses the token %s', async token => {
    await expect(connect({token})).rejects.toThrow('401');
  });

  test('refuses a deactivated user', async () => {
    await updateRow(server, 'users', company.rep, {active: false});

    await expect(connect(company.rep)).rejects.toThrow('403');
  });

  test('refuses another path', async () => {
    await expect(connect(company.rep, `${server.url}/other`)).rejects.toThrow(
      '404',
    );
  });
});

describe('scope', () => {
  const ALL_EVENTS = ['order', 'route', 'checkin', 'plan', 'catalog'];

  test.each([
    ['rep', ALL_EVENTS],
    ['supervisor', ALL_EVENTS],
    ['otherRep', ['catalog']],
  ])("of one rep's changes, %s receives %j", async (caller, expectedTypes) => {
    const connection = await connect(company[caller]);

    await changeRepRecords();

    expect(await collectEvents(connection)).toEqual(expectedTypes);
  });

  test('another company receives nothing', async () => {
    const otherCompany = await seedCompany(server);
    const connection = await connect(otherCompany.admin);

    await changeRepRecords();

    expect(await collectEvents(connection, otherCompany.id)).toEqual([]);
  });

  test('a demoted supervisor stops receiving the events of others', async () => {
    const connection = await connect(company.supervisor);
    await company.admin.api
      .patch(`/users/${company.supervisor.id}`)
      .send({role: 'rep'})
      .expect(200);
    await connection.waitForEvent('catalog');

    await storeOrder(company, company.rep);

    expect(await collectEvents(connection)).toEqual(['catalog']);
  });
});

describe('closing', () => {
  test('logout closes the socket of that session alone', async () => {
    const {body: otherSession} = await server.api
      .post('/auth/login')
      .send({email: company.rep.email, password: company.rep.password});
    const connection = await connect(company.rep);
    const otherConnection = await connect(otherSession);

    await company.rep.api.post('/auth/logout').expect(200);

    expect(await connection.closeCode).toBe(4401);
    expect(await collectEvents(otherConnection)).toEqual([]);
  });

  test('an oversized message closes the socket', async () => {
    const connection = await connect(company.rep);

    connection.socket.send('x'.repeat(2000));

    expect(await connection.closeCode).toBe(1009);
  });
});

describe('a second instance', () => {
  let instance;

  afterEach(() => instance.stop());

  test('delivers the events of the first', async () => {
    instance = await startSecondInstance();
    const connection = await connect(company.supervisor, instance.url);

    await storeOrder(company, company.rep);

    expect(await collectEvents(connection)).toEqual(['order']);
  });

  test('closes the socket of a user deactivated on the first', async () => {
    instance = await startSecondInstance();
    const connection = await connect(company.rep, instance.url);

    await company.admin.api
      .patch(`/users/${company.rep.id}`)
      .send({active: false})
      .expect(200);

    expect(await connection.closeCode).toBe(4403);
  });

  test('closes its sockets when it stops', async () => {
    instance = await startSecondInstance();
    const connection = await connect(company.rep, instance.url);

    await instance.stop();

    expect(await connection.closeCode).toBe(1001);
  });

  test('sends a heartbeat, then drops a socket that does not answer', async () => {
    instance = await startSecondInstance({heartbeatIntervalMs: 100});
    const connection = await openEventSocket(instance.url, company.rep.token, {
      autoPong: false,
    });

    expect(await connection.closeCode).toBe(1006);
    expect(connection.eventTypes).toEqual(['heartbeat']);
  });

  test('keeps a socket that answers', async () => {
    instance = await startSecondInstance({heartbeatIntervalMs: 500});
    const {socket, eventTypes} = await connect(company.rep, instance.url);

    await waitUntil(() => eventTypes.length >= 3);

    expect(socket.readyState).toBe(socket.OPEN);
  });
});

describe('after the LISTEN connection is terminated', () => {
  function terminateListener() {
    return server.database.raw(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
    );
  }

  test('phones are told to sync, and events flow again', async () => {
    const connection = await connect(company.rep);

    await terminateListener();
    await connection.waitForEvent('catalog');
    await storeOrder(company, company.rep);

    expect(await collectEvents(connection)).toEqual(['catalog', 'order']);
  });

  test('a session that ended meanwhile loses its socket', async () => {
    const connection = await connect(company.rep);

    await terminateListener();
    await company.rep.api.post('/auth/logout').expect(200);

    expect(await connection.closeCode).toBe(4401);
  });
});
