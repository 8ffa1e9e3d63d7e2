import {i18n} from '../../locales';
import {renderInvoiceHtml} from './renderInvoiceHtml';

const LINE = {
  name: 'Tea',
  sku: null,
  unit: null,
  qty: '2',
  price: '1.50',
  sum: '3.00',
};

function renderInvoice({order, client, company} = {}) {
  return renderInvoiceHtml({
    order: {
      status: 'accepted',
      number: 'INV-7',
      date: '2027-01-31',
      lines: [LINE],
      total: '3.00',
      ...order,
    },
    client: {name: 'Corner Shop', ...client},
    company: {name: 'Wholesale', currency: 'USD', ...company},
  });
}

afterEach(() => i18n.changeLanguage('en'));

test('escapes every text that a user or accounting supplies', () => {
  const text = '<b>';
  const html = renderInvoice({
    order: {
      number: text,
      externalDocNo: text,
      comment: text,
      lines: [{...LINE, name: text, sku: text, unit: text}],
    },
    client: {name: text, taxId: text, address: text, phone: text},
    company: {name: text, taxId: text, invoiceDetails: text},
  });
  expect(html).not.toContain(text);
  expect(html.match(/&lt;b&gt;/g)).toHaveLength(14);
});

test('prints nothing for an absent value', () => {
  expect(renderInvoice()).not.toMatch(/null|undefined|false/);
});

test('marks a draft', () => {
  const order = {status: 'draft', number: null, temporaryNumber: 'TMP-1'};
  expect(renderInvoice({order})).toContain('Draft with a temporary number');
});

test('shows one total when accounting’s is equal', () => {
  const html = renderInvoice({order: {externalTotal: '3'}});
  expect(html).not.toContain('Total in accounting');
});

test('follows the app’s language', async () => {
  await i18n.changeLanguage('ru');
  expect(renderInvoice()).toMatch(/Накладная.*31 января 2027.*3,00/s);
});

test('gives every page its own table header, which WebKit does not repeat', () => {
  const html = renderInvoice({order: {lines: Array(80).fill(LINE)}});
  const pages = html.split('<div class="page">').slice(1);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.filter(page => !page.includes('<thead>'))).toEqual([]);
});
