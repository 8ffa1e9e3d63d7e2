import {defineTable} from './defineTable';

const table = defineTable({
  name: 'users',
  columns: [
    'id',
    'name',
    'email',
    'role',
    'isAdmin',
    'active',
    'isInvited',
    'lastSyncAt',
    'revision',
  ],
  booleanColumns: ['isAdmin', 'active', 'isInvited'],
});

export const userRepository = {
  findById: table.findById,
  saveAll: table.saveAll,

  listAll(connection) {
    return table.select(
      connection,
      'ORDER BY active DESC, name COLLATE NOCASE',
    );
  },

  removeSynced(connection) {
    return table.remove(connection);
  },
};
