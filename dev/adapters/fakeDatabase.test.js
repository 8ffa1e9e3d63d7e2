import {createFakeAdapters} from './index.js';

async function openNotes() {
  const {adapters, controls} = createFakeAdapters();
  const database = await adapters.database.open('notes');
  await database.execute('CREATE TABLE notes (id INTEGER, text TEXT)');
  return {adapters, controls, database};
}

test('a restart keeps committed rows and drops an open transaction', async () => {
  const {adapters, controls, database} = await openNotes();
  await database.execute('INSERT INTO notes VALUES (?, ?)', [1, null]);
  await database.execute('BEGIN');
  await database.execute('INSERT INTO notes VALUES (?, ?)', [2, 'lost']);

  await controls.closeDatabases();
  const reopened = await adapters.database.open('notes');

  expect(await reopened.execute('SELECT * FROM notes')).toEqual([
    {id: 1, text: null},
  ]);
});

test('a query binds numbers and null as strings, like Android', async () => {
  const {database} = await openNotes();

  const rows = await database.execute('SELECT ? AS a, ? AS b', [5, null]);

  expect(rows).toEqual([{a: '5', b: ''}]);
});

test('a statement with 1,000 variables is rejected', async () => {
  const {database} = await openNotes();
  const ids = Array(1000).fill(1);
  const sql = `SELECT * FROM notes WHERE id IN (${ids.map(() => '?')})`;

  await expect(database.execute(sql, ids)).rejects.toThrow('too many');
});

test.each([
  'INSERT INTO notes VALUES (1, 2) ON CONFLICT DO NOTHING',
  'DELETE FROM notes RETURNING id',
  'SELECT * FROM notes WHERE (id, text) > (1, 2)',
  'SELECT row_number() OVER () FROM notes',
  'SELECT * FROM notes ORDER BY id NULLS LAST',
])('syntax newer than SQLite 3.9 is rejected: %s', async sql => {
  const {database} = await openNotes();

  await expect(database.execute(sql)).rejects.toThrow('does not support');
});

test('a held statement runs once its pattern is cleared', async () => {
  const {controls, database} = await openNotes();
  controls.setState({heldSqlPattern: '^INSERT'});
  const insertion = database.execute("INSERT INTO notes VALUES (1, 'a')");
  expect(await database.execute('SELECT id FROM notes')).toEqual([]);

  controls.setState({heldSqlPattern: null});
  await insertion;

  expect(await database.execute('SELECT id FROM notes')).toEqual([{id: 1}]);
});
