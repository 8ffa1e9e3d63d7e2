import {Mutex} from 'async-mutex';
import {makeObservable, observable, observableRef, runInAction} from 'mobx';
import {toStorageError} from './storageErrors';

/**
 * Serializes access to one SQLite connection. Reads take the mutex too, so
 * they never see a transaction's uncommitted rows.
 */
export class Database {
  /** Goes up after each commit; live queries observe it. */
  version = 0;
  /** The STORAGE_FULL or DATABASE_DAMAGED error that the user has to see. */
  storageError = null;

  constructor(connection) {
    this.connection = connection;
    this.mutex = new Mutex();
    makeObservable(this, {version: observable, storageError: observableRef});
  }

  execute(sql, parameters = []) {
    return this.mutex.runExclusive(() => this.executeUnlocked(sql, parameters));
  }

  /**
   * Commits all that `work(transaction)` executes, or nothing if it throws.
   * `work` must use `transaction`: a call on the database would wait forever.
   * `isSilent` leaves `version` alone, for a write that no visible query shows.
   */
  runTransaction(work, {isSilent = false} = {}) {
    return this.mutex.runExclusive(async () => {
      const transaction = {
        execute: (sql, parameters = []) =>
          this.executeUnlocked(sql, parameters),
      };
      await transaction.execute('BEGIN');
      let result;
      try {
        result = await work(transaction);
        await transaction.execute('COMMIT');
      } catch (error) {
        // After a full disk SQLite has rolled back already and ROLLBACK fails.
        await this.connection.execute('ROLLBACK').catch(() => {});
        throw error;
      }
      if (!isSilent) {
        runInAction(() => {
          this.version += 1;
        });
      }
      return result;
    });
  }

  dismissStorageError() {
    runInAction(() => {
      this.storageError = null;
    });
  }

  close() {
    return this.mutex.runExclusive(() => this.connection.close());
  }

  async executeUnlocked(sql, parameters) {
    try {
      return await this.connection.execute(sql, parameters);
    } catch (error) {
      const storageError = toStorageError(error);
      if (storageError) {
        runInAction(() => {
          this.storageError = storageError;
        });
      }
      throw storageError ?? error;
    }
  }
}
