import {getTodayKey} from '@routebook/domain';
import {i18n} from '../../locales';
import {listAllPages, readAllPages} from '../../repositories/listAllPages';
import {orderRepository} from '../../repositories/orderRepository';
import {productRepository} from '../../repositories/productRepository';
import {FileError} from '../files/FileError';
import {WORKBOOK_MIME_TYPE} from './workbookParts';
import {WorkbookWriter} from './WorkbookWriter';

/** The cell type and the width in characters of each column. */
const COLUMN_FORMATS = {
  number: ['text', 14],
  date: ['date', 12],
  deliveryDate: ['date', 16],
  clientName: ['text', 32],
  status: ['text', 14],
  total: ['money', 14],
  comment: ['text', 40],
  sku: ['text', 14],
  name: ['text', 40],
  group: ['text', 20],
  unit: ['text', 10],
  barcode: ['text', 16],
  price: ['money', 12],
  balance: ['quantity', 12],
  qty: ['quantity', 12],
  sum: ['money', 14],
};

const HEADER_ROW_COUNT = 1;
const ORDER_KEYS = ['number', 'date', 'clientName', 'status'];
const SHEET_KEYS = {
  stock: ['sku', 'name', 'group', 'unit', 'barcode', 'price', 'balance'],
  orders: [...ORDER_KEYS, 'total', 'deliveryDate', 'comment'],
  lines: [...ORDER_KEYS, 'sku', 'name', 'unit', 'qty', 'price', 'sum'],
};

function addSheet(writer, sheetName) {
  return writer.addSheet(
    i18n.t(`files.export.sheets.${sheetName}`),
    SHEET_KEYS[sheetName].map(key => {
      const [type, width] = COLUMN_FORMATS[key];
      return {key, type, width, header: i18n.t(`files.fields.${key}`)};
    }),
  );
}

/** The file is named after its first sheet. */
async function finishFile(writer) {
  const [{name, rowCount}] = writer.sheets;
  if (rowCount === HEADER_ROW_COUNT) {
    throw new FileError('nothingToExport');
  }
  return {
    fileName: `${name}-${getTodayKey()}.xlsx`,
    mimeType: WORKBOOK_MIME_TYPE,
    bytes: await writer.finish(),
  };
}

/** The goods that are not archived, under headers that the import knows. */
export async function createStockFile(database) {
  const writer = new WorkbookWriter();
  const sheet = addSheet(writer, 'stock');
  await readAllPages(
    page => productRepository.search(database, {}, page),
    products => writer.addRows(sheet, products),
  );
  return finishFile(writer);
}

/** The numbered orders of `date`, oldest first. */
async function listNumberedOrders(database, date) {
  const orders = await listAllPages(page =>
    orderRepository.search(database, {startDate: date, endDate: date}, page),
  );
  return orders.filter(order => order.number).reverse();
}

function listLineRecords({number, date, clientName, status, lines}) {
  return lines.map(line => ({number, date, clientName, status, ...line}));
}

/**
 * The numbered orders of `period` (`{startDate, endDate}`), oldest first. Only
 * one day's orders are in memory at a time.
 */
export async function createOrdersFile(database, period) {
  const writer = new WorkbookWriter();
  const orderSheet = addSheet(writer, 'orders');
  const lineSheet = addSheet(writer, 'lines');
  const countsByDate = await orderRepository.countByDate(database, period);
  for (const date of Object.keys(countsByDate).sort()) {
    const orders = (await listNumberedOrders(database, date)).map(order => ({
      ...order,
      status: i18n.t(`files.export.statuses.${order.status}`),
    }));
    writer.addRows(orderSheet, orders);
    writer.addRows(lineSheet, orders.flatMap(listLineRecords));
  }
  return finishFile(writer);
}
