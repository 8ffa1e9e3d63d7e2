import {
  MAX_BACKUP_MEGABYTES,
  readBackup,
} from '../../services/backup/backupFile';
import {
  describeRestore,
  getLastBackupTime,
  restoreBackup,
  shareBackup,
} from '../../services/backup/backups';
import {readPickedFile, shareBytes} from '../../services/files/deviceFiles';
import {
  createOrdersFile,
  createStockFile,
} from '../../services/spreadsheet/exports';
import {ImportStore} from './ImportStore';

/** Free mode's files. A method that shares resolves to false if it is cancelled. */
export class DataFileStore {
  constructor(session) {
    this.session = session;
    this.adapters = session.adapters;
    this.database = session.database;
  }

  /** `entity` is 'products' or 'clients'. */
  createImport(entity) {
    return new ImportStore(this.session, entity);
  }

  async shareStock() {
    return shareBytes(this.adapters, await createStockFile(this.database));
  }

  /** `period` is `{startDate, endDate}`, each optional. */
  async shareOrders(period) {
    const file = await createOrdersFile(this.database, period);
    return shareBytes(this.adapters, file);
  }

  shareBackup() {
    return shareBackup(this.session);
  }

  getLastBackupTime() {
    return getLastBackupTime(this.database);
  }

  /** Resolves to `{backup, counts, nextInvoiceNo}`, or null without a file. */
  async pickBackup() {
    const file = await this.adapters.files.pickFile();
    if (!file) {
      return null;
    }
    const backup = readBackup(await readPickedFile(file, MAX_BACKUP_MEGABYTES));
    return {backup, ...(await describeRestore(this.database, backup))};
  }

  restoreBackup(backup, nextInvoiceNo) {
    return restoreBackup(this.database, backup, nextInvoiceNo);
  }
}
