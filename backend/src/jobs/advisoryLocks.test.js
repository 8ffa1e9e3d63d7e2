import {once} from 'node:events';
import {
  createBreakpoint,
  createTestDatabase,
} from '../../../dev/testing/index.js';
import {connectClient} from '../config/database.js';
import {createLogger} from '../config/logger.js';
import {createAdvisoryLocks} from './advisoryLocks.js';

let testDatabase;
let locks;
let otherLocks;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});
afterAll(() => testDatabase.drop());

beforeEach(() => {
  const options = {
    databaseUrl: testDatabase.url,
    logger: createLogger({logLevel: 'silent'}),
  };
  locks = createAdvisoryLocks(options);
  otherLocks = createAdvisoryLocks(options);
});
afterEach(() => Promise.all([locks.close(), otherLocks.close()]));

test('a held lock excludes this instance and others, for its name only', async () => {
  const breakpoint = createBreakpoint();
  const holding = locks.tryWithLock('a', breakpoint.pause);
  await breakpoint.reached;

  expect(await locks.tryWithLock('a', jest.fn())).toBe(false);
  expect(await otherLocks.tryWithLock('a', jest.fn())).toBe(false);
  expect(await otherLocks.tryWithLock('b', jest.fn())).toBe(true);
  breakpoint.resume();
  await holding;
});

test('failed work releases its lock', async () => {
  await expect(
    locks.tryWithLock('a', () => Promise.reject(new Error('Failure'))),
  ).rejects.toThrow('Failure');

  expect(await otherLocks.tryWithLock('a', jest.fn())).toBe(true);
});

test('a lost connection aborts the work, and the next call reconnects', async () => {
  const client = await connectClient(testDatabase.url);

  await locks.tryWithLock('a', signal =>
    Promise.all([
      once(signal, 'abort'),
      client.query(`
        SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid()`),
    ]),
  );
  await client.end();

  expect(await locks.tryWithLock('a', jest.fn())).toBe(true);
});
