import {createRevisionCondition, HAS_NO_OUTBOX_ENTRY} from './conditions';
import {createCatalogQueries} from './createCatalogQueries';
import {defineTable} from './defineTable';

const table = defineTable({
  name: 'clients',
  columns: [
    'id',
    'externalId',
    'name',
    'taxId',
    'address',
    'lat',
    'lng',
    'phone',
    'note',
    'debt',
    'overdueDebt',
    'syncState',
    'errorText',
    'archived',
    'searchText',
    'updatedAt',
    'revision',
  ],
  booleanColumns: ['archived'],
});

export const clientRepository = {
  ...createCatalogQueries(table),
  removeById: table.removeById,

  listLost(connection, lostRevisions) {
    const [sql, parameters] = createRevisionCondition(lostRevisions);
    return table.select(connection, `WHERE ${sql}`, parameters);
  },

  removeSynced(connection) {
    return table.remove(connection, `WHERE ${HAS_NO_OUTBOX_ENTRY}`);
  },
};
