import {
  balanceSchema,
  MONEY_SCALE,
  priceSchema,
  signedMoneySchema,
  toMoney,
  toPrice,
  toQuantity,
} from '@routebook/domain';

/**
 * The fields that a column can fill. `headers` are the known column titles,
 * best first; a trailing `*` also matches longer titles. A numeric field has
 * the `schema` of its form field, the function that rounds to its scale, and
 * the `minDecimals` that it is stored with.
 */
export const IMPORT_FIELDS = {
  products: {
    name: {
      headers:
        'product name, item name, name, наименование товара, название товара, наименование, название, номенклатура, товар, товары, продукт, product, products, item, items, goods, title, наименование*, название*, product description, item description, description, описание',
    },
    sku: {
      isCode: true,
      headers:
        'sku, артикул, арт, product code, item code, stock code, код товара, item number, item no, part number, part no, article number, article, code, код, product id, item id, reference, ref, id, sku*, артикул*',
    },
    price: {
      schema: priceSchema,
      round: toPrice,
      minDecimals: MONEY_SCALE,
      headers:
        'selling price, sales price, sale price, цена продажи, продажная цена, отпускная цена, price, цена, unit price, list price, retail price, розничная цена, цена розничная, wholesale price, оптовая цена, цена оптовая, unit price*, price*, цена*, rate, стоимость',
    },
    balance: {
      schema: balanceSchema,
      round: toQuantity,
      minDecimals: 0,
      headers:
        'balance, остаток, остатки, stock, in stock, units in stock, quantity in stock, qty in stock, stock quantity, stock qty, stock level, on hand, quantity on hand, qty on hand, stock on hand, конечный остаток, остаток*, на складе, в наличии, quantity, qty, количество, кол-во, available, inventory, наличие',
    },
    unit: {
      headers:
        'unit, unit of measure, uom, units, ед изм, единица измерения, единица, ед, ед изм*',
    },
    group: {
      headers:
        'group, product group, category, category name, product category, группа, группа товаров, товарная группа, категория, раздел',
    },
    barcode: {
      isCode: true,
      headers:
        'barcode, штрихкод, шк, ean, ean13, upc, gtin, barcode*, штрихкод*',
    },
  },
  clients: {
    name: {
      headers:
        'company name, client name, customer name, business name, контрагент, company, client, clients, customer, customers, клиент, клиенты, покупатель, организация, компания, organization, organisation, наименование, название, name, shop, store, магазин, торговая точка, наименование*, название*, full name, фио, имя, contact name',
    },
    address: {
      headers:
        'delivery address*, shipping address*, адрес доставки*, фактический адрес*, address, адрес, street address, street, улица, address*, адрес*, billing address, юридический адрес',
    },
    city: {headers: 'city, town, город, населенный пункт'},
    phone: {
      isCode: true,
      headers:
        'phone, телефон, telephone, tel, тел, mobile, номер телефона, контактный телефон, мобильный, contact phone, mobile phone, phone*, телефон*',
    },
    taxId: {
      isCode: true,
      headers:
        'tax id, инн, tax number, tax no, vat number, vat no, vat id, vat, tin, ein, унп, бин, инн/кпп',
    },
    debt: {
      schema: signedMoneySchema,
      round: toMoney,
      minDecimals: MONEY_SCALE,
      headers:
        'debt, долг, задолженность, сумма долга, balance due, amount due, outstanding, долг*, задолженность*',
    },
    note: {
      headers:
        'note, notes, comment, comments, remarks, примечание, комментарий, заметка, заметки',
    },
  },
};
