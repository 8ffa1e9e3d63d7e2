import {textSchema} from '@routebook/domain';
import {getCellText} from './cells';
import {IMPORT_FIELDS} from './importFields';
import {formatPlainNumber, parseColumnNumber} from './numbers';
import {detectColumnFormat, hasExtraCells} from './table';

const TOTAL_PATTERN = /^((grand |sub)?totals?|итого?|всего):?$/i;
/** A long code that Excel saved as 4.60123E+12; its last digits are lost. */
const SHORTENED_CODE_PATTERN = /^\d([.,]\d+)?E\+\d\d$/;
/** A code that an export wrote as a floating-point number: 4601234.0. */
const FLOAT_CODE_PATTERN = /^(\d+)\.0$/;

/** A cell reader returns `{value}`, or `{cause}` when the cell is invalid. */
function validate(schema, input) {
  const {data, error} = schema.safeParse(input);
  return error ? {cause: error.issues[0].message} : {value: data};
}

function readText(cell) {
  return validate(textSchema, getCellText(cell));
}

function readCode(cell) {
  const text = getCellText(cell);
  return SHORTENED_CODE_PATTERN.test(text)
    ? {cause: 'shortenedCode'}
    : validate(textSchema, text.replace(FLOAT_CODE_PATTERN, '$1'));
}

function createNumberReader({schema, round, minDecimals}, decimalSeparator) {
  return cell => {
    const plainValue = formatPlainNumber(
      String(cell.number ?? cell),
      minDecimals,
    );
    if (plainValue) {
      return {value: plainValue};
    }
    const number = cell.number ?? parseColumnNumber(cell, decimalSeparator);
    return number === null
      ? {cause: 'invalidNumber'}
      : validate(schema, round(number));
  };
}

/** Returns `{fieldName, text}` for each numeric column that is ambiguous. */
export function findAmbiguousColumns({entity, table, columns}) {
  return Object.entries(columns)
    .filter(([fieldName]) => IMPORT_FIELDS[entity][fieldName].schema)
    .map(([fieldName, columnIndex]) => ({
      fieldName,
      text: detectColumnFormat(table, columnIndex).ambiguousText,
    }))
    .filter(({text}) => text !== null);
}

function createColumnReaders({entity, table, columns, chosenSeparators = {}}) {
  return Object.entries(columns).map(([fieldName, columnIndex]) => {
    const field = IMPORT_FIELDS[entity][fieldName];
    if (!field.schema) {
      return {
        fieldName,
        columnIndex,
        readCell: field.isCode ? readCode : readText,
      };
    }
    const decimalSeparator =
      detectColumnFormat(table, columnIndex).decimalSeparator ??
      chosenSeparators[fieldName];
    if (!decimalSeparator) {
      throw new Error(`chosenSeparators lacks the ambiguous ${fieldName}`);
    }
    const readCell = createNumberReader(field, decimalSeparator);
    return {fieldName, columnIndex, readCell};
  });
}

/** A product or client that is named "Total" has other text beside its name. */
function isTotalRow({entity, columns}, {cells}) {
  const label = getCellText(cells[columns.name] || cells[0]);
  return (
    TOTAL_PATTERN.test(label) &&
    Object.entries(columns).every(
      ([fieldName, columnIndex]) =>
        IMPORT_FIELDS[entity][fieldName].schema ||
        ['', label].includes(getCellText(cells[columnIndex])),
    )
  );
}

/** Returns why `row` is part of the sheet's layout and not a record, or null. */
function findLayoutCause(mapping, row) {
  const {table, columns} = mapping;
  const name = getCellText(row.cells[columns.name]);
  if (hasExtraCells(table, row)) {
    return 'extraCells';
  }
  if (isTotalRow(mapping, row)) {
    return 'totalRow';
  }
  if (name === '') {
    return 'missingName';
  }
  if (name === table.headers[columns.name]) {
    return 'repeatedHeader';
  }
  const isPriceList = columns.price !== undefined;
  const hasOnlyName = row.cells.every(
    (cell, index) => index === columns.name || getCellText(cell) === '',
  );
  return isPriceList && hasOnlyName ? 'headingRow' : null;
}

/** A client has no field for the city, which ends the address instead. */
function joinAddress({city, ...values}) {
  const {address = city} = values;
  const hasCity = address.split(/,\s*/).includes(city);
  return {...values, address: hasCity ? address : `${address}, ${city}`};
}

/** Returns `{values}`, without the blank cells, or why the row is skipped. */
function readRow(mapping, columnReaders, row) {
  const layoutCause = findLayoutCause(mapping, row);
  if (layoutCause) {
    return {cause: layoutCause};
  }
  const values = {};
  for (const {fieldName, columnIndex, readCell} of columnReaders) {
    const cell = row.cells[columnIndex];
    if (cell) {
      const {value, cause} = readCell(cell);
      if (cause) {
        return {cause, fieldName, text: getCellText(cell)};
      }
      values[fieldName] = value;
    }
  }
  return {values: values.city ? joinAddress(values) : values};
}

/**
 * Reads the rows of `table` into `records` (`{rowNumber, values}`) and
 * `skippedRows` (`{rowNumber, name, cause}`, with `fieldName` and `text` for an
 * invalid cell).
 */
export function readRecords({entity, table, columns, chosenSeparators}) {
  const mapping = {entity, table, columns, chosenSeparators};
  const columnReaders = createColumnReaders(mapping);
  const records = [];
  const skippedRows = [];
  for (const row of table.rows) {
    const result = readRow(mapping, columnReaders, row);
    if (result.values) {
      records.push({rowNumber: row.number, values: result.values});
    } else {
      const name = getCellText(row.cells[columns.name]);
      skippedRows.push({rowNumber: row.number, name, ...result});
    }
  }
  return {records, skippedRows};
}
