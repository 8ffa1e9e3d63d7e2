import {SYNCED_TABLES} from '../../backend/src/models/syncModel.js';

/** One company's records, each with the revision of its last write. */
export class MemoryStore {
  revision = 0;
  tables = Object.fromEntries(SYNCED_TABLES.map(name => [name, new Map()]));

  constructor(company) {
    this.company = company;
  }

  find(tableName, id) {
    return this.tables[tableName].get(id);
  }

  list(tableName) {
    return [...this.tables[tableName].values()];
  }

  /** Merges `fields` into the record with the same id, and returns the result. */
  save(tableName, fields) {
    this.revision += 1;
    const record = {
      ...this.find(tableName, fields.id),
      updatedAt: new Date(),
      ...fields,
      revision: this.revision,
    };
    this.tables[tableName].set(record.id, record);
    return record;
  }
}
