import {action, computed, makeObservable, observableRef} from 'mobx';
import {
  findHeaderIndex,
  findSheetIndex,
  guessColumns,
} from '../../services/spreadsheet/columns';
import {findAmbiguousColumns} from '../../services/spreadsheet/readRecords';
import {readSpreadsheet} from '../../services/spreadsheet/readSpreadsheet';
import {createTable, describeColumns} from '../../services/spreadsheet/table';

/**
 * How a file's `bytes` are read as `entity`. Each choice starts as a guess, and
 * changing one guesses the later ones again: encoding, sheet, header, columns.
 * A choice that makes the file unreadable throws and changes nothing.
 */
export class ColumnMapping {
  spreadsheet = null;
  sheetIndex = 0;
  headerIndex = 0;
  table = null;
  /** Field name to column index. */
  columns = {};
  /** Field name to decimal separator, for the ambiguous columns. */
  chosenSeparators = {};

  constructor(entity, bytes) {
    this.entity = entity;
    this.bytes = bytes;
    makeObservable(this, {
      spreadsheet: observableRef,
      sheetIndex: observableRef,
      headerIndex: observableRef,
      table: observableRef,
      columns: observableRef,
      chosenSeparators: observableRef,
      availableColumns: computed,
      ambiguousColumns: computed,
      applyLayout: action,
      setColumn: action,
      setSeparator: action,
    });
    this.setEncoding(undefined);
  }

  get sheet() {
    return this.spreadsheet.sheets[this.sheetIndex];
  }

  get availableColumns() {
    return describeColumns(this.table);
  }

  get ambiguousColumns() {
    const {entity, table, columns} = this;
    return findAmbiguousColumns({entity, table, columns});
  }

  get hasNameColumn() {
    return this.columns.name !== undefined;
  }

  get isComplete() {
    return (
      this.hasNameColumn &&
      this.ambiguousColumns.every(
        ({fieldName}) => this.chosenSeparators[fieldName],
      )
    );
  }

  setEncoding(encoding) {
    const spreadsheet = readSpreadsheet(this.bytes, encoding);
    this.applyLayout(
      spreadsheet,
      findSheetIndex(this.entity, spreadsheet.sheets),
    );
  }

  setSheet(sheetIndex) {
    this.applyLayout(this.spreadsheet, sheetIndex);
  }

  setHeader(headerIndex) {
    this.applyLayout(this.spreadsheet, this.sheetIndex, headerIndex);
  }

  /** A column fills one field at most. A null `columnIndex` clears the field. */
  setColumn(fieldName, columnIndex) {
    const otherColumns = Object.entries(this.columns).filter(
      ([name, index]) => name !== fieldName && index !== columnIndex,
    );
    this.columns = {
      ...Object.fromEntries(otherColumns),
      ...(columnIndex !== null && {[fieldName]: columnIndex}),
    };
    this.setSeparator(fieldName, undefined);
  }

  setSeparator(fieldName, separator) {
    this.chosenSeparators = {...this.chosenSeparators, [fieldName]: separator};
  }

  applyLayout(
    spreadsheet,
    sheetIndex,
    headerIndex = findHeaderIndex(
      this.entity,
      spreadsheet.sheets[sheetIndex].rows,
    ),
  ) {
    this.table = createTable(spreadsheet, sheetIndex, headerIndex);
    this.spreadsheet = spreadsheet;
    this.sheetIndex = sheetIndex;
    this.headerIndex = headerIndex;
    this.columns = guessColumns(this.entity, this.table.headers);
    this.chosenSeparators = {};
  }
}
