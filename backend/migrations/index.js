import * as createSchema from './001_createSchema.js';

const MIGRATIONS = {'001_createSchema': createSchema};

/** A knex migration source of static imports, which needs no module loader. */
export const migrationSource = {
  getMigrations: async () => Object.keys(MIGRATIONS),
  getMigrationName: name => name,
  getMigration: async name => MIGRATIONS[name],
};
