import {
  buildOrderUpload,
  createApiClient,
  createTestCertificate,
  createTestDatabase,
  createTestEnvironment,
  getBaseDatabaseUrl,
  getOutcome,
  openEventSocket,
  waitForBlockedQuery,
  waitUntil,
} from '../../dev/testing/index.js';
import {setUpServerFixture} from '../../dev/testing/serverFixture.js';
import {connectClient} from './config/database.js';
import {readConfig} from './config/environment.js';
import {withCompanyLock} from './models/revisionModel.js';
import {startServer} from './startServer.js';

const logLines = [];
const {server, company} = setUpServerFixture({
  logLevel: 'debug',
  logDestination: {write: line => logLines.push(line)},
});

/** Uploads an order, and runs `action(pid)` while the upload waits for the lock. */
async function interruptUpload(api, upload, action) {
  let response;
  await withCompanyLock(server.database, company.id, async () => {
    response = Promise.resolve(api.post('/orders').send(upload));
    await action(await waitForBlockedQuery(server));
  });
  return response;
}

describe('startup', () => {
  test('two instances migrate an empty database together', async () => {
    const {url, drop} = await createTestDatabase();
    const config = {...server.config, databaseUrl: url};

    const results = await Promise.allSettled([
      startServer(config),
      startServer(config),
    ]);
    await Promise.all(results.map(({value}) => value?.stop()));
    await drop();

    expect(results).toMatchObject(Array(2).fill({status: 'fulfilled'}));
  });

  test('a port in use is named', async () => {
    const port = Number(new URL(server.url).port);

    await expect(startServer({...server.config, port})).rejects.toThrow(
      `127.0.0.1:${port} (EADDRINUSE)`,
    );
  });
});

describe('TLS', () => {
  function readTlsConfig() {
    const certificate = createTestCertificate();
    const {tls} = readConfig({
      ...createTestEnvironment(server.config.databaseUrl),
      TLS_CERT_FILE: certificate.certFile,
      TLS_KEY_FILE: certificate.keyFile,
    });
    certificate.remove();
    return {...server.config, host: 'localhost', tls};
  }

  test('serves HTTPS and WSS with the certificate files', async () => {
    const config = readTlsConfig();
    const ca = config.tls.cert;
    const {url, stop} = await startServer(config);

    try {
      const response = await createApiClient(url)
        .get('/health')
        .ca(ca)
        .expect(200);
      const {socket} = await openEventSocket(url, company.rep.token, {ca});
      expect(response.headers['strict-transport-security']).toMatch('max-age');
      expect(socket.url).toMatch(/^wss:/);
    } finally {
      await stop();
    }
  });

  test('refuses files that hold no certificate', async () => {
    const tls = {cert: 'text', key: 'text'};

    await expect(startServer({...server.config, tls})).rejects.toThrow(
      'not a PEM certificate',
    );
  });
});

test('stop lets a request in progress finish', async () => {
  const instance = await startServer(server.config);
  const api = createApiClient(instance.url, company.rep.token);
  let stopPromise;

  const response = await interruptUpload(api, buildOrderUpload(company), () => {
    stopPromise = instance.stop();
  });
  await stopPromise;

  expect(response.body.number).toBe('INV-1');
});

describe('database faults', () => {
  test('an upload whose connection is terminated gets 503 and can be repeated', async () => {
    const upload = buildOrderUpload(company);

    const response = await interruptUpload(company.rep.api, upload, pid =>
      server.database.raw('SELECT pg_terminate_backend(?, 5000)', [pid]),
    );
    const repeat = await company.rep.api.post('/orders').send(upload);

    expect(getOutcome(response)).toBe('SERVICE_UNAVAILABLE');
    expect(repeat.body.number).toBe('INV-1');
  });

  test('an outage gives 503 until the database is back', async () => {
    const name = new URL(server.config.databaseUrl).pathname.slice(1);
    const client = await connectClient(getBaseDatabaseUrl());
    const getOutcomes = async () =>
      [await server.api.get('/health'), await company.rep.api.get('/sync')].map(
        getOutcome,
      );

    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await client.query(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
      [name],
    );
    const outageOutcomes = await getOutcomes();
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    await client.end();

    expect(outageOutcomes).toEqual(Array(2).fill('SERVICE_UNAVAILABLE'));
    expect(await getOutcomes()).toEqual([200, 200]);
  });
});

describe('the log', () => {
  test('has the requests without their secrets', async () => {
    const {id, email, password} = company.rep;
    const {body: session} = await server.api
      .post('/auth/login')
      .send({email, password});
    await server.api
      .post('/auth/login')
      .type('json')
      .send(`{"password":"${password}"`);
    const {body: invitation} = await company.admin.api.post(
      `/users/${id}/invitation`,
    );
    await waitUntil(() => logLines.some(line => line.includes(`/users/${id}`)));

    const secrets = [
      password,
      session.token,
      company.admin.token,
      invitation.invitationCode,
    ];
    expect(secrets.filter(secret => logLines.join().includes(secret))).toEqual(
      [],
    );
  });

  test('has a failed query without its values, and the response has neither', async () => {
    await server.database.raw(
      `ALTER TABLE orders ADD CONSTRAINT "noComment" CHECK (comment IS NULL)`,
    );

    const {body} = await company.rep.api
      .post('/orders')
      .send(buildOrderUpload(company, {comment: 'Confidential'}))
      .expect(500);
    await server.database.raw('ALTER TABLE orders DROP CONSTRAINT "noComment"');

    expect(logLines.join()).toMatch('noComment');
    expect(logLines.join()).not.toMatch('Confidential');
    expect(JSON.stringify(body)).not.toMatch('noComment');
  });
});
