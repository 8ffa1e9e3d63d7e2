import {defineTable} from './defineTable';

/**
 * A notice tells the user what sync decided about the order `id`, and stays
 * until dismissed. `type` is `editKeptAsDraft` (with `draftId`),
 * `cancelTooLate` or `cancelRejected`.
 */
const table = defineTable({
  name: 'notices',
  columns: ['id', 'type', 'orderNumber', 'draftId'],
});

export const noticeRepository = {
  removeById: table.removeById,

  save(connection, notice) {
    return table.saveAll(connection, [notice]);
  },

  listAll(connection) {
    return table.select(connection, 'ORDER BY rowid');
  },
};
