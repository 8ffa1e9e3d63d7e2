import {AppError} from '../AppError';
import {Database} from './Database';
import {MIGRATIONS} from './migrations';
import {toStorageError} from './storageErrors';

/** Runs all missing `migrations` in one transaction, so a failure changes nothing. */
async function migrateDatabase(database, migrations) {
  const [{user_version: schemaVersion}] = await database.execute(
    'PRAGMA user_version',
  );
  if (schemaVersion > migrations.length) {
    throw new AppError(
      'DATABASE_TOO_NEW',
      `Schema version ${schemaVersion} is above the supported ${migrations.length}`,
    );
  }
  if (schemaVersion < migrations.length) {
    await database.runTransaction(async transaction => {
      for (const statement of migrations.slice(schemaVersion).flat()) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  }
}

/**
 * Opens and migrates the database `name`. Rejects with STORAGE_FULL,
 * DATABASE_DAMAGED, DATABASE_TOO_NEW or MIGRATION_FAILED, and deletes nothing.
 */
export async function openDatabase(adapter, name, migrations = MIGRATIONS) {
  let database;
  try {
    database = new Database(await adapter.open(name));
    await migrateDatabase(database, migrations);
    // iOS would write the journal of each many-row insert to a temporary file.
    await database.execute('PRAGMA temp_store = MEMORY');
    return database;
  } catch (error) {
    // Closing a damaged file can fail too, and must not hide the cause.
    await database?.close().catch(() => {});
    if (error instanceof AppError) {
      throw error;
    }
    throw (
      toStorageError(error) ??
      new AppError('MIGRATION_FAILED', error.message, {cause: error})
    );
  }
}
