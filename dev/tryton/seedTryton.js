import {addDaysToKey, getTodayKey} from '@routebook/domain';
import {
  encodeDate,
  encodeDecimal,
} from '../../backend/src/accounting/tryton/trytonValues.js';
import {
  CREDIT_LIMIT,
  TEST_CLIENT,
  TEST_PRODUCTS,
} from '../accountingContract/testCatalog.js';
import {seedCompany} from './seedCompany.js';
import {RESTRICTED_CREDENTIALS, SYNC_CREDENTIALS} from './trytonAdmin.js';

const SYNC_GROUP_NAMES = ['Sales', 'Account', 'Party Administration'];

/** A debt of 147.00, of which 100.00 is overdue and 7.00 is due today. */
const RECEIVABLES = [
  {debit: '130', credit: '0', dueInDays: -30},
  {debit: '0', credit: '30', dueInDays: null},
  {debit: '7', credit: '0', dueInDays: 0},
  {debit: '40', credit: '0', dueInDays: 30},
];

function findAccountId(admin, name) {
  return admin.findId('account.account', 'name', name);
}

async function createCategories(admin) {
  const taxAccount = await findAccountId(admin, 'Main Tax');
  const tax = await admin.create('account.tax', {
    name: 'VAT 20',
    description: 'VAT 20',
    type: 'percentage',
    rate: encodeDecimal('0.20'),
    invoice_account: taxAccount,
    credit_note_account: taxAccount,
  });
  const accounts = {
    accounting: true,
    account_revenue: await findAccountId(admin, 'Main Revenue'),
    account_expense: await findAccountId(admin, 'Main Expense'),
  };
  await admin.call('model.product.category.create', [
    {name: 'Groceries'},
    {name: 'Untaxed', ...accounts},
    {name: 'Taxed', ...accounts, customer_taxes: [['add', [tax]]]},
  ]);
}

/** Creates moves between the locations with these codes; returns their ids. */
export async function createMoves(admin, {fromCode, toCode}, moves) {
  const commonValues = {
    from_location: await admin.findId('stock.location', 'code', fromCode),
    to_location: await admin.findId('stock.location', 'code', toCode),
    unit_price: encodeDecimal('0.10'),
    currency: await admin.findId('currency.currency', 'code', 'USD'),
  };
  return admin.call(
    'model.stock.move.create',
    moves.map(move => ({...commonValues, ...move})),
  );
}

/** Creates `products`, shaped like TEST_PRODUCTS, with their stock. */
export async function createProducts(admin, products) {
  const findCategoryId = name => admin.findId('product.category', 'name', name);
  const group = await findCategoryId('Groceries');
  const taxedCategory = await findCategoryId('Taxed');
  const untaxedCategory = await findCategoryId('Untaxed');
  const kilogram = await admin.findId('product.uom', 'name', 'Kilogram');
  const piece = await admin.findId('product.uom', 'name', 'Unit');
  const getUnitId = product => (product.isWeighed ? kilogram : piece);

  const templateIds = await admin.call(
    'model.product.template.create',
    products.map(product => ({
      name: product.name,
      code: product.sku,
      type: 'goods',
      salable: true,
      default_uom: getUnitId(product),
      sale_uom: getUnitId(product),
      list_price: encodeDecimal(product.price),
      account_category: product.isTaxed ? taxedCategory : untaxedCategory,
      categories: [['add', [group]]],
      products: [],
    })),
  );
  const productIds = await admin.call(
    'model.product.product.create',
    products.map(({barcode}, index) => ({
      template: templateIds[index],
      identifiers: [['create', barcode ? [{type: 'ean', code: barcode}] : []]],
    })),
  );
  const receipts = products.map((product, index) => ({
    product: productIds[index],
    uom: getUnitId(product),
    quantity: Number(product.balance),
  }));
  const route = {fromCode: 'SUP', toCode: 'STO'};
  await admin.call(
    'model.stock.move.do',
    await createMoves(admin, route, receipts),
  );
  return productIds;
}

async function createClient(admin) {
  const party = await admin.create('party.party', {
    name: TEST_CLIENT.name,
    credit_limit_amount: encodeDecimal(CREDIT_LIMIT),
    addresses: [['create', [{street: '1 Market Street', city: 'Springfield'}]]],
    identifiers: [['create', [{code: TEST_CLIENT.taxId}]]],
    contact_mechanisms: [
      ['create', [{type: 'phone', value: TEST_CLIENT.phone}]],
    ],
  });
  const receivable = await findAccountId(admin, 'Main Receivable');
  const revenue = await findAccountId(admin, 'Main Revenue');
  const lines = RECEIVABLES.flatMap(({debit, credit, dueInDays}) => [
    {
      account: receivable,
      party,
      debit: encodeDecimal(debit),
      credit: encodeDecimal(credit),
      maturity_date:
        dueInDays === null
          ? null
          : encodeDate(addDaysToKey(getTodayKey(), dueInDays)),
    },
    {
      account: revenue,
      debit: encodeDecimal(credit),
      credit: encodeDecimal(debit),
    },
  ]);
  const move = await admin.create('account.move', {
    journal: await admin.findId('account.journal', 'code', 'REV'),
    date: encodeDate(getTodayKey()),
    lines: [['create', lines]],
  });
  await admin.call('model.account.move.post', [move]);
}

async function createUser(admin, {username, password}, groupNames) {
  const {company} = admin.context;
  const groups = await admin.search(
    'res.group',
    [['name', 'in', groupNames]],
    ['id'],
  );
  await admin.create('res.user', {
    name: username,
    login: username,
    password,
    companies: [['add', [company]]],
    company,
    groups: [['add', groups.map(({id}) => id)]],
  });
}

/** Fills an empty Tryton database with the contract suite's records. */
export async function seedTryton(endpoint) {
  const admin = await seedCompany(endpoint);
  await createCategories(admin);
  await createProducts(admin, Object.values(TEST_PRODUCTS));
  await createClient(admin);
  await createUser(admin, SYNC_CREDENTIALS, SYNC_GROUP_NAMES);
  await createUser(admin, RESTRICTED_CREDENTIALS, []);
}
