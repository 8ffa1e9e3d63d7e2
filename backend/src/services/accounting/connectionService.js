import {AccountingError} from '../../accounting/AccountingError.js';
import {parseProductRow} from '../../accounting/catalogRows.js';
import {encryptSettings} from '../../accounting/settingsCipher.js';
import {unlinkCatalog} from '../../models/catalogModel.js';
import {updateCompany} from '../../models/companyModel.js';
import {
  countWaitingOrders,
  unlinkRejectedOrders,
} from '../../models/forwardingModel.js';
import {withCompanyLock} from '../../models/revisionModel.js';
import {ApiError, createValidationError} from '../../utils/ApiError.js';
import {getCompanyRecord} from '../companyService.js';
import {openConnector} from './accountingRun.js';
import {fetchCurrency, requestRefresh} from './refreshService.js';

const SAMPLE_PRODUCT_COUNT = 5;

const ERROR_CODES_BY_KIND = {
  invalidCredentials: 'ACCOUNTING_INVALID_CREDENTIALS',
  missingRights: 'ACCOUNTING_MISSING_RIGHTS',
  wrongAddress: 'ACCOUNTING_WRONG_ADDRESS',
  unavailable: 'ACCOUNTING_UNAVAILABLE',
};

async function fetchSampleProducts(connector) {
  const {value: firstPage = []} = await connector.listProducts().next();
  return firstPage
    .map(item => parseProductRow(item).row)
    .filter(Boolean)
    .slice(0, SAMPLE_PRODUCT_COUNT)
    .map(({name, sku, unit, price, balance}) => ({
      name,
      sku,
      unit,
      price,
      balance,
    }));
}

/** Returns `{currency, products}` as accounting reports them, and saves nothing. */
export async function testConnection(context, settings) {
  try {
    const connector = openConnector(context, settings);
    return {
      currency: await fetchCurrency(connector),
      products: await fetchSampleProducts(connector),
    };
  } catch (error) {
    throw error instanceof AccountingError
      ? new ApiError(ERROR_CODES_BY_KIND[error.kind], error.message)
      : error;
  }
}

async function leaveDatabase(transaction, company) {
  if ((await countWaitingOrders(transaction, company.id)) > 0) {
    throw new ApiError(
      'ACCOUNTING_ORDERS_WAITING',
      'isNewDatabase is refused while orders are queued, sent or being cancelled.',
    );
  }
  await unlinkCatalog(transaction, company.id);
  await unlinkRejectedOrders(transaction, company.id);
  await updateCompany(transaction, company.id, {
    accountingGeneration: company.accountingGeneration + 1,
    catalogRefreshedAt: null,
    skippedRowCount: 0,
    skippedRows: '[]',
  });
}

/** One system's ids would name other products and clients in another system. */
function assertSameConnector(company, connector) {
  if (connector !== company.accountingConnector) {
    throw createValidationError([
      {
        field: 'isNewDatabase',
        code: 'required',
        message: 'isNewDatabase must be true when the connector changes',
      },
    ]);
  }
}

/** Tests and saves the connection, starts a refresh, and returns the company. */
export async function saveConnection(
  context,
  user,
  {isNewDatabase, ...settings},
) {
  const {database, config} = context;
  const {companyId} = user;
  const {currency} = await testConnection(context, settings);
  return withCompanyLock(database, companyId, async (transaction, company) => {
    if (company.accountingSettings && isNewDatabase) {
      await leaveDatabase(transaction, company);
    } else if (company.accountingSettings) {
      assertSameConnector(company, settings.connector);
    }
    const updatedCompany = await updateCompany(transaction, companyId, {
      accountingConnector: settings.connector,
      accountingSettings: encryptSettings(settings, {
        encryptionKey: config.encryptionKey,
        companyId,
      }),
      currency: currency ?? company.currency,
      refreshFailure: null,
      forwardingFailure: null,
      outageCount: 0,
    });
    await requestRefresh(transaction, companyId);
    return getCompanyRecord(transaction, updatedCompany, user);
  });
}

export function refreshNow({database}, {companyId}) {
  return withCompanyLock(database, companyId, async (transaction, company) => {
    if (company.accountingSettings) {
      await requestRefresh(transaction, companyId);
    }
  });
}
