import {NativeModules} from 'react-native';
import {database} from './database';

// The library's JavaScript runs unchanged; only its native module is mocked.
function mockNativeModule({results = {}} = {}) {
  const toResponse = ({qid, sql}) => ({
    qid,
    type: 'success',
    result: {rowsAffected: 0},
    ...results[sql],
  });
  NativeModules.SQLite = {
    open: jest.fn((options, onSuccess) =>
      setImmediate(onSuccess, 'Database opened'),
    ),
    close: jest.fn((options, onSuccess) =>
      setImmediate(onSuccess, 'DB closed'),
    ),
    delete: jest.fn((options, onSuccess) =>
      setImmediate(onSuccess, 'DB deleted'),
    ),
    backgroundExecuteSqlBatch: jest.fn(({executes}, onSuccess) =>
      setImmediate(onSuccess, executes.map(toResponse)),
    ),
  };
  return NativeModules.SQLite;
}

function mockDamagedFile() {
  const nativeModule = mockNativeModule();
  nativeModule.open.mockImplementation((options, onSuccess, onFailure) =>
    setImmediate(onFailure, 'Unable to open database: file is not a database'),
  );
  return nativeModule;
}

function getStatements(nativeModule) {
  return nativeModule.backgroundExecuteSqlBatch.mock.calls.flatMap(
    ([{executes}]) => executes,
  );
}

const FAILING_RESULTS = {
  'DELETE FROM orders': {
    type: 'error',
    result: {message: 'database or disk is full'},
  },
};

// The library remembers open names for the life of the module.
let databaseCount = 0;
const createName = () => `test${++databaseCount}.db`;

test('opens the file in the directory that iOS does not back up', async () => {
  const nativeModule = mockNativeModule();
  await database.open(createName());
  expect(nativeModule.open.mock.calls[0][0].dblocation).toBe('nosync');
});

test('makes commits durable', async () => {
  const nativeModule = mockNativeModule();
  await database.open(createName());
  expect(getStatements(nativeModule).at(-1).sql).toBe(
    'PRAGMA synchronous = FULL',
  );
});

test('returns the rows of a query', async () => {
  const rows = [{id: 'a', note: null}];
  mockNativeModule({results: {'SELECT * FROM clients': {result: {rows}}}});
  const connection = await database.open(createName());
  expect(await connection.execute('SELECT * FROM clients')).toEqual(rows);
});

test('returns an empty array when Android omits the rows', async () => {
  mockNativeModule({results: {'SELECT * FROM clients': {result: {}}}});
  const connection = await database.open(createName());
  expect(await connection.execute('SELECT * FROM clients')).toEqual([]);
});

test('passes parameters to the native module', async () => {
  const nativeModule = mockNativeModule();
  const connection = await database.open(createName());
  await connection.execute('INSERT INTO t VALUES (?, ?, ?)', ['a', 5, null]);
  expect(getStatements(nativeModule).at(-1).params).toEqual(['a', 5, null]);
});

test('adds no transaction control around a statement', async () => {
  const nativeModule = mockNativeModule();
  const connection = await database.open(createName());
  await connection.execute('DELETE FROM orders');
  const statements = getStatements(nativeModule).map(({sql}) => sql);
  expect(statements.filter(sql => /BEGIN|COMMIT|ROLLBACK/.test(sql))).toEqual(
    [],
  );
});

test('rejects a failed statement with an Error', async () => {
  mockNativeModule({results: FAILING_RESULTS});
  const connection = await database.open(createName());
  await expect(connection.execute('DELETE FROM orders')).rejects.toStrictEqual(
    new Error('SQLite execute failed: database or disk is full'),
  );
});

test('runs the next statement after a failed one', async () => {
  mockNativeModule({results: FAILING_RESULTS});
  const connection = await database.open(createName());
  await connection.execute('DELETE FROM orders').catch(() => {});
  expect(await connection.execute('ROLLBACK')).toEqual([]);
});

test('rejects a statement after close', async () => {
  mockNativeModule();
  const connection = await database.open(createName());
  await connection.close();
  await expect(connection.execute('SELECT 2')).rejects.toThrow('is closed');
});

test('rejects with the native reason when the file cannot be opened', async () => {
  mockDamagedFile();
  await expect(database.open(createName())).rejects.toThrow(
    'file is not a database',
  );
});

test('removes a file from the directory where it was opened', async () => {
  const nativeModule = mockNativeModule();
  const name = createName();
  await database.remove(name);
  expect(nativeModule.delete.mock.calls[0][0]).toEqual({
    path: name,
    dblocation: 'nosync',
  });
});

test('does not remove a file that cannot be opened', async () => {
  const nativeModule = mockDamagedFile();
  await expect(database.remove(createName())).rejects.toThrow();
  expect(nativeModule.delete).not.toHaveBeenCalled();
});
