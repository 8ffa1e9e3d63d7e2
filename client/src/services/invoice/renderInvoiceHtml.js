import {getDisplayNumber, hasDifferentExternalTotal} from '@routebook/domain';
import escapeHtml from 'escape-html';
import {i18n} from '../../locales';
import {formatDate} from '../../utils/dateFormat';
import {
  formatMoney,
  formatPrice,
  formatQuantity,
  MISSING_VALUE,
} from '../../utils/numberFormat';
import {
  estimateTextHeight,
  getColumnWidths,
  paginateRows,
} from './invoiceLayout';
import {INVOICE_STYLES} from './invoiceStyles';

const t = i18n.getFixedT(null, null, 'invoice');

/** Upper estimates in CSS pixels, for splitting the invoice into pages. */
const HEADING_HEIGHT = 170;
const NOTICE_HEIGHT = 60;
const SUMMARY_HEIGHT = 190;
const PARTY_WIDTH = 280;
const COMMENT_WIDTH = 600;

const COLUMNS = ['index', 'name', 'sku', 'quantity', 'price', 'sum'];
const END_ALIGNED_COLUMNS = ['quantity', 'price', 'sum'];

/** Every text reaches the page through this function, which escapes it. */
function renderText(tag, className, text) {
  return text
    ? `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`
    : '';
}

function renderPair(label, value, className = '') {
  return value
    ? `<tr class="${className}">
        ${renderText('td', 'muted', label)}${renderText('td', 'end', value)}
      </tr>`
    : '';
}

function describeParty({name, taxId}, details) {
  const taxIdText = taxId && t('taxId', {taxId});
  return {name, details: [taxIdText, ...details].filter(Boolean).join('\n')};
}

function renderParty(label, {name, details}) {
  return `<td>
    ${renderText('p', 'label', label)}
    ${renderText('p', 'party', name)}
    ${renderText('p', 'multiline muted', details)}
  </td>`;
}

function getNotice(order) {
  if (order.status === 'draft') {
    return t('draftNotice');
  }
  return order.number ? null : t('temporaryNotice');
}

function renderHeading({order, seller, buyer, notice}) {
  const deliveryDate =
    order.deliveryDate && formatDate(order.deliveryDate, 'full');
  return `<div class="heading"><table><tr>
      <td>
        ${renderText('h1', '', t('title'))}
        ${renderText('p', 'number', getDisplayNumber(order))}
      </td>
      <td><table class="facts">
        ${renderPair(t('date'), formatDate(order.date, 'full'))}
        ${renderPair(t('deliveryDate'), deliveryDate)}
        ${renderPair(t('externalDocNo'), order.externalDocNo)}
      </table></td>
    </tr></table></div>
    ${renderText('p', 'notice', notice)}
    <table class="parties"><tr>
      ${seller.name ? renderParty(t('seller'), seller) : ''}
      ${renderParty(t('buyer'), buyer)}
    </tr></table>`;
}

function renderRow(tag, getText) {
  const cells = COLUMNS.map(column => {
    const className = END_ALIGNED_COLUMNS.includes(column) ? 'end' : '';
    return renderText(tag, className, getText(column) || MISSING_VALUE);
  });
  return `<tr>${cells.join('')}</tr>`;
}

/** The name column has no width, so it takes the rest of any page. */
function renderTable(rows, widths) {
  const columns = COLUMNS.map(column =>
    column === 'name' ? '<col>' : `<col style="width: ${widths[column]}px">`,
  );
  return `<table class="lines">
    <colgroup>${columns.join('')}</colgroup>
    <thead>${renderRow('th', column => t(`columns.${column}`))}</thead>
    <tbody>${rows.map(row => renderRow('td', column => row[column])).join('')}</tbody>
  </table>`;
}

function renderSummary(order, currency) {
  const externalTotal =
    hasDifferentExternalTotal(order) &&
    formatMoney(order.externalTotal, currency);
  const comment = order.comment && t('comment', {comment: order.comment});
  return `<div class="summary">
    <table class="totals">
      ${renderPair(t('total'), formatMoney(order.total, currency), 'total')}
      ${renderPair(t('externalTotal'), externalTotal)}
    </table>
    ${renderText('p', 'comment multiline', comment)}
    <table class="signatures"><tr>
      <td>${renderText('p', 'muted', t('issuedBy'))}</td>
      <td>${renderText('p', 'muted', t('receivedBy'))}</td>
    </tr></table>
  </div>`;
}

function createRows(lines, currency) {
  return lines.map((line, index) => ({
    index: String(index + 1),
    name: line.name,
    sku: line.sku,
    quantity: formatQuantity(line.qty, line.unit),
    price: formatPrice(line.price, currency),
    sum: formatMoney(line.sum, currency),
  }));
}

function estimatePartyHeight({name, details}) {
  return estimateTextHeight(`${name}\n${details}`, PARTY_WIDTH);
}

/** Returns the A4 invoice of `order` as an HTML document. */
export function renderInvoiceHtml({order, client, company}) {
  const seller = describeParty(company, [company.invoiceDetails]);
  const buyer = describeParty(client, [client.address, client.phone]);
  const notice = getNotice(order);
  const number = getDisplayNumber(order);
  const allRows = createRows(order.lines, company.currency);
  const widths = getColumnWidths(allRows);
  const pages = paginateRows(allRows, {
    widths,
    headingHeight:
      HEADING_HEIGHT +
      (notice ? NOTICE_HEIGHT : 0) +
      Math.max(estimatePartyHeight(seller), estimatePartyHeight(buyer)),
    summaryHeight:
      SUMMARY_HEIGHT + estimateTextHeight(order.comment, COMMENT_WIDTH),
  });

  const renderPage = (rows, index) => {
    const position = {number, page: index + 1, pageCount: pages.length};
    const footer = pages.length > 1 && t('page', position);
    return `<div class="page">
      ${index === 0 ? renderHeading({order, seller, buyer, notice}) : ''}
      ${renderTable(rows, widths)}
      ${index === pages.length - 1 ? renderSummary(order, company.currency) : ''}
      ${renderText('p', 'footer muted', footer)}
    </div>`;
  };

  return `<!DOCTYPE html>
<html lang="${escapeHtml(i18n.language)}">
<head>
<meta charset="utf-8">
${renderText('title', '', number)}
<style>${INVOICE_STYLES}</style>
</head>
<body>${pages.map(renderPage).join('')}</body>
</html>`;
}
