import {getTodayKey} from '@routebook/domain';
import {i18n} from '../../locales';
import {listAllPages} from '../../repositories/listAllPages';
import {orderRepository} from '../../repositories/orderRepository';
import {productRepository} from '../../repositories/productRepository';
import {FileError} from '../files/FileError';
import {WORKBOOK_MIME_TYPE, writeWorkbook} from './writeWorkbook';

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

const ORDER_KEYS = ['number', 'date', 'clientName', 'status'];
const SHEET_KEYS = {
  stock: ['sku', 'name', 'group', 'unit', 'barcode', 'price', 'balance'],
  orders: [...ORDER_KEYS, 'total', 'deliveryDate', 'comment'],
  lines: [...ORDER_KEYS, 'sku', 'name', 'unit', 'qty', 'price', 'sum'],
};

function createSheet(sheetName, records) {
  return {
    name: i18n.t(`files.export.sheets.${sheetName}`),
    columns: SHEET_KEYS[sheetName].map(key => {
      const [type, width] = COLUMN_FORMATS[key];
      return {key, type, width, header: i18n.t(`files.fields.${key}`)};
    }),
    records,
  };
}

/** The file is named after its first sheet. */
function createFile(sheets) {
  if (sheets[0].records.length === 0) {
    throw new FileError('nothingToExport');
  }
  return {
    fileName: `${sheets[0].name}-${getTodayKey()}.xlsx`,
    mimeType: WORKBOOK_MIME_TYPE,
    bytes: writeWorkbook(sheets),
  };
}

/** The goods that are not archived, under headers that the import knows. */
export async function createStockFile(database) {
  const products = await listAllPages(page =>
    productRepository.search(database, {}, page),
  );
  return createFile([createSheet('stock', products)]);
}

/** The numbered orders of `period` (`{startDate, endDate}`), oldest first. */
export async function createOrdersFile(database, period) {
  const storedOrders = await listAllPages(page =>
    orderRepository.search(database, period, page),
  );
  const orders = storedOrders
    .filter(order => order.number)
    .reverse()
    .map(order => ({
      ...order,
      status: i18n.t(`files.export.statuses.${order.status}`),
    }));
  const lines = orders.flatMap(order =>
    order.lines.map(line => ({...order, ...line})),
  );
  return createFile([
    createSheet('orders', orders),
    createSheet('lines', lines),
  ]);
}
