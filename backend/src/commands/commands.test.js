import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import net from 'node:net';
import {createInterface} from 'node:readline';
import {
  createApiClient,
  createTestDatabase,
  createTestEnvironment,
  pullAll,
  waitForBlockedQuery,
  waitUntil,
} from '../../../dev/testing/index.js';
import {setUpServerFixture} from '../../../dev/testing/serverFixture.js';
import {withCompanyLock} from '../models/revisionModel.js';

const {server, company} = setUpServerFixture();
const SERVER_SCRIPT = 'backend/src/server.js';
const COMPANY_SCRIPT = 'backend/src/commands/createCompany.js';
const INVITATION_SCRIPT = 'backend/src/commands/createInvitation.js';

function runScript(script, args, databaseUrl = server.config.databaseUrl) {
  const env = createTestEnvironment(databaseUrl);
  return new Promise(resolve => {
    execFile(
      process.execPath,
      [script, ...args],
      {env},
      (error, stdout, stderr) =>
        resolve({
          exitCode: error?.code ?? 0,
          lastLine: stdout.trim().split('\n').at(-1),
          stderr,
        }),
    );
  });
}

function buildCompanyArguments(adminEmail) {
  return [
    '--name',
    'Acme',
    '--currency',
    'eur',
    '--admin-name',
    'Ann',
    '--admin-email',
    adminEmail,
  ];
}

async function activate(invitationCode) {
  const {body} = await server.api
    .post('/auth/activate')
    .send({invitationCode, password: 'a new password'})
    .expect(200);
  return {...body.user, api: createApiClient(server.url, body.token)};
}

describe('company:create', () => {
  test("prints the admin's invitation code last", async () => {
    const {lastLine} = await runScript(
      COMPANY_SCRIPT,
      buildCompanyArguments('Ann@Example.com'),
    );

    expect(await pullAll(await activate(lastLine))).toMatchObject({
      company: {name: 'Acme', currency: 'EUR'},
      user: {name: 'Ann', email: 'ann@example.com', isAdmin: true},
    });
  });

  test('migrates an empty database', async () => {
    const {url, drop} = await createTestDatabase();

    const result = await runScript(
      COMPANY_SCRIPT,
      buildCompanyArguments('ann@example.com'),
      url,
    );
    await drop();

    expect(result).toMatchObject({exitCode: 0, stderr: ''});
  });

  test('creates nothing when the e-mail address is taken', async () => {
    const {email} = company.rep;
    const companiesBefore = await server.database('companies');

    const result = await runScript(
      COMPANY_SCRIPT,
      buildCompanyArguments(email),
    );

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: `${email} already has an account.\n`,
    });
    expect(await server.database('companies')).toEqual(companiesBefore);
  });

  test('names a missing option', async () => {
    const result = await runScript(COMPANY_SCRIPT, ['--currency', 'EUR']);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^name is required\nOptions: --name/),
    });
  });
});

describe('invitation:create', () => {
  test('prints a code for the user', async () => {
    const {lastLine} = await runScript(INVITATION_SCRIPT, [
      '--email',
      company.admin.email,
    ]);

    expect((await activate(lastLine)).id).toBe(company.admin.id);
  });

  test('names an unknown e-mail address', async () => {
    const result = await runScript(INVITATION_SCRIPT, [
      '--email',
      'nobody@example.com',
    ]);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('nobody@example.com'),
    });
  });
});

describe('start', () => {
  describe('on SIGTERM', () => {
    let npmProcess;
    let serverPid;
    let exit;
    let url;

    beforeEach(async () => {
      const env = {
        ...createTestEnvironment(server.config.databaseUrl),
        PATH: process.env.PATH,
        LOG_LEVEL: 'info',
      };
      npmProcess = spawn('npm', ['start', '--silent'], {env});
      exit = once(npmProcess, 'exit');
      const [line] = await once(
        createInterface({input: npmProcess.stdout}),
        'line',
      );
      ({url, pid: serverPid} = JSON.parse(line));
    });
    afterEach(() => {
      npmProcess.kill('SIGTERM');
      return exit;
    });

    test('to npm exits with 0', async () => {
      await createApiClient(url).get('/health').expect(200);

      npmProcess.kill('SIGTERM');

      expect(await exit).toEqual([0, null]);
    });

    test('finishes a request although the signal comes twice', async () => {
      const api = createApiClient(url, company.rep.token);
      let response;

      await withCompanyLock(server.database, company.id, async () => {
        response = api.get('/sync').catch(error => error);
        await waitForBlockedQuery(server);
        process.kill(serverPid, 'SIGTERM');
        await waitUntil(() =>
          api.get('/health').then(
            () => false,
            () => true,
          ),
        );
        process.kill(serverPid, 'SIGTERM');
      });

      expect((await response).status).toBe(200);
    });
  });

  test('prints one line, without the password, when PostgreSQL does not answer', async () => {
    const deadServer = net.createServer(connection => connection.destroy());
    await once(deadServer.listen(0, '127.0.0.1'), 'listening');
    const address = `127.0.0.1:${deadServer.address().port}/sales`;

    const {exitCode, stderr} = await runScript(
      SERVER_SCRIPT,
      [],
      `postgres://user:secret@${address}`,
    );
    deadServer.close();

    expect(exitCode).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([
      expect.stringContaining(`Cannot connect to PostgreSQL at ${address}`),
    ]);
    expect(stderr).not.toMatch('secret');
  });
});
