import {createRevisionCondition, HAS_NO_OUTBOX_ENTRY} from './conditions';
import {defineTable} from './defineTable';

const table = defineTable({
  name: 'plans',
  columns: ['id', 'repId', 'month', 'targetSum', 'targetVisits', 'revision'],
});

export const planRepository = {
  findById: table.findById,
  saveAll: table.saveAll,
  removeById: table.removeById,

  listByMonth(connection, month) {
    return table.select(connection, 'WHERE month = ?', [month]);
  },

  listLost(connection, lostRevisions) {
    const [sql, parameters] = createRevisionCondition(lostRevisions);
    return table.select(connection, `WHERE ${sql}`, parameters);
  },

  removeSynced(connection) {
    return table.remove(connection, `WHERE ${HAS_NO_OUTBOX_ENTRY}`);
  },
};
