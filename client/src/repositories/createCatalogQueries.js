import {buildWhere, createSearchConditions} from './conditions';

/**
 * The queries that the `table` of products and that of clients share. A filter
 * is `{query, archived}`, each optional, and what `getConditions(filter)` reads.
 */
export function createCatalogQueries(table, getConditions = () => []) {
  function buildFilter(filter) {
    return buildWhere([
      ['archived = ?', filter.archived ? 1 : 0],
      ...createSearchConditions(filter.query),
      ...getConditions(filter),
    ]);
  }

  return {
    findById: table.findById,
    findByIds: table.findByIds,
    saveAll: table.saveAll,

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
  };
}
