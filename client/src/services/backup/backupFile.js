/** A backup is gzipped JSON Lines: a header, then `{table, rows}` pages. */
import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';
import {companySchema, instantSchema} from '@routebook/domain';
import crc32 from 'crc-32';
import {Gunzip, Gzip} from 'fflate';
import {z} from 'zod';
import {MIGRATIONS} from '../database/migrations';
import {concatBytes} from '../files/concatBytes';
import {FileError, toFileError} from '../files/FileError';
import {hasSignature} from '../files/signature';

const FORMAT = 'routebook-backup';
/** The rows are the database's, so the version is that of its schema. */
const VERSION = MIGRATIONS.length;

export const MAX_BACKUP_MEGABYTES = 100;
const MAX_UNPACKED_BYTE_COUNT = 1024 * 1024 * 1024;
const GZIP_SIGNATURE = [0x1f, 0x8b];
/** The CRC-32 and the length of the content, 4 bytes each. */
const GZIP_TRAILER_LENGTH = 8;
const UNPACK_STEP_BYTE_COUNT = 64 * 1024;
const LINE_FEED = 0x0a;

const decimalSchema = z.string().regex(/^-?\d+(\.\d+)?$/);

function createRowSchema(shape) {
  return z.looseObject({id: z.string(), ...shape});
}

/** The tables of a backup. SQLite itself checks the other required columns. */
const ROW_SCHEMAS = {
  products: createRowSchema({price: decimalSchema, balance: decimalSchema}),
  stockMoves: createRowSchema({qty: decimalSchema}),
  clients: createRowSchema({debt: decimalSchema, overdueDebt: decimalSchema}),
  orders: createRowSchema({total: decimalSchema, lines: z.string()}),
};

export const BACKUP_TABLES = Object.keys(ROW_SCHEMAS);

const headerSchema = z.object({
  createdAt: instantSchema,
  company: z.looseObject({
    mode: z.literal('free'),
    ...companySchema.shape,
    // A trader may not have named the company yet.
    name: z.string(),
  }),
});

export function createBackupWriter({createdAt, company}) {
  const chunks = [];
  const gzip = new Gzip({level: 1}, chunk => chunks.push(chunk));
  const writeLine = value =>
    gzip.push(utf8fromString(`${JSON.stringify(value)}\n`));

  writeLine({format: FORMAT, version: VERSION, createdAt, company});
  return {
    addRows: (table, rows) => writeLine({table, rows}),
    finish() {
      gzip.push(new Uint8Array(0), true);
      return concatBytes(chunks);
    },
  };
}

/** Yields the content of gzipped `bytes` in chunks. fflate verifies no trailer. */
function* unpackChunks(bytes) {
  const trailer = new DataView(bytes.slice(-GZIP_TRAILER_LENGTH).buffer);
  const statedByteCount = trailer.getUint32(4, true);
  if (statedByteCount > MAX_UNPACKED_BYTE_COUNT) {
    throw new Error(`Content exceeds ${MAX_UNPACKED_BYTE_COUNT} bytes`);
  }
  const chunks = [];
  const gunzip = new Gunzip(chunk => chunks.push(chunk));
  let checksum = 0;
  let byteCount = 0;
  for (let start = 0; start < bytes.length; start += UNPACK_STEP_BYTE_COUNT) {
    const end = start + UNPACK_STEP_BYTE_COUNT;
    gunzip.push(bytes.subarray(start, end), end >= bytes.length);
    for (const chunk of chunks.splice(0)) {
      byteCount += chunk.length;
      if (byteCount > statedByteCount) {
        throw new Error(`Content exceeds the stated ${statedByteCount} bytes`);
      }
      checksum = crc32.buf(chunk, checksum);
      yield chunk;
    }
  }
  if (checksum !== trailer.getInt32(0, true)) {
    throw new Error('CRC-32 of the content differs from the gzip trailer');
  }
}

/** Yields the value of each line, with only one line in memory at a time. */
function* parseLines(bytes) {
  const lineParts = [];
  const parseLine = () =>
    JSON.parse(utf8toString(concatBytes(lineParts.splice(0))));
  for (const chunk of unpackChunks(bytes)) {
    let start = 0;
    while (start < chunk.length) {
      const index = chunk.indexOf(LINE_FEED, start);
      const end = index < 0 ? chunk.length : index + 1;
      lineParts.push(chunk.subarray(start, end));
      if (index >= 0) {
        yield parseLine();
      }
      start = end;
    }
  }
  if (lineParts.length > 0) {
    yield parseLine();
  }
}

function parseBackup(bytes) {
  const lines = parseLines(bytes);
  const header = lines.next().value;
  if (header.format !== FORMAT) {
    throw new FileError('notBackup');
  }
  if (header.version > VERSION) {
    throw new FileError('newerBackup');
  }
  const rowCounts = {};
  for (const {table, rows} of lines) {
    z.enum(BACKUP_TABLES).parse(table);
    z.array(ROW_SCHEMAS[table]).parse(rows);
    rowCounts[table] = (rowCounts[table] ?? 0) + rows.length;
  }
  const missingTable = BACKUP_TABLES.find(table => !(table in rowCounts));
  if (missingTable) {
    throw new Error(`Backup lacks the table ${missingTable}`);
  }
  return {...headerSchema.parse(header), rowCounts, bytes};
}

/** Yields the `{table, rows}` pages of a `backup` that `readBackup` returned. */
export function readBackupPages(backup) {
  const lines = parseLines(backup.bytes);
  lines.next();
  return lines;
}

/**
 * Checks the whole file. Returns `{createdAt, company, rowCounts, bytes}`, or
 * throws a FileError.
 */
export function readBackup(bytes) {
  if (!hasSignature(bytes, GZIP_SIGNATURE)) {
    throw new FileError('notBackup');
  }
  try {
    return parseBackup(bytes);
  } catch (cause) {
    throw toFileError(cause, 'damagedBackup');
  }
}
