import {defineTable} from './defineTable';

/** Single documents by key: the company, the user, the state of the pull. */
const table = defineTable({
  name: 'metadata',
  columns: ['id', 'value'],
  jsonColumns: ['value'],
});

export const metadataRepository = {
  async get(connection, key) {
    return (await table.findById(connection, key))?.value ?? null;
  },

  /** Saves each property of `valuesByKey` under its name. */
  set(connection, valuesByKey) {
    return table.saveAll(
      connection,
      Object.entries(valuesByKey).map(([id, value]) => ({id, value})),
    );
  },
};
