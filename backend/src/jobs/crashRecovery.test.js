import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {
  createBreakpoint,
  createTestEnvironment,
  startConnectedCompany,
  startTestServer,
} from '../../../dev/testing/index.js';
import {startJobs} from './startJobs.js';

const SERVER_PATH = fileURLToPath(new URL('../server.js', import.meta.url));

let server;
let serverProcess;
let stopJobs;
let company;
let accounting;

beforeEach(async () => {
  server = await startTestServer({areJobsEnabled: false});
  const {databaseUrl, encryptionKey} = server.config;
  serverProcess = spawn(process.execPath, [SERVER_PATH], {
    env: {
      ...createTestEnvironment(databaseUrl),
      ENCRYPTION_KEY: encryptionKey.toString('base64'),
    },
    stdio: 'ignore',
  });
  ({company, accounting} = await startConnectedCompany(server));
});

afterEach(async () => {
  serverProcess.kill('SIGKILL');
  await stopJobs?.();
  await accounting.close();
  await server.stop();
});

test.each(['timeoutBeforeStoring', 'timeoutAfterStoring'])(
  'another instance makes one document after a kill during a %s',
  async behavior => {
    const breakpoint = createBreakpoint();
    accounting.configure({behavior, decideOrder: breakpoint.pause});
    const order = await company.sendOrder();
    await breakpoint.reached;
    breakpoint.resume();
    serverProcess.kill('SIGKILL');
    await once(serverProcess, 'exit');

    accounting.configure({behavior: 'accept'});
    stopJobs = startJobs(server);

    await company.waitForOrder(order, {
      status: 'accepted',
      externalDocNo: 'SO-1001',
    });
    expect(accounting.getDocuments()).toHaveLength(1);
  },
);
