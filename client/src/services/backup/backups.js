import {format} from 'date-fns';
import {backupRepository} from '../../repositories/backupRepository';
import {metadataRepository} from '../../repositories/metadataRepository';
import {updateLocalCompany} from '../company/localCompany';
import {shareBytes} from '../files/deviceFiles';
import {BACKUP_TABLES, createBackupWriter, readBackupPages} from './backupFile';

const BACKUP_MIME_TYPE = 'application/gzip';
const SUMMARY_TABLES = ['products', 'clients', 'orders'];

/** Reads in one transaction, so that no write falls between two tables. */
function createBackup(database, createdAt) {
  return database.runTransaction(
    async transaction => {
      const company = await metadataRepository.get(transaction, 'company');
      const writer = createBackupWriter({createdAt, company});
      for (const table of BACKUP_TABLES) {
        await backupRepository.readTable(transaction, table, rows =>
          writer.addRows(table, rows),
        );
      }
      return writer.finish();
    },
    {isSilent: true},
  );
}

/** A file that stays in the cache is no backup, so only a share is recorded. */
export async function shareBackup({adapters, database}) {
  const now = new Date();
  const isShared = await shareBytes(adapters, {
    fileName: `Routebook-backup-${format(now, 'yyyy-MM-dd-HHmm')}.jsonl.gz`,
    mimeType: BACKUP_MIME_TYPE,
    bytes: await createBackup(database, now.toISOString()),
  });
  if (isShared) {
    await database.runTransaction(transaction =>
      metadataRepository.set(transaction, {lastBackupAt: now.toISOString()}),
    );
  }
  return isShared;
}

export function getLastBackupTime(database) {
  return metadataRepository.get(database, 'lastBackupAt');
}

/**
 * Compares the phone with `backup`. The suggested invoice number repeats none
 * that either has issued.
 */
export async function describeRestore(database, backup) {
  const counts = [];
  for (const table of SUMMARY_TABLES) {
    counts.push({
      table,
      currentCount: await backupRepository.countRows(database, table),
      backupCount: backup.rowCounts[table],
    });
  }
  const company = await metadataRepository.get(database, 'company');
  const hasSamePrefix = company.invoicePrefix === backup.company.invoicePrefix;
  return {
    counts,
    nextInvoiceNo: Math.max(
      backup.company.nextInvoiceNo,
      hasSamePrefix ? company.nextInvoiceNo : 1,
    ),
  };
}

/** Replaces all of the trader's data with `backup`, or nothing if it fails. */
export function restoreBackup(database, backup, nextInvoiceNo) {
  return database.runTransaction(async transaction => {
    for (const table of BACKUP_TABLES) {
      await backupRepository.clearTable(transaction, table);
    }
    for (const {table, rows} of readBackupPages(backup)) {
      await backupRepository.saveRows(transaction, table, rows);
    }
    await metadataRepository.set(transaction, {
      company: backup.company,
      lastBackupAt: backup.createdAt,
    });
    await updateLocalCompany(transaction, {nextInvoiceNo});
  });
}
