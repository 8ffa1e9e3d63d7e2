import {createFakeAdapters} from '../../../../dev/adapters';
import {openDatabase} from './openDatabase';

const FIRST_MIGRATION = [
  'CREATE TABLE notes (text TEXT)',
  "INSERT INTO notes VALUES ('stored')",
];
const SECOND_MIGRATION = ["INSERT INTO notes VALUES ('migrated')"];

let device;

const open = migrations =>
  openDatabase(device.adapters.database, 'test.db', migrations);
const readNotes = async database =>
  (await database.execute('SELECT text FROM notes')).map(row => row.text);

beforeEach(async () => {
  device = createFakeAdapters();
  await (await open([FIRST_MIGRATION])).close();
});

test('runs only the missing migrations', async () => {
  expect(
    await readNotes(await open([FIRST_MIGRATION, SECOND_MIGRATION])),
  ).toEqual(['stored', 'migrated']);
});

test('a failed migration changes nothing', async () => {
  const failingMigration = ['DELETE FROM notes', 'DELETE FROM missingTable'];

  await expect(open([FIRST_MIGRATION, failingMigration])).rejects.toMatchObject(
    {code: 'MIGRATION_FAILED'},
  );

  expect(await readNotes(await open([FIRST_MIGRATION]))).toEqual(['stored']);
});

test('refuses a database of a newer release', async () => {
  await expect(open([])).rejects.toMatchObject({code: 'DATABASE_TOO_NEW'});
});

test('a read does not see the rows of a transaction that rolls back', async () => {
  const database = await open([FIRST_MIGRATION]);
  let concurrentRead;

  const failingTransaction = database.runTransaction(async transaction => {
    await transaction.execute("INSERT INTO notes VALUES ('uncommitted')");
    concurrentRead = readNotes(database);
    throw new Error('Injected failure');
  });

  await expect(failingTransaction).rejects.toThrow('Injected failure');
  expect(await concurrentRead).toEqual(['stored']);
});

test('a full disk is reported as STORAGE_FULL', async () => {
  const database = await open([FIRST_MIGRATION]);
  device.controls.setState({failingSqlPattern: 'INSERT'});

  await expect(
    database.execute("INSERT INTO notes VALUES ('new')"),
  ).rejects.toMatchObject({code: 'STORAGE_FULL'});
});
