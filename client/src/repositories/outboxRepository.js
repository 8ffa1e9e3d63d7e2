import {defineTable} from './defineTable';

/**
 * An entry is one write that the server has not stored. `id` ascends in
 * creation order. An entry with an `errorCode` was rejected and is not sent
 * again until the user retries it.
 */
const table = defineTable({
  name: 'outbox',
  columns: [
    'id',
    'type',
    'recordId',
    'payload',
    'serverErrorCount',
    'errorCode',
    'errorText',
  ],
  jsonColumns: ['payload'],
});

export const outboxRepository = {
  findById: table.findById,
  update: table.update,
  removeById: table.removeById,

  add(connection, {type, recordId, payload}) {
    return table.saveAll(connection, [
      {type, recordId, payload, serverErrorCount: 0},
    ]);
  },

  /** Stores `entries` as the whole outbox, in their order and under new ids. */
  async replaceAll(connection, entries) {
    await table.remove(connection);
    await table.saveAll(
      connection,
      entries.map(entry => ({...entry, id: null})),
    );
  },

  listAll(connection) {
    return table.select(connection, 'ORDER BY id');
  },

  listByRecord(connection, recordId) {
    return table.select(connection, 'WHERE recordId = ? ORDER BY id', [
      recordId,
    ]);
  },

  listRejected(connection) {
    return table.select(connection, 'WHERE errorCode IS NOT NULL ORDER BY id');
  },

  async findNextPending(connection, previousId) {
    const [entry] = await table.select(
      connection,
      'WHERE id > ? AND errorCode IS NULL ORDER BY id LIMIT 1',
      [previousId],
    );
    return entry ?? null;
  },

  removeByRecord(connection, {type, recordId}) {
    return table.remove(connection, 'WHERE type = ? AND recordId = ?', [
      type,
      recordId,
    ]);
  },
};
