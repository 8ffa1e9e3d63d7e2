import {getDisplayNumber} from '@routebook/domain';
import {i18n} from '../../locales';
import {renderInvoiceHtml} from './renderInvoiceHtml';

/** Builds the PDF of `{order, client, company}` and opens the share sheet. */
export async function shareInvoice({pdf, share}, invoice) {
  const number = getDisplayNumber(invoice.order);
  const title = i18n.t('invoice.documentName', {number});
  const path = await pdf.createFile({
    html: renderInvoiceHtml(invoice),
    fileName: `${title}.pdf`,
  });
  await share.shareFile({path, mimeType: 'application/pdf', title});
}
