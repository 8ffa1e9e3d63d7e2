/** A backup is gzipped JSON Lines: a header, then `{table, rows}` pages. */
import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';
import {companySchema, instantSchema} from '@routebook/domain';
import crc32 from 'crc-32';
import {Gzip, gunzipSync} from 'fflate';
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

/** fflate does not verify the trailer, and allocates the length that it states. */
function unpack(bytes) {
  const trailer = new DataView(bytes.slice(-GZIP_TRAILER_LENGTH).buffer);
  if (trailer.getUint32(4, true) > MAX_UNPACKED_BYTE_COUNT) {
    throw new Error(`Content exceeds ${MAX_UNPACKED_BYTE_COUNT} bytes`);
  }
  const content = gunzipSync(bytes);
  if (crc32.buf(content) !== trailer.getInt32(0, true)) {
    throw new Error('CRC-32 of the content differs from the gzip trailer');
  }
  return content;
}

function splitLines(content) {
  const lines = [];
  for (let start = 0; start < content.length;) {
    const index = content.indexOf(LINE_FEED, start);
    const end = index < 0 ? content.length : index;
    lines.push(content.subarray(start, end));
    start = end + 1;
  }
  return lines;
}

function parseLine(line) {
  return JSON.parse(utf8toString(line));
}

function parseBackup(bytes) {
  const [headerLine, ...pageLines] = splitLines(unpack(bytes));
  const header = parseLine(headerLine);
  if (header.format !== FORMAT) {
    throw new FileError('notBackup');
  }
  if (header.version > VERSION) {
    throw new FileError('newerBackup');
  }
  const tables = {};
  for (const line of pageLines) {
    const {table, rows} = parseLine(line);
    tables[table] ??= [];
    tables[table].push(...z.array(ROW_SCHEMAS[table]).parse(rows));
  }
  const missingTable = BACKUP_TABLES.find(table => !tables[table]);
  if (missingTable) {
    throw new Error(`Backup lacks the table ${missingTable}`);
  }
  return {...headerSchema.parse(header), tables};
}

/** Returns `{createdAt, company, tables}`, or throws a FileError. */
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
