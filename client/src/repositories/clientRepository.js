import {
  buildWhere,
  createSearchConditions,
  createRevisionCondition,
  HAS_NO_OUTBOX_ENTRY,
} from './conditions';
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

function buildFilter({query, archived}) {
  return buildWhere([
    ['archived = ?', archived ? 1 : 0],
    ...createSearchConditions(query),
  ]);
}

export const clientRepository = {
  findById: table.findById,
  findByIds: table.findByIds,
  saveAll: table.saveAll,

  /** `filter` is `{query, archived}`, each optional. */
  search(connection, filter, {limit, offset}) {
    const {where, parameters} = buildFilter(filter);
    return table.select(
      connection,
      `${where} ORDER BY searchText LIMIT ? OFFSET ?`,
      [...parameters, limit, offset],
    );
  },

  count(connection, filter = {}) {
    const {where, parameters} = buildFilter(filter);
    return table.count(connection, where, parameters);
  },

  setArchived(connection, id, archived) {
    return table.update(connection, id, {archived});
  },

  listLost(connection, lostRevisions) {
    const [sql, parameters] = createRevisionCondition(lostRevisions);
    return table.select(connection, `WHERE ${sql}`, parameters);
  },

  removeById(connection, id) {
    return table.remove(connection, 'WHERE id = ?', [id]);
  },

  removeSynced(connection) {
    return table.remove(connection, `WHERE ${HAS_NO_OUTBOX_ENTRY}`);
  },
};
