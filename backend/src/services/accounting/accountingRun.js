/**
 * A run is one background pass over one company: the server's context plus
 * `company` (its row when the pass began), `signal` and `connector`.
 */
import {MAX_TEXT_LENGTH} from '@routebook/domain';
import {AccountingError} from '../../accounting/AccountingError.js';
import {createConnector} from '../../accounting/connectors.js';
import {decryptSettings} from '../../accounting/settingsCipher.js';

export function openConnector({config, signal}, settings) {
  return createConnector(settings, {
    allowedHosts: config.accountingAllowedHosts,
    signal,
  });
}

export function createRun(context, company) {
  const settings = decryptSettings(company.accountingSettings, {
    encryptionKey: context.config.encryptionKey,
    companyId: company.id,
  });
  return {...context, company, connector: openConnector(context, settings)};
}

/** Makes text from accounting storable in PostgreSQL and in an API record. */
export function sanitizeText(text) {
  return text.slice(0, MAX_TEXT_LENGTH).replaceAll('\0', '').toWellFormed();
}

/**
 * Logs `error` and returns the `{kind, message}` that the admin sees. Throws
 * if the run was aborted, which is no failure of accounting.
 */
export function reportFailure({logger, signal}, companyId, error) {
  signal.throwIfAborted();
  if (error instanceof AccountingError) {
    logger.warn({companyId, kind: error.kind}, 'A call to accounting failed');
    return {kind: error.kind, message: sanitizeText(error.message)};
  }
  logger.error({companyId, err: error}, 'An accounting run failed');
  return {kind: 'unavailable', message: 'The server failed; see its log'};
}
