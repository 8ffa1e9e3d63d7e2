import {traderCompanySchema} from '@routebook/domain';
import {metadataRepository} from '../../repositories/metadataRepository';
import {orderRepository} from '../../repositories/orderRepository';
import {AppError, parseInput} from '../AppError';

const FALLBACK_CURRENCY = 'USD';

/** Gives a new free-mode database its company, in the `currency` of the region. */
export async function ensureLocalCompany(database, currency) {
  if (!(await metadataRepository.get(database, 'company'))) {
    await metadataRepository.set(database, {
      company: {
        mode: 'free',
        name: '',
        taxId: '',
        invoiceDetails: '',
        invoicePrefix: 'INV-',
        nextInvoiceNo: 1,
        currency: currency ?? FALLBACK_CURRENCY,
      },
    });
  }
}

/** Refuses a prefix and counter that would issue a used invoice number again. */
export async function updateLocalCompany(transaction, changes) {
  const company = {
    ...(await metadataRepository.get(transaction, 'company')),
    ...parseInput(traderCompanySchema.partial(), changes),
  };
  const highestNo = await orderRepository.findHighestInvoiceNo(
    transaction,
    company.invoicePrefix,
  );
  if (company.nextInvoiceNo <= highestNo) {
    throw new AppError(
      'INVOICE_NUMBER_IN_USE',
      `nextInvoiceNo ${company.nextInvoiceNo} must be above ${highestNo}`,
      {details: {minimum: highestNo + 1}},
    );
  }
  await metadataRepository.set(transaction, {company});
}
