/** Convert rows to the API's records. Only the listed fields leave the server. */
import {toMoney} from '@routebook/domain';

/** `waitingOrderCount` and the failure details are for an admin alone. */
export function serializeCompany(row, {isAdmin, waitingOrderCount}) {
  const failure = row.forwardingFailure ?? row.refreshFailure;
  const adminDetails = {
    lastError: failure?.message ?? null,
    waitingOrderCount,
    skippedRowCount: row.skippedRowCount,
    skippedRows: row.skippedRows,
  };
  return {
    id: row.id,
    name: row.name,
    taxId: row.taxId,
    invoiceDetails: row.invoiceDetails,
    mode: 'connected',
    invoicePrefix: row.invoicePrefix,
    nextInvoiceNo: row.nextInvoiceNo,
    currency: row.currency,
    catalogRefreshedAt: row.catalogRefreshedAt,
    accounting: {
      connector: row.accountingConnector,
      status: row.accountingSettings
        ? (failure?.kind ?? 'connected')
        : 'notConfigured',
      ...(isAdmin && adminDetails),
    },
  };
}

export function serializeUser(row) {
  return {
    id: row.id,
    companyId: row.companyId,
    name: row.name,
    email: row.email,
    role: row.role,
    isAdmin: row.isAdmin,
    active: row.active,
    isInvited: row.passwordHash === null,
    lastSyncAt: row.lastSyncAt,
    revision: row.revision,
  };
}

export function serializeClient(row) {
  return {
    id: row.id,
    externalId: row.externalId,
    name: row.name,
    taxId: row.taxId,
    address: row.address,
    lat: row.lat,
    lng: row.lng,
    phone: row.phone,
    note: row.note,
    debt: toMoney(row.debt),
    overdueDebt: toMoney(row.overdueDebt),
    syncState: row.syncState,
    errorText: row.errorText,
    archived: row.archived,
    searchText: row.searchText,
    updatedAt: row.updatedAt,
    revision: row.revision,
  };
}

export function serializeOrder(row) {
  return {
    id: row.id,
    companyId: row.companyId,
    repId: row.repId,
    clientId: row.clientId,
    version: row.version,
    number: row.number,
    temporaryNumber: row.temporaryNumber,
    date: row.date,
    deliveryDate: row.deliveryDate,
    comment: row.comment,
    status: row.status,
    externalDocNo: row.externalDocNo,
    externalTotal: row.externalTotal && toMoney(row.externalTotal),
    errorText: row.errorText,
    cancelRequested: row.cancelRequested,
    total: toMoney(row.total),
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    revision: row.revision,
    lines: row.lines,
  };
}

export function serializeRoute({id, repId, date, createdBy, revision, stops}) {
  return {id, repId, date, createdBy, revision, stops};
}

export function serializePlan(row) {
  return {
    id: row.id,
    repId: row.repId,
    month: row.month,
    targetSum: toMoney(row.targetSum),
    targetVisits: row.targetVisits,
    revision: row.revision,
  };
}
